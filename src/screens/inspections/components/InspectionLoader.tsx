import type { ComponentType } from 'react';
import type { ChecklistTemplate } from '../../../api/generated';
import { RecordPlaceholderPage } from '../../../components/RecordPlaceholderPage';
import { BarHeader } from '../../../components/ui/BarHeader';
import { ErrorState } from '../../../components/ui/ErrorState';
import { ScrollPage } from '../../../components/ui/ScrollPage';
import { useRecord } from '../../../hooks/useRecord';
import { useTemplate } from '../../../hooks/useReferenceData';
import { useRefresh } from '../../../hooks/useRefresh';
import type { LocalInspection } from '../../../redux/records/types';

export interface InspectionProps {
  inspection: LocalInspection;
  /** The version that the inspection is frozen on. */
  template: ChecklistTemplate;
}

interface Props {
  inspectionId: string;
  component: ComponentType<InspectionProps>;
}

/** Renders `component` once the inspection and its template are available. */
export function InspectionLoader({ inspectionId, component: Content }: Props) {
  const result = useRecord('inspection', inspectionId);
  const template = useTemplate(result.record?.template_version_id);
  const { refresh } = useRefresh();
  if (!result.record) {
    return <RecordPlaceholderPage subject="Inspection" result={result} />;
  }
  if (!template) {
    return (
      <ScrollPage header={<BarHeader title="Inspection" />}>
        <ErrorState message="Its checklist hasn’t reached this phone yet." onRetry={refresh} />
      </ScrollPage>
    );
  }
  return <Content key={inspectionId} inspection={result.record} template={template} />;
}
