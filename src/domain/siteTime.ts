/**
 * All date and time formatting and parsing. An instant is shown and entered in its site's
 * timezone. A calendar date (`YYYY-MM-DD`) and a time of day (`HH:mm`) have no timezone, so they
 * are computed in UTC and never shift. Only `describeTimezone` reads the phone's timezone.
 */
import dayjs, { type Dayjs } from 'dayjs';
import timezonePlugin from 'dayjs/plugin/timezone';
import utcPlugin from 'dayjs/plugin/utc';

import type { CalendarDate, Instant, TimeOfDay, Timezone } from '../api/generated';

dayjs.extend(utcPlugin);
dayjs.extend(timezonePlugin);

/** An RFC 3339 string, or milliseconds since the Unix epoch. */
export type Timestamp = Instant | number;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const WEEK_MS = 7 * DAY_MS;

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

const weekStartOffsetCache = new Map<string, number>();

function getWeekStartOffsetMinutes(weekIndex: number, timezone: Timezone): number {
  const cacheKey = `${timezone}:${weekIndex}`;
  const offsetMinutes =
    weekStartOffsetCache.get(cacheKey) ?? dayjs.tz(weekIndex * WEEK_MS, timezone).utcOffset();
  weekStartOffsetCache.set(cacheKey, offsetMinutes);
  return offsetMinutes;
}

/**
 * Each `dayjs.tz` call runs Intl.DateTimeFormat, which is a native call on Hermes. List rows
 * therefore share one lookup per week, except in a week in which the UTC offset changes.
 */
function getUtcOffsetMinutes(timestampMs: number, timezone: Timezone): number {
  const weekIndex = Math.floor(timestampMs / WEEK_MS);
  const offsetMinutes = getWeekStartOffsetMinutes(weekIndex, timezone);
  return offsetMinutes === getWeekStartOffsetMinutes(weekIndex + 1, timezone)
    ? offsetMinutes
    : dayjs.tz(timestampMs, timezone).utcOffset();
}

/** Returns a UTC-mode value whose fields are the site's local date and time. */
function toSiteFields(timestamp: Timestamp, timezone: Timezone): Dayjs {
  const timestampMs = toMilliseconds(timestamp);
  return dayjs.utc(timestampMs + getUtcOffsetMinutes(timestampMs, timezone) * MINUTE_MS);
}

export function toMilliseconds(timestamp: Timestamp): number {
  return new Date(timestamp).getTime();
}

export function toInstant(timestamp: Timestamp): Instant {
  return new Date(timestamp).toISOString();
}

/** Returns the site's calendar date at `timestamp`: "2027-01-12". */
export function getSiteDate(timestamp: Timestamp, timezone: Timezone): CalendarDate {
  return toSiteFields(timestamp, timezone).format(CALENDAR_DATE_FORMAT);
}

/** Returns the site's time of day at `timestamp`: "08:30". */
export function getSiteTime(timestamp: Timestamp, timezone: Timezone): TimeOfDay {
  return toSiteFields(timestamp, timezone).format('HH:mm');
}

/**
 * Converts a date and time entered in site time to an instant. At a daylight-saving change, a
 * repeated time is its first occurrence and a skipped time moves forward.
 */
export function parseSiteDateTime(
  date: CalendarDate,
  time: TimeOfDay,
  timezone: Timezone,
): Instant {
  return dayjs.tz(`${date} ${time}`, timezone).toISOString();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return dayjs.utc(date).add(dayCount, 'day').format(CALENDAR_DATE_FORMAT);
}

export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return dayjs.utc(date).add(monthCount, 'month').format(CALENDAR_DATE_FORMAT);
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return addDays(date, -((dayjs.utc(date).day() + 6) % 7));
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return dayjs.utc(date).startOf('month').format(CALENDAR_DATE_FORMAT);
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (toMilliseconds(endDate) - toMilliseconds(startDate)) / DAY_MS;
}

/** "Tuesday 12 January" */
export function formatLongDate(date: CalendarDate): string {
  return dayjs.utc(date).format('dddd D MMMM');
}

/** "3 Nov" in the year of `today`, and otherwise "3 Nov 2025". */
export function formatShortDate(date: CalendarDate, today?: CalendarDate): string {
  const isCurrentYear = date.slice(0, 4) === today?.slice(0, 4);
  return dayjs.utc(date).format(isCurrentYear ? 'D MMM' : 'D MMM YYYY');
}

/** "Tue" */
export function formatShortWeekday(date: CalendarDate): string {
  return dayjs.utc(date).format('ddd');
}

const ADJACENT_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Today", "Yesterday", "Tomorrow" or "3 Nov" */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  return ADJACENT_DAY_NAMES[countDaysBetween(today, date)] ?? formatShortDate(date, today);
}

/** "Due today", "Due Thursday" within the next six days, and otherwise "Due 3 Nov". */
export function formatDueDate(dueDate: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount > 1 && dayCount < 7) {
    return `Due ${dayjs.utc(dueDate).format('dddd')}`;
  }
  return `Due ${ADJACENT_DAY_NAMES[dayCount]?.toLowerCase() ?? formatShortDate(dueDate, today)}`;
}

/** The site's date at `timestamp`: "Today", "Yesterday" or "3 Nov". */
export function formatSiteDate(timestamp: Timestamp, timezone: Timezone, now: Timestamp): string {
  return formatRelativeDate(getSiteDate(timestamp, timezone), getSiteDate(now, timezone));
}

/** "Today 08:30" or "3 Nov 08:30" */
export function formatDateTime(timestamp: Timestamp, timezone: Timezone, now: Timestamp): string {
  return `${formatSiteDate(timestamp, timezone, now)} ${getSiteTime(timestamp, timezone)}`;
}

/** For timelines: "07:20" on the current site date, and otherwise "Yesterday 07:20". */
export function formatEventTime(timestamp: Timestamp, timezone: Timezone, now: Timestamp): string {
  return getSiteDate(timestamp, timezone) === getSiteDate(now, timezone)
    ? getSiteTime(timestamp, timezone)
    : formatDateTime(timestamp, timezone, now);
}

/** "35 min", "2 h" or "1 h 12 min". A negative `durationMs` is "0 min". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** The largest whole unit of `durationMs`: "18 min", "3 h" or "2 days". */
export function formatApproximateDuration(durationMs: number): string {
  if (durationMs >= 2 * DAY_MS) {
    return `${Math.floor(durationMs / DAY_MS)} days`;
  }
  return formatDuration(durationMs < HOUR_MS ? durationMs : durationMs - (durationMs % HOUR_MS));
}

/** "just now", "18 min ago", "3 h ago" or "2 days ago" */
export function formatTimeAgo(timestamp: Timestamp, now: Timestamp): string {
  const elapsedMs = toMilliseconds(now) - toMilliseconds(timestamp);
  return elapsedMs < MINUTE_MS ? 'just now' : `${formatApproximateDuration(elapsedMs)} ago`;
}

/** "Chicago time", or undefined when the phone has the site's UTC offset at `timestamp`. */
export function describeTimezone(timezone: Timezone, timestamp: Timestamp): string | undefined {
  const date = new Date(timestamp);
  if (getUtcOffsetMinutes(date.getTime(), timezone) === -date.getTimezoneOffset()) {
    return undefined;
  }
  const locationName = timezone.slice(timezone.lastIndexOf('/') + 1).replace(/_/g, ' ');
  return `${locationName} time`;
}
