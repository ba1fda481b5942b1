export type CancelTimer = () => void;

export interface Clock {
  /** The phone's time in epoch milliseconds, not corrected by the server's clock offset. */
  now(): number;
  /** The phone's IANA timezone. */
  getTimezone(): string;
  setTimeout(callback: () => void, delayMs: number): CancelTimer;
}
