import { ObservableValue } from '../../services/ObservableValue';
import { SerialQueue } from '../SerialQueue';
import type { JsonStorage } from './JsonStorage';

const KEY_PREFIX = 'autosave/';

/** Unsaved form input. Operations apply in call order, so a late write cannot undo a clear. */
export class AutosaveStore {
  /** What is stored, by key. */
  readonly values = new ObservableValue<ReadonlyMap<string, unknown>>(new Map());
  private readonly operations = new SerialQueue();

  constructor(private readonly storage: JsonStorage) {}

  async load(): Promise<void> {
    const entries = [...(await this.storage.readAll(KEY_PREFIX))];
    this.values.setValue(
      new Map(entries.map(([key, value]) => [key.slice(KEY_PREFIX.length), value])),
    );
  }

  /** Waits for earlier writes, so a form that is closed and reopened finds its last input. */
  read<TValue>(key: string): Promise<TValue | undefined> {
    return this.operations.run(async () => this.values.getValue().get(key) as TValue | undefined);
  }

  /** An undefined `value` removes the key. */
  write(key: string, value: unknown): Promise<void> {
    // A form library mutates its values in place, so they are copied as they are now.
    const text = JSON.stringify(value);
    return this.operations.run(async () => {
      const values = new Map(this.values.getValue());
      if (value === undefined) {
        values.delete(key);
        await this.storage.remove(KEY_PREFIX + key);
      } else {
        values.set(key, JSON.parse(text));
        await this.storage.write(KEY_PREFIX + key, values.get(key));
      }
      this.values.setValue(values);
    });
  }
}
