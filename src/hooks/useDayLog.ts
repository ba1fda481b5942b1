import type { Site } from '../api/generated';
import { calculateCategoryTotals, formatDaySummary } from '../domain/dayLog';
import { getSiteDate, toMilliseconds } from '../domain/siteTime';
import { useNow } from './useClock';
import { useGetTimezone } from './useGetTimezone';
import { useCurrentRecords } from './useRecords';
import { usePerson, useSites, useSiteTimezone } from './useReferenceData';
import { useCurrentUser } from './useSession';

/** Returns the site of the person's latest recent entry, or else their first site. */
export function useWorkingSite(userId: string): Site | undefined {
  const sites = useSites();
  const person = usePerson(userId);
  const [latestEntry] = useCurrentRecords('day_log')
    .filter(entry => entry.user_id === userId)
    .sort((first, second) => toMilliseconds(second.created_at) - toMilliseconds(first.created_at));
  const siteIds = latestEntry ? [latestEntry.site_id] : person?.site_ids;

  return sites.find(site => siteIds?.includes(site.id)) ?? sites[0];
}

/** Summarizes the user's entries of today: "3 entries · 2 h 40 min". */
export function useDayLogSummary(): string {
  const userId = useCurrentUser().id;
  const getTimezone = useGetTimezone();
  const timezone = useSiteTimezone(useWorkingSite(userId)?.id);
  const today = getSiteDate(useNow(), timezone);
  const entries = useCurrentRecords('day_log').filter(
    entry => entry.user_id === userId && entry.date === today,
  );

  return formatDaySummary(entries.length, calculateCategoryTotals(entries, getTimezone));
}
