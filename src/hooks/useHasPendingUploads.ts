import { useAppSelector } from './useRuntime';

/** Whether the record has a file that the server has not confirmed. */
export function useHasPendingUploads(recordId: string): boolean {
  return useAppSelector(state =>
    state.uploads.queue.some(upload => upload.owner.recordId === recordId),
  );
}
