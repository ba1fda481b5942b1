import { useCallback } from 'react';

import type { DayLogEntry, Site } from '../api/generated';
import { calculateCategoryTotals, formatDaySummary, type CategoryTotal } from '../domain/dayLog';
import { getSiteDate, toMilliseconds } from '../domain/siteTime';
import { useNow } from './useClock';
import { useCurrentRecords } from './useRecords';
import { usePerson, useReferenceLookup, useSites, useSiteTimezone } from './useReferenceData';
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

/** Returns `calculateCategoryTotals` with each entry's site timezone supplied. */
export function useCalculateTotals(): (entries: readonly DayLogEntry[]) => CategoryTotal[] {
  const { sites } = useReferenceLookup();
  const defaultTimezone = useSiteTimezone();

  return useCallback(
    entries => calculateCategoryTotals(entries, id => sites.get(id)?.timezone ?? defaultTimezone),
    [sites, defaultTimezone],
  );
}

/** Summarizes the user's entries of today: "3 entries · 2 h 40 min". */
export function useDayLogSummary(): string {
  const userId = useCurrentUser().id;
  const calculateTotals = useCalculateTotals();
  const timezone = useSiteTimezone(useWorkingSite(userId)?.id);
  const today = getSiteDate(useNow(), timezone);
  const entries = useCurrentRecords('day_log').filter(
    entry => entry.user_id === userId && entry.date === today,
  );

  return formatDaySummary(entries.length, calculateTotals(entries));
}
