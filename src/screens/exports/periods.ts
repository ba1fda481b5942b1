import type { CalendarDate } from '../../api/generated';
import { addDays, countDaysBetween, getMonthStart, getWeekStart } from '../../domain/siteTime';

const MAX_PERIOD_DAY_COUNT = 366;

/** Both dates are inclusive. */
export interface Period {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export type PeriodPreset = 'thisWeek' | 'lastWeek' | 'thisMonth' | 'lastMonth';

export const PERIOD_PRESET_OPTIONS: { value: PeriodPreset; label: string }[] = [
  { value: 'thisWeek', label: 'This week' },
  { value: 'lastWeek', label: 'Last week' },
  { value: 'thisMonth', label: 'This month' },
  { value: 'lastMonth', label: 'Last month' },
];

/** A week starts on Monday. */
export function resolvePreset(preset: PeriodPreset, today: CalendarDate): Period {
  const getStart = preset === 'thisWeek' || preset === 'lastWeek' ? getWeekStart : getMonthStart;
  const isCurrent = preset === 'thisWeek' || preset === 'thisMonth';
  const endDate = isCurrent ? today : addDays(getStart(today), -1);
  return { startDate: getStart(endDate), endDate };
}

/** Returns the message to show at the end date, or undefined for a valid period. */
export function validatePeriod({ startDate, endDate }: Period): string | undefined {
  if (endDate < startDate) {
    return 'This can’t be before the first date';
  }
  return countDaysBetween(startDate, endDate) < MAX_PERIOD_DAY_COUNT
    ? undefined
    : 'Export at most one year at a time';
}
