import type { InspectionProps } from '../components/InspectionLoader';
import { InspectionDetail } from '../detail/InspectionDetail';
import { useCanEditInspection } from '../useCanEditInspection';
import { EditableInspection } from './EditableInspection';

/** The checklist while it can be edited, and the read-only view from submission on. */
export function InspectionRun(props: InspectionProps) {
  return useCanEditInspection(props.inspection) ? (
    <EditableInspection {...props} />
  ) : (
    <InspectionDetail {...props} />
  );
}
