import { useCallback, useEffect, useState } from 'react';
import { MINUTE_MS } from '../domain/siteTime';
import type { CancelTimer } from '../services/Clock';
import { useServices } from '../services/ServicesContext';
import { getCorrectedTime } from '../sync/correctedClock';
import { useAppSelector, useRuntime } from './useRuntime';

/** Returns a function that reads the time, corrected by the server's clock, in milliseconds. */
export function useGetNow(): () => number {
  const runtime = useRuntime();
  return useCallback(() => getCorrectedTime(runtime), [runtime]);
}

function isSameMinute(firstMs: number, secondMs: number): boolean {
  return Math.floor(firstMs / MINUTE_MS) === Math.floor(secondMs / MINUTE_MS);
}

/** The corrected time in milliseconds. It changes only when the minute does. */
export function useNow(): number {
  const { clock, appLifecycle } = useServices();
  const clockOffsetMs = useAppSelector(state => state.session.clockOffsetMs);
  const [nowMs, setNowMs] = useState(() => clock.now() + clockOffsetMs);

  useEffect(() => {
    let cancelTimer: CancelTimer | undefined;
    function updateTime() {
      const timeMs = clock.now() + clockOffsetMs;
      setNowMs(previousMs => (isSameMinute(previousMs, timeMs) ? previousMs : timeMs));
      cancelTimer?.();
      cancelTimer = clock.setTimeout(updateTime, MINUTE_MS - (timeMs % MINUTE_MS));
    }
    updateTime();
    const unsubscribe = appLifecycle.subscribe(updateTime);
    return () => {
      cancelTimer?.();
      unsubscribe();
    };
  }, [clock, appLifecycle, clockOffsetMs]);

  return nowMs;
}
