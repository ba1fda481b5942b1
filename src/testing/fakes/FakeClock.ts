import type { CancelTimer, Clock } from '../../services/Clock';

interface Timer {
  dueAtMs: number;
  callback: () => void;
}

/** A clock that moves only when told to. */
export class FakeClock implements Clock {
  timezone = 'UTC';
  private readonly timers = new Set<Timer>();
  private elapsedMs = 0;

  constructor(private startTimeMs = Date.parse('2026-03-10T09:00:00Z')) {}

  now(): number {
    return this.startTimeMs + this.elapsedMs;
  }

  getTimezone(): string {
    return this.timezone;
  }

  setTimeout(callback: () => void, delayMs: number): CancelTimer {
    const timer = { dueAtMs: this.elapsedMs + Math.max(delayMs, 0), callback };
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }

  /** Moves time forward and runs the timers that come due, in order. */
  advanceBy(durationMs: number): void {
    const endMs = this.elapsedMs + durationMs;
    for (let timer = this.findDueTimer(endMs); timer; timer = this.findDueTimer(endMs)) {
      this.timers.delete(timer);
      this.elapsedMs = timer.dueAtMs;
      timer.callback();
    }
    this.elapsedMs = endMs;
  }

  /** Changes the wall clock as a user would in Settings. Timers are not affected. */
  setTime(timeMs: number): void {
    this.startTimeMs = timeMs - this.elapsedMs;
  }

  private findDueTimer(endMs: number): Timer | undefined {
    return [...this.timers]
      .filter(timer => timer.dueAtMs <= endMs)
      .sort((first, second) => first.dueAtMs - second.dueAtMs)[0];
  }
}
