import type { JsonStorage } from '../sync/storage/JsonStorage';
import { useWorkspace } from './useRuntime';

/** The signed-in user's device storage. Sign-out erases `cache` and keeps `work`. */
export function useUserStorage(area: 'work' | 'cache'): JsonStorage {
  return useWorkspace().storage[area];
}
