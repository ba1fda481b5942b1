import { SerialQueue } from '../SerialQueue';
import type { JsonStorage } from './JsonStorage';

const KEY_PREFIX = 'autosave/';

/** Unsaved form input. Operations apply in call order, so a late write cannot undo a clear. */
export class AutosaveStore {
  private readonly operations = new SerialQueue();

  constructor(private readonly storage: JsonStorage) {}

  read<TValue>(key: string): Promise<TValue | undefined> {
    return this.operations.run(() => this.storage.read<TValue>(KEY_PREFIX + key));
  }

  /** An undefined `value` removes the key. */
  write(key: string, value: unknown): Promise<void> {
    return this.operations.run(() =>
      value === undefined
        ? this.storage.remove(KEY_PREFIX + key)
        : this.storage.write(KEY_PREFIX + key, value),
    );
  }
}
