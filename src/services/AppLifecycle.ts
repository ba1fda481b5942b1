import type { Unsubscribe } from './EventEmitter';

export interface AppLifecycle {
  /** A system prompt over the app, such as Face ID, still counts as the foreground. */
  isForeground(): boolean;
  /** Calls `listener` on each change, not with the current value. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Sets the work to run when the system wakes the app, which stays awake until it settles. */
  setBackgroundRefreshHandler(handler: () => Promise<void>): void;
}
