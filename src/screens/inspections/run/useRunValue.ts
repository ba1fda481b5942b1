import { useSyncExternalStore } from 'react';
import type { RunStore } from './RunStore';

export interface RunProps {
  store: RunStore;
}

/** Re-renders only when `getValue`, which must return a primitive or a stored object, changes. */
export function useRunValue<Value>(store: RunStore, getValue: () => Value): Value {
  return useSyncExternalStore(store.subscribe, getValue);
}
