import { HOUR_MS, MINUTE_MS, toMilliseconds } from '../../domain/siteTime';
import type { SessionEndReason } from '../../redux/session/slice';
import type { StoredSession } from './sessionStorage';

export const EXPIRY_WARNING_MS = HOUR_MS;

const MAX_CLOCK_REWIND_MS = HOUR_MS;
const BACKGROUND_LOCK_DELAY_MS = 5 * MINUTE_MS;

export function getRemainingMs(session: StoredSession, deviceTimeMs: number): number {
  return toMilliseconds(session.expiresAt) - (deviceTimeMs + session.clockOffsetMs);
}

/** Returns why `session` can no longer be used, judged without the server. */
export function findEndReason(
  session: StoredSession,
  deviceTimeMs: number,
): SessionEndReason | undefined {
  if (session.endReason) {
    return session.endReason;
  }
  if (session.latestDeviceTimeMs - deviceTimeMs > MAX_CLOCK_REWIND_MS) {
    return 'clock_changed';
  }
  return getRemainingMs(session, deviceTimeMs) <= 0 ? 'expired' : undefined;
}

/** A negative duration means that the clock was set back, which must not avoid the lock. */
export function isLockDue(backgroundDurationMs: number): boolean {
  return backgroundDurationMs >= BACKGROUND_LOCK_DELAY_MS || backgroundDurationMs < 0;
}
