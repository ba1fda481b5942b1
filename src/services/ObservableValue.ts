import { EventEmitter, type Unsubscribe } from './EventEmitter';

/** A value whose listeners are called when it changes. */
export class ObservableValue<TValue> {
  private readonly changes = new EventEmitter<TValue>();

  constructor(private value: TValue) {}

  readonly getValue = (): TValue => this.value;

  readonly setValue = (value: TValue): void => {
    if (value !== this.value) {
      this.value = value;
      this.changes.emit(value);
    }
  };

  readonly subscribe = (listener: (value: TValue) => void): Unsubscribe =>
    this.changes.subscribe(listener);
}
