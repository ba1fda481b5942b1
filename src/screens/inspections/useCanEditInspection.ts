import { useCurrentUser } from '../../hooks/useSession';
import { useAppSelector } from '../../hooks/useRuntime';
import { selectRecordItems } from '../../redux/outbox/selectors';
import type { LocalInspection } from '../../redux/records/types';

/**
 * Only the inspector edits, and only a draft or a submission that the server refused. One that
 * failed on the network may have arrived, so it stays read-only.
 */
export function useCanEditInspection(inspection: LocalInspection): boolean {
  const isInspector = useCurrentUser().id === inspection.inspector_id;
  const isSubmissionRefused = useAppSelector(state =>
    selectRecordItems(state, inspection.id).some(
      item => item.status === 'refused' && item.operation !== 'reviewInspection',
    ),
  );
  return isInspector && (inspection.status === 'draft' || isSubmissionRefused);
}
