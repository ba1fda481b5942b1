import { useMemo, useSyncExternalStore } from 'react';
import { useWorkspace } from './useRuntime';

/** The autosaved values whose keys start with `keyPrefix`, updated on every save and clear. */
export function useAutosaves<TValue>(keyPrefix: string): TValue[] {
  const { subscribe, getValue } = useWorkspace().autosaves.values;
  const values = useSyncExternalStore(subscribe, getValue);
  return useMemo(
    () =>
      [...values].filter(([key]) => key.startsWith(keyPrefix)).map(([, value]) => value as TValue),
    [values, keyPrefix],
  );
}
