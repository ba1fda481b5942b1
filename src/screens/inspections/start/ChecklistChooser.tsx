import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState } from 'react';
import type { InspectionCreate } from '../../../api/generated';
import { TurbineField } from '../../../components/TurbineField';
import { Card } from '../../../components/ui/Card';
import { CardRow } from '../../../components/ui/CardRow';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconTile } from '../../../components/ui/IconTile';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { useToast } from '../../../components/ui/useToast';
import { countChecklistItems, listUsableTemplates } from '../../../domain/checklists';
import { formatCount } from '../../../domain/formatCount';
import { useTemplates } from '../../../hooks/useReferenceData';
import type { LocalInspection } from '../../../redux/records/types';
import { DraftRow } from './DraftRow';

interface Props {
  initialTurbineId?: string;
  isTurbineFixed: boolean;
  /** The user's unfinished inspections. Those of the chosen turbine are offered first. */
  drafts: readonly LocalInspection[];
  onResume: (inspectionId: string) => void;
  onStart: (subject: Pick<InspectionCreate, 'turbine_id' | 'template_version_id'>) => unknown;
}

export function ChecklistChooser({
  initialTurbineId,
  isTurbineFixed,
  drafts,
  onResume,
  onStart,
}: Props) {
  const templates = listUsableTemplates(useTemplates());
  const showToast = useToast();
  const [turbineId, setTurbineId] = useState(initialTurbineId);
  const [isStartAttempted, setIsStartAttempted] = useState(false);
  const matchingDrafts = drafts.filter(draft => !turbineId || draft.turbine_id === turbineId);

  function startChecklist(templateVersionId: string) {
    setIsStartAttempted(true);
    if (turbineId) {
      onStart({ turbine_id: turbineId, template_version_id: templateVersionId });
    } else {
      showToast('Choose the turbine first', { tone: 'warning' });
    }
  }

  return (
    <>
      <Card>
        <TurbineField
          value={turbineId}
          onChange={setTurbineId}
          disabled={isTurbineFixed}
          error={isStartAttempted && !turbineId ? 'Choose a turbine' : undefined}
        />
      </Card>
      {matchingDrafts.length > 0 && (
        <SectionHeading title="Continue" count={matchingDrafts.length} />
      )}
      {matchingDrafts.map(draft => (
        <DraftRow key={draft.id} draft={draft} onPress={() => onResume(draft.id)} />
      ))}
      {templates.length > 0 ? (
        <SectionHeading title="Start a checklist" />
      ) : (
        <EmptyState
          title="No checklists yet"
          message="A supervisor publishes them under More, Templates."
        />
      )}
      {templates.map(template => (
        <CardRow
          key={template.id}
          leading={<IconTile large icon={ClipboardList} />}
          title={template.name}
          subtitle={`${formatCount(countChecklistItems(template.sections), 'item')} · Version ${template.version}`}
          accessibilityLabel={`Start ${template.name}`}
          onPress={() => startChecklist(template.id)}
        />
      ))}
    </>
  );
}
