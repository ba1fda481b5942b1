export type Unsubscribe = () => void;

/** The listeners of one event type. */
export class EventEmitter<TEvent> {
  private readonly listeners = new Set<(event: TEvent) => void>();

  subscribe(listener: (event: TEvent) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(event: TEvent): void {
    // The copy keeps a listener that is added during this event from receiving it.
    [...this.listeners].forEach(listener => listener(event));
  }

  hasListeners(): boolean {
    return this.listeners.size > 0;
  }
}
