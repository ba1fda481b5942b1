import { useCallback, useEffect, useState } from 'react';
import { MINUTE_MS } from '../domain/siteTime';
import { useServices } from '../services/ServicesContext';
import { getCorrectedTime } from '../sync/correctedClock';
import { useAppSelector, useRuntime } from './useRuntime';

/** Returns a function that reads the time, corrected by the server's clock, in milliseconds. */
export function useGetNow(): () => number {
  const runtime = useRuntime();
  return useCallback(() => getCorrectedTime(runtime), [runtime]);
}

/** The corrected time in milliseconds, updated as each minute starts and on return to the app. */
export function useNow(): number {
  const { clock, appLifecycle } = useServices();
  const clockOffsetMs = useAppSelector(state => state.session.clockOffsetMs);
  const [deviceTimeMs, setDeviceTimeMs] = useState(() => clock.now());
  const nowMs = deviceTimeMs + clockOffsetMs;

  useEffect(() => {
    const updateTime = () => setDeviceTimeMs(clock.now());
    const cancelTimer = clock.setTimeout(updateTime, MINUTE_MS - (nowMs % MINUTE_MS));
    const unsubscribe = appLifecycle.subscribe(updateTime);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [clock, appLifecycle, nowMs]);

  return nowMs;
}
