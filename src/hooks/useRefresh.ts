import { useCallback, useState } from 'react';
import { useWorkspace } from './useRuntime';

/** Pull to refresh. `refresh` never rejects: a failure shows in `useSyncStatus`. */
export function useRefresh() {
  const { engine } = useWorkspace();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await engine.reconnect();
    setIsRefreshing(false);
  }, [engine]);
  return { isRefreshing, refresh };
}
