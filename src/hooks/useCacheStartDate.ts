import type { CalendarDate } from '../api/generated';
import { addDays, getSiteDate } from '../domain/siteTime';
import { CACHED_DAY_COUNT } from '../sync/cache/retention';
import { useNow } from './useClock';
import { useSiteTimezone } from './useReferenceData';

/** Returns the first date whose records are all kept on the device. */
export function useCacheStartDate(): CalendarDate {
  return addDays(getSiteDate(useNow(), useSiteTimezone()), 1 - CACHED_DAY_COUNT);
}
