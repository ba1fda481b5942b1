import { useCallback, useSyncExternalStore } from 'react';
import { selectUnsyncedCount } from '../redux/outbox/selectors';
import type { SyncStatus } from '../redux/syncStatus/slice';
import { useServices } from '../services/ServicesContext';
import { useAppSelector } from './useRuntime';

/** What the phone reports. The server can still be unreachable while this is true. */
export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => connectivity.subscribe(listener),
    [connectivity],
  );
  return useSyncExternalStore(subscribe, () => connectivity.isOnline());
}

/** Counts the edits and files that the server does not have yet, failed ones included. */
export function useUnsyncedCount(): number {
  return useAppSelector(selectUnsyncedCount);
}

export function useSyncStatus(): SyncStatus {
  return useAppSelector(state => state.syncStatus);
}
