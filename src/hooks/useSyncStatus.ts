import { useCallback, useSyncExternalStore } from 'react';
import { selectFailedCount, selectUnsyncedCount } from '../redux/outbox/selectors';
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

/** Counts the edits and files that are no longer being tried. */
export function useFailedCount(): number {
  return useAppSelector(selectFailedCount);
}

/** False while the phone is offline or the latest pull failed. */
export function useIsServerReachable(): boolean {
  const hasPullFailed = useAppSelector(state => state.syncStatus.lastError !== undefined);
  return useIsOnline() && !hasPullFailed;
}
