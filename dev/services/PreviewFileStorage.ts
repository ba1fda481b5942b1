import type { FileStorage } from '../../src/services/FileStorage';
import { readBlob } from './blobFiles';
import { BrowserDatabase } from './BrowserDatabase';

export class PreviewFileStorage implements FileStorage {
  private readonly storedFiles: BrowserDatabase<Blob>;
  private readonly cachedFiles: BrowserDatabase<Blob>;

  constructor(phoneName: string) {
    this.storedFiles = new BrowserDatabase(`${phoneName}/storedFiles`);
    this.cachedFiles = new BrowserDatabase(`${phoneName}/cachedFiles`);
  }

  async storeFile(sourceUri: string, key: string): Promise<void> {
    await this.storedFiles.setItem(key, await readBlob(sourceUri));
  }

  async getStoredUri(key: string): Promise<string | null> {
    const blob = await this.storedFiles.getItem(key);
    return blob && URL.createObjectURL(blob);
  }

  listStoredKeys(): Promise<string[]> {
    return this.storedFiles.getAllKeys();
  }

  deleteStoredFile(key: string): Promise<void> {
    return this.storedFiles.removeItem(key);
  }

  async getSizeBytes(uri: string): Promise<number> {
    return (await readBlob(uri)).size;
  }

  async moveToCache(key: string, cachePath: string): Promise<void> {
    const blob = await this.storedFiles.getItem(key);
    if (!blob) {
      throw new Error(`no file is stored under key ${key}`);
    }
    await this.writeCachedFile(cachePath, blob);
    await this.deleteStoredFile(key);
  }

  writeCachedFile(cachePath: string, blob: Blob): Promise<void> {
    return this.cachedFiles.setItem(cachePath, blob);
  }

  async getCachedUri(cachePath: string): Promise<string | null> {
    const blob = await this.cachedFiles.getItem(cachePath);
    return blob && URL.createObjectURL(blob);
  }

  async clearCache(): Promise<void> {
    await this.cachedFiles.removeMany(await this.cachedFiles.getAllKeys());
  }
}
