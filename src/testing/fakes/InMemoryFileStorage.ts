import type { FileStorage } from '../../services/FileStorage';
import type { LocalFile } from '../../services/LocalFile';

interface InMemoryFile {
  content: string;
  sizeBytes: number;
}

const STORED_PREFIX = 'file:///stored/';
const CACHE_PREFIX = 'file:///cache/';

export class InMemoryFileStorage implements FileStorage {
  /** While set, `storeFile` rejects with it. */
  writeError: Error | null = null;
  private readonly filesByUri = new Map<string, InMemoryFile>();
  private temporaryFileCount = 0;

  /** Creates a file such as a picker or the camera returns. */
  createTemporaryFile(options: Partial<InMemoryFile & Omit<LocalFile, 'uri'>> = {}): LocalFile {
    const { name = 'photo.jpg', mimeType = 'image/jpeg', content = `content of ${name}` } = options;
    this.temporaryFileCount += 1;
    const uri = `file:///temporary/${this.temporaryFileCount}`;
    this.filesByUri.set(uri, { content, sizeBytes: options.sizeBytes ?? content.length });
    return { uri, name, mimeType };
  }

  readFile(uri: string): InMemoryFile {
    const file = this.filesByUri.get(uri);
    if (!file) {
      throw new Error(`file ${uri} does not exist`);
    }
    return file;
  }

  writeCachedFile(cachePath: string, content: string): string {
    this.filesByUri.set(CACHE_PREFIX + cachePath, { content, sizeBytes: content.length });
    return CACHE_PREFIX + cachePath;
  }

  async storeFile(sourceUri: string, key: string): Promise<void> {
    if (this.writeError) {
      throw this.writeError;
    }
    this.moveFile(sourceUri, STORED_PREFIX + key);
  }

  async getStoredUri(key: string): Promise<string | null> {
    return this.findUri(STORED_PREFIX + key);
  }

  async listStoredKeys(): Promise<string[]> {
    return this.listUris(STORED_PREFIX).map(uri => uri.slice(STORED_PREFIX.length));
  }

  async deleteStoredFile(key: string): Promise<void> {
    this.filesByUri.delete(STORED_PREFIX + key);
  }

  async getSizeBytes(uri: string): Promise<number> {
    return this.readFile(uri).sizeBytes;
  }

  async moveToCache(key: string, cachePath: string): Promise<void> {
    this.moveFile(STORED_PREFIX + key, CACHE_PREFIX + cachePath);
  }

  async getCachedUri(cachePath: string): Promise<string | null> {
    return this.findUri(CACHE_PREFIX + cachePath);
  }

  async clearCache(): Promise<void> {
    this.listUris(CACHE_PREFIX).forEach(uri => this.filesByUri.delete(uri));
  }

  private moveFile(sourceUri: string, destinationUri: string): void {
    this.filesByUri.set(destinationUri, this.readFile(sourceUri));
    this.filesByUri.delete(sourceUri);
  }

  private findUri(uri: string): string | null {
    return this.filesByUri.has(uri) ? uri : null;
  }

  private listUris(prefix: string): string[] {
    return [...this.filesByUri.keys()].filter(uri => uri.startsWith(prefix));
  }
}
