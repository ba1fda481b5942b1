import { CardRow } from '../../../components/ui/CardRow';
import { TurbineTag } from '../../../components/ui/TurbineTag';
import { countChecklistItems } from '../../../domain/checklists';
import { useCachedRecord } from '../../../hooks/useRecords';
import { useTemplate } from '../../../hooks/useReferenceData';
import type { LocalInspection } from '../../../redux/records/types';

interface Props {
  draft: LocalInspection;
  onPress: () => void;
}

export function DraftRow({ draft, onPress }: Props) {
  const turbine = useCachedRecord('turbine', draft.turbine_id);
  const template = useTemplate(draft.template_version_id);
  const answeredCount = draft.results.filter(({ result }) => result).length;
  return (
    <CardRow
      leading={turbine && <TurbineTag tag={turbine.tag} />}
      title={template?.name ?? 'Inspection'}
      subtitle={
        template && `${answeredCount} of ${countChecklistItems(template.sections)} answered`
      }
      onPress={onPress}
    />
  );
}
