import type { KeyValueStore } from '../../services/KeyValueStore';

const MAX_VALUE_LENGTH = 2 * 1024 * 1024;

/** Rejects a value over 2 MB, as Android's storage does. */
export class InMemoryKeyValueStore implements KeyValueStore {
  readonly entries = new Map<string, string>();
  /** While set, `setItem` and `setMany` reject with it. */
  writeError: Error | null = null;

  async getItem(key: string): Promise<string | null> {
    return this.entries.get(key) ?? null;
  }

  setItem(key: string, value: string): Promise<void> {
    return this.setMany({ [key]: value });
  }

  removeItem(key: string): Promise<void> {
    return this.removeMany([key]);
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    return Object.fromEntries(keys.map(key => [key, this.entries.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    if (this.writeError) {
      throw this.writeError;
    }
    for (const [key, value] of Object.entries(entries)) {
      if (value.length > MAX_VALUE_LENGTH) {
        throw new Error(`value of key ${key} has length ${value.length}, over ${MAX_VALUE_LENGTH}`);
      }
    }
    Object.entries(entries).forEach(([key, value]) => this.entries.set(key, value));
  }

  async removeMany(keys: string[]): Promise<void> {
    keys.forEach(key => this.entries.delete(key));
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.entries.keys()];
  }
}
