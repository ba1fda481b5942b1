import { z } from 'zod';

import type {
  DayLogCategory,
  DayLogEntry,
  DayLogEntryFields,
  TimeOfDay,
  Timezone,
} from '../api/generated';
import { formatCount } from './formatCount';
import {
  MINUTE_MS,
  addDays,
  formatDuration,
  getSiteDate,
  getSiteTime,
  parseSiteDateTime,
  toMilliseconds,
  type Timestamp,
} from './siteTime';

const MAX_DAY_LOG_NOTE_LENGTH = 1000;

const DAY_LOG_CATEGORIES = [
  'travel',
  'work',
  'standby',
  'safety',
  'weather_hold',
  'other',
] as const satisfies readonly DayLogCategory[];

/** An empty `turbine_id` or `end_time` means that the entry has none. */
export const dayLogEntrySchema = z.object({
  category: z.enum(DAY_LOG_CATEGORIES),
  note: z.string().max(MAX_DAY_LOG_NOTE_LENGTH, 'Use at most 1,000 characters'),
  date: z.string(),
  time: z.string(),
  end_time: z.string(),
  site_id: z.string(),
  turbine_id: z.string(),
});

export type DayLogFormValues = z.infer<typeof dayLogEntrySchema>;

type EntryTimes = Pick<DayLogEntryFields, 'date' | 'time' | 'end_time'>;

export interface CategoryTotal {
  category: DayLogCategory;
  durationMs: number;
}

export function endsOnNextDay({ time, end_time }: Omit<EntryTimes, 'date'>): boolean {
  return !!end_time && end_time < time;
}

/** The elapsed time, which a daylight-saving change affects. It is 0 without an `end_time`. */
export function calculateEntryDurationMs(entry: EntryTimes, timezone: Timezone): number {
  if (!entry.end_time) {
    return 0;
  }
  const endDate = endsOnNextDay(entry) ? addDays(entry.date, 1) : entry.date;
  const startMs = toMilliseconds(parseSiteDateTime(entry.date, entry.time, timezone));
  const endMs = toMilliseconds(parseSiteDateTime(endDate, entry.end_time, timezone));
  return Math.max(0, endMs - startMs);
}

/** Returns the `end_time` that makes an entry last `minuteCount` minutes. */
export function calculateEndTime(
  entry: EntryTimes,
  minuteCount: number,
  timezone: Timezone,
): TimeOfDay {
  const startMs = toMilliseconds(parseSiteDateTime(entry.date, entry.time, timezone));
  return getSiteTime(startMs + minuteCount * MINUTE_MS, timezone);
}

/** Returns the categories that have logged time, longest first. */
export function calculateCategoryTotals(
  entries: readonly DayLogEntry[],
  getTimezone: (siteId: string) => Timezone,
): CategoryTotal[] {
  return DAY_LOG_CATEGORIES.map(category => ({
    category,
    durationMs: entries
      .filter(entry => entry.category === category)
      .reduce((sum, entry) => sum + calculateEntryDurationMs(entry, getTimezone(entry.site_id)), 0),
  }))
    .filter(total => total.durationMs > 0)
    .sort((first, second) => second.durationMs - first.durationMs);
}

export function sumDurationsMs(totals: readonly CategoryTotal[]): number {
  return totals.reduce((sum, total) => sum + total.durationMs, 0);
}

/** "3 entries · 2 h 40 min", "1 entry" or "No entries" */
export function formatDaySummary(entryCount: number, totals: readonly CategoryTotal[]): string {
  const countText = entryCount > 0 ? formatCount(entryCount, 'entry', 'entries') : 'No entries';
  return totals.length > 0 ? `${countText} · ${formatDuration(sumDurationsMs(totals))}` : countText;
}

/** An entry can be edited or deleted on the site-local day on which it was written. */
export function isEntryEditable(
  entry: Pick<DayLogEntry, 'created_at'>,
  timezone: Timezone,
  now: Timestamp,
): boolean {
  return getSiteDate(entry.created_at, timezone) === getSiteDate(now, timezone);
}

export function sortEntriesByTime<Entry extends DayLogEntry>(entries: readonly Entry[]): Entry[] {
  return [...entries].sort(
    (first, second) =>
      first.time.localeCompare(second.time) ||
      toMilliseconds(first.created_at) - toMilliseconds(second.created_at),
  );
}

/** Returns the end of the day's last entry, at which the next entry usually starts. */
export function findLastEndTime(entries: readonly DayLogEntry[]): TimeOfDay | undefined {
  const lastEntry = sortEntriesByTime(entries).pop();
  return lastEntry && !endsOnNextDay(lastEntry) ? lastEntry.end_time : undefined;
}
