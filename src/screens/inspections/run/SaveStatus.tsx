import { useCachedRecord } from '../../../hooks/useRecords';
import { useRunValue, type RunProps } from './useRunValue';

/** The header's subtitle. It says "Saved" only once every write has reached storage. */
export function SaveStatus({ store }: RunProps) {
  const turbine = useCachedRecord('turbine', store.inspection.turbine_id);
  const statusText = useRunValue(store, () => {
    if (store.storageError) {
      return 'Not saved';
    }
    return store.pendingWriteCount > 0 ? 'Saving on this phone' : 'Saved on this phone';
  });
  return turbine ? `${turbine.tag} · ${statusText}` : statusText;
}
