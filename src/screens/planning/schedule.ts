import type { CalendarDate, Recurrence } from '../../api/generated';
import { formatCount } from '../../domain/formatCount';
import { addDays, countDaysBetween } from '../../domain/siteTime';

/** The server creates the tasks of a repeating service this many days before they are due. */
export const LEAD_DAY_COUNT = 14;
const DAYS_PER_WEEK = 7;

/** "Every week" or "Every 6 months" */
export function formatRecurrence({ interval, unit }: Recurrence): string {
  return `Every ${interval === 1 ? unit : formatCount(interval, unit)}`;
}

/** Returns the date on which the occurrence due on `dueDate` gets its tasks. */
export function getIssueDate(dueDate: CalendarDate): CalendarDate {
  return addDays(dueDate, -LEAD_DAY_COUNT);
}

/** Counts the occurrences that get their tasks as soon as the plan is saved. */
export function countImmediateOccurrences(
  dueDate: CalendarDate,
  recurrence: Recurrence | undefined,
  today: CalendarDate,
): number {
  if (!recurrence) {
    return 1;
  }
  const elapsedDayCount = countDaysBetween(getIssueDate(dueDate), today);
  if (elapsedDayCount < 0) {
    return 0;
  }
  return recurrence.unit === 'week'
    ? Math.floor(elapsedDayCount / (recurrence.interval * DAYS_PER_WEEK)) + 1
    : 1;
}
