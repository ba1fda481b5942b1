/** The app's private files. Store keys, never URIs: iOS moves the app's directory on update. */
export interface FileStorage {
  /** Moves a temporary file into durable storage. `key` is a file name without a directory. */
  storeFile(sourceUri: string, key: string): Promise<void>;
  /** Resolves to null when no file is stored under `key`. */
  getStoredUri(key: string): Promise<string | null>;
  listStoredKeys(): Promise<string[]>;
  /** Does nothing when no file is stored under `key`. */
  deleteStoredFile(key: string): Promise<void>;
  getSizeBytes(uri: string): Promise<number>;
  /** Moves a stored file to the cache, which the system may evict. */
  moveToCache(key: string, cachePath: string): Promise<void>;
  /** Resolves to null when nothing is cached at `cachePath`. */
  getCachedUri(cachePath: string): Promise<string | null>;
  clearCache(): Promise<void>;
}
