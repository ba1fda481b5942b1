import type { DateTimePickerProps } from '../DateTimePicker';

type PickerMode = DateTimePickerProps['mode'];

// The native pickers work on instants. They are set to UTC, where every wall-clock value exists
// exactly once, whatever the phone's timezone and daylight-saving rules.
const parseDate = (date: string) => new Date(`${date}T12:00:00Z`);
const parseTime = (time: string) => new Date(`2000-01-01T${time}:00Z`);

/** The options that the iOS and Android pickers share. */
export function buildPickerOptions({ mode, value, minimumDate, maximumDate }: DateTimePickerProps) {
  return {
    mode,
    timeZoneName: 'UTC',
    value: mode === 'date' ? parseDate(value) : parseTime(value),
    minimumDate: minimumDate ? parseDate(minimumDate) : undefined,
    maximumDate: maximumDate ? parseDate(maximumDate) : undefined,
  };
}

export function formatPickedValue(mode: PickerMode, picked: Date): string {
  const isoText = picked.toISOString();
  return mode === 'date' ? isoText.slice(0, 10) : isoText.slice(11, 16);
}
