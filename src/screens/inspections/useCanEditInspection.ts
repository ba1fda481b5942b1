import { useHasRefusedSave } from '../../hooks/useHasRefusedSave';
import { useCurrentUser } from '../../hooks/useSession';
import type { LocalInspection } from '../../redux/records/types';

/**
 * Only the inspector edits, and only a draft or a submission that the server refused. One that
 * failed on the network may have arrived, so it stays read-only.
 */
export function useCanEditInspection(inspection: LocalInspection): boolean {
  const isInspector = useCurrentUser().id === inspection.inspector_id;
  const hasRefusedSave = useHasRefusedSave(inspection.id);
  return isInspector && (inspection.status === 'draft' || hasRefusedSave);
}
