import type { CalendarDate } from '../../api/generated';
import { addDays, addMonths, formatShortDate } from '../../domain/siteTime';

/** Both dates are inclusive, and an absent one leaves that side open. */
export interface DateRange {
  startDate: CalendarDate | undefined;
  endDate: CalendarDate | undefined;
}

export function listDateRangePresets(today: CalendarDate) {
  return [
    { label: 'Last 7 days', startDate: addDays(today, -6) },
    { label: 'Last 30 days', startDate: addDays(today, -29) },
    { label: 'Last 90 days', startDate: addDays(today, -89) },
    { label: 'Last 12 months', startDate: addMonths(today, -12) },
  ];
}

/** "Last 7 days", "From 3 Nov", "3 Nov – 9 Nov", or undefined for a range without limits. */
export function formatDateRange(
  { startDate, endDate }: DateRange,
  today: CalendarDate,
): string | undefined {
  if (!endDate) {
    const preset = listDateRangePresets(today).find(candidate => candidate.startDate === startDate);
    return preset?.label ?? (startDate && `From ${formatShortDate(startDate, today)}`);
  }
  const endText = formatShortDate(endDate, today);
  return startDate ? `${formatShortDate(startDate, today)} – ${endText}` : `Until ${endText}`;
}
