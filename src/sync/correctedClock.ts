import type { Instant } from '../api/generated';
import { toMilliseconds } from '../domain/siteTime';
import { clockOffsetMeasured } from '../redux/session/slice';
import type { SyncContext } from './SyncContext';

type ClockContext = Pick<SyncContext, 'services' | 'store'>;

/** A slower response, as when the app was suspended meanwhile, carries a stale server time. */
const MAX_ROUND_TRIP_MS = 10_000;
/** Smaller differences are network jitter. */
const MIN_OFFSET_CHANGE_MS = 2_000;

/** The phone's time corrected by the last known offset of the server's clock, in milliseconds. */
export function getCorrectedTime({ services, store }: ClockContext): number {
  return services.clock.now() + store.getState().session.clockOffsetMs;
}

/** `requestedAtMs` is the phone's uncorrected time when the request was sent. */
export function measureClockOffset(
  context: ClockContext,
  serverTime: Instant,
  requestedAtMs: number,
): void {
  const receivedAtMs = context.services.clock.now();
  const serverTimeMs = toMilliseconds(serverTime);
  if (
    receivedAtMs - requestedAtMs <= MAX_ROUND_TRIP_MS &&
    Math.abs(serverTimeMs - getCorrectedTime(context)) >= MIN_OFFSET_CHANGE_MS
  ) {
    context.store.dispatch(clockOffsetMeasured(serverTimeMs - receivedAtMs));
  }
}
