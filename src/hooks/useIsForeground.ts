import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../services/ServicesContext';

export function useIsForeground(): boolean {
  const { appLifecycle } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => appLifecycle.subscribe(listener),
    [appLifecycle],
  );
  return useSyncExternalStore(subscribe, () => appLifecycle.isForeground());
}
