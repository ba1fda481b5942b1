import type { Instant } from '../api/generated';
import { MINUTE_MS, toInstant, toMilliseconds, type Timestamp } from './siteTime';

/** Forms show no seconds, so a default with seconds could follow an equal-looking entered time. */
export function truncateToMinute(timestamp: Timestamp): Instant {
  return toInstant(Math.floor(toMilliseconds(timestamp) / MINUTE_MS) * MINUTE_MS);
}
