import type { Clock } from './Clock';

export const systemClock: Clock = {
  now: () => Date.now(),
  getTimezone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
