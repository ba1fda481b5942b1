import type { Unsubscribe } from './EventEmitter';

export interface Connectivity {
  /** Unknown reachability counts as online. */
  isOnline(): boolean;
  /** Calls `listener` on each change, not with the current value. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
  /** From now on, online means that `serverUrl` answers, not only that a network is attached. */
  monitorServer(serverUrl: string): void;
}
