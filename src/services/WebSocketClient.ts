import type { Unsubscribe } from './EventEmitter';

export type WebSocketEvent =
  | { type: 'open' }
  | { type: 'message'; data: string }
  /** The connection failed or the server closed it. `close()` does not emit this. */
  | { type: 'close'; code: number };

/** The app's one connection. Sync opens, authenticates and reopens it; push only subscribes. */
export interface WebSocketClient {
  /** Replaces the current connection, if any. */
  open(url: string): void;
  /** Valid between the `open` and `close` events. */
  send(data: string): void;
  close(): void;
  /** A subscription lasts across connections. */
  subscribe(listener: (event: WebSocketEvent) => void): Unsubscribe;
}
