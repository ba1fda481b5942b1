import { ApiException } from '../../api/apiError';
import type { KeyValueStore } from '../../services/KeyValueStore';

/** At up to 3 bytes of UTF-8 per code unit, a chunk stays under Android's limit of 2 MB. */
const MAX_CHUNK_LENGTH = 500_000;
/** No JSON text starts like this. */
const CHUNK_HEADER_PREFIX = 'chunks:';
const CHUNK_KEY_SEPARATOR = '#';
const REMOVED_VALUE = 'null';

function splitIntoChunks(text: string): string[] {
  const chunks = [];
  for (let startIndex = 0; startIndex < text.length;) {
    const maxEndIndex = startIndex + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    const splitsPair = (text.codePointAt(maxEndIndex - 1) ?? 0) > 0xffff;
    const endIndex = splitsPair ? maxEndIndex - 1 : maxEndIndex;
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

function getChunkKey(fullKey: string, chunkIndex: number): string {
  return `${fullKey}${CHUNK_KEY_SEPARATOR}${chunkIndex}`;
}

/** JSON values of any size under one key prefix. Every failure is a `storage` error. */
export class JsonStorage {
  private readonly chunkCounts = new Map<string, number>();

  constructor(
    private readonly store: KeyValueStore,
    private readonly namespace: string,
  ) {}

  async read<TValue>(key: string): Promise<TValue | undefined> {
    return (await this.readMany<TValue>([key])).get(key);
  }

  /** The result omits the keys that have no value. */
  readMany<TValue>(keys: string[]): Promise<Map<string, TValue>> {
    return this.wrapErrors(async () => {
      const values = new Map<string, TValue>();
      const texts = keys.length ? await this.store.getMany(keys.map(this.getFullKey)) : {};
      for (const key of keys) {
        const text = texts[this.getFullKey(key)] ?? REMOVED_VALUE;
        if (text !== REMOVED_VALUE) {
          const isChunked = text.startsWith(CHUNK_HEADER_PREFIX);
          values.set(
            key,
            JSON.parse(isChunked ? await this.readChunks(key, text) : text) as TValue,
          );
        }
      }
      return values;
    });
  }

  /** The keys of the result include `prefix`. */
  async readAll<TValue>(prefix: string): Promise<Map<string, TValue>> {
    return this.readMany(await this.listKeys(prefix));
  }

  async listKeys(prefix: string): Promise<string[]> {
    const fullPrefix = this.getFullKey(prefix);
    return (await this.wrapErrors(() => this.store.getAllKeys()))
      .filter(fullKey => fullKey.startsWith(fullPrefix) && !fullKey.includes(CHUNK_KEY_SEPARATOR))
      .map(fullKey => fullKey.slice(this.namespace.length));
  }

  write(key: string, value: unknown): Promise<void> {
    return this.commit({ [key]: value });
  }

  remove(key: string): Promise<void> {
    return this.commit({}, [key]);
  }

  /** Writes `values` and removes `removedKeys` atomically. */
  commit(values: Record<string, unknown>, removedKeys: string[] = []): Promise<void> {
    return this.wrapErrors(async () => {
      const removedFullKeys = removedKeys.map(this.getFullKey);
      const oldChunkKeys = [...Object.keys(values), ...removedKeys].flatMap(this.listChunkKeys);
      const entries = Object.entries(values).flatMap(this.encodeEntry);
      const texts = Object.fromEntries(entries);
      const unusedKeys = [...removedFullKeys, ...oldChunkKeys].filter(key => !(key in texts));
      if (entries.length === 0) {
        return this.removeFullKeys(unusedKeys);
      }
      // One `setMany` is the commit, so it also marks the removed keys. The rest only frees space.
      const removals = removedFullKeys.map(fullKey => [fullKey, REMOVED_VALUE] as const);
      await this.store.setMany({ ...Object.fromEntries(removals), ...texts });
      await this.removeFullKeys(unusedKeys).catch(() => undefined);
    });
  }

  private async removeFullKeys(fullKeys: string[]): Promise<void> {
    if (fullKeys.length > 0) {
      await this.store.removeMany(fullKeys);
    }
  }

  private readonly getFullKey = (key: string): string => this.namespace + key;

  private readonly listChunkKeys = (key: string): string[] =>
    Array.from({ length: this.chunkCounts.get(key) ?? 0 }, (_, chunkIndex) =>
      getChunkKey(this.getFullKey(key), chunkIndex),
    );

  private readonly encodeEntry = ([key, value]: [string, unknown]): [string, string][] => {
    const fullKey = this.getFullKey(key);
    const text = JSON.stringify(value ?? null);
    if (text.length <= MAX_CHUNK_LENGTH) {
      return [[fullKey, text]];
    }
    const chunks = splitIntoChunks(text);
    this.chunkCounts.set(key, chunks.length);
    return [
      [fullKey, CHUNK_HEADER_PREFIX + chunks.length],
      ...chunks.map((chunk, index): [string, string] => [getChunkKey(fullKey, index), chunk]),
    ];
  };

  private async readChunks(key: string, header: string): Promise<string> {
    this.chunkCounts.set(key, Number(header.slice(CHUNK_HEADER_PREFIX.length)));
    const chunkKeys = this.listChunkKeys(key);
    const chunks = await this.store.getMany(chunkKeys);
    return chunkKeys.map(chunkKey => chunks[chunkKey]).join('');
  }

  private async wrapErrors<TResult>(operation: () => Promise<TResult>): Promise<TResult> {
    try {
      return await operation();
    } catch (error) {
      throw new ApiException({ kind: 'storage' }, `storage ${this.namespace}: ${String(error)}`);
    }
  }
}
