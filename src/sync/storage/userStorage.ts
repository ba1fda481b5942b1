import type { RuntimeServices } from '../../services/RuntimeServices';
import { JsonStorage } from './JsonStorage';

/** Increment with a migration: work exists nowhere else. */
const WORK_FORMAT_VERSION = 1;
/** Increment freely: a cache of another version is deleted and downloaded again. */
const CACHE_FORMAT_VERSION = 1;
const CACHE_ROOT = 'cache/';

export interface StorageOwner {
  serverUrl: string;
  userId: string;
}

export interface UserStorage {
  /** The outbox, uploads and autosaved forms. It survives a sign-out. */
  work: JsonStorage;
  /** Reference data, cursors and the records that launch loads. */
  cache: JsonStorage;
  /** All other cached records, in a database of their own that launch does not scan. */
  history: JsonStorage;
}

function getOwnerPath({ serverUrl, userId }: StorageOwner): string {
  return `${encodeURIComponent(serverUrl)}/${userId}/`;
}

function getCacheNamespace(owner: StorageOwner): string {
  return `${CACHE_ROOT}${CACHE_FORMAT_VERSION}/${getOwnerPath(owner)}`;
}

export function createUserStorage(services: RuntimeServices, owner: StorageOwner): UserStorage {
  const workNamespace = `work/${WORK_FORMAT_VERSION}/${getOwnerPath(owner)}`;
  return {
    work: new JsonStorage(services.keyValueStore, workNamespace),
    cache: new JsonStorage(services.keyValueStore, getCacheNamespace(owner)),
    history: new JsonStorage(services.historyStore, getCacheNamespace(owner)),
  };
}

/** Deletes the caches of every user and format version, except the current one of `keptOwner`. */
export async function deleteCaches(
  services: RuntimeServices,
  keptOwner?: StorageOwner,
): Promise<void> {
  const keptNamespace = keptOwner && getCacheNamespace(keptOwner);
  // The cursors are in the first store, so an interruption leaves none without its records.
  for (const store of [services.keyValueStore, services.historyStore]) {
    const keys = (await store.getAllKeys()).filter(
      key => key.startsWith(CACHE_ROOT) && !(keptNamespace && key.startsWith(keptNamespace)),
    );
    if (keys.length > 0) {
      await store.removeMany(keys);
      await services.fileStorage.clearCache();
    }
  }
}
