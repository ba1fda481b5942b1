import type { DayLogEntry, TimeOfDay, Timezone } from '../../api/generated';
import { calculateEndTime, findLastEndTime, type DayLogFormValues } from '../../domain/dayLog';
import { MINUTE_MS, formatDuration, getSiteDate, getSiteTime } from '../../domain/siteTime';

const DURATIONS_IN_MINUTES = [30, 60, 120];

export interface TimeShortcut {
  label: string;
  time: TimeOfDay;
  /** Empty for no end. */
  endTime: TimeOfDay;
}

/** Returns the one-tap alternatives to the time pickers. `otherEntries` have the entry's date. */
export function listTimeShortcuts(
  entry: Pick<DayLogFormValues, 'date' | 'time' | 'end_time'>,
  otherEntries: readonly DayLogEntry[],
  timezone: Timezone,
  nowMs: number,
): TimeShortcut[] {
  const { date, time, end_time: endTime } = entry;
  const currentTime = date === getSiteDate(nowMs, timezone) ? getSiteTime(nowMs, timezone) : '';
  const lastEndTime = findLastEndTime(otherEntries);
  const shortcuts: TimeShortcut[] = [];

  if (lastEndTime && lastEndTime < currentTime) {
    shortcuts.push({ label: `${lastEndTime} to now`, time: lastEndTime, endTime: currentTime });
  } else if (lastEndTime) {
    shortcuts.push({ label: `From ${lastEndTime}`, time: lastEndTime, endTime: '' });
  }
  if (time < currentTime && time !== lastEndTime) {
    shortcuts.push({ label: 'Until now', time, endTime: currentTime });
  }
  for (const minuteCount of DURATIONS_IN_MINUTES) {
    const label = formatDuration(minuteCount * MINUTE_MS);
    shortcuts.push({ label, time, endTime: calculateEndTime(entry, minuteCount, timezone) });
  }
  return endTime ? [...shortcuts, { label: 'No end', time, endTime: '' }] : shortcuts;
}
