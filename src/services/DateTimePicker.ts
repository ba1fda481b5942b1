/**
 * Values are wall-clock text, so the phone's timezone cannot shift them: `YYYY-MM-DD` for `date`
 * and `HH:mm` for `time`. Render the picker below its field while it is open: iOS draws it inline,
 * and Android opens a dialog and draws nothing.
 */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: string;
  accessibilityLabel: string;
  colorScheme: 'light' | 'dark';
  minimumDate?: string;
  maximumDate?: string;
  onChange: (value: string) => void;
  /** The picker is finished. The iOS time wheel never is, so its field must also close it. */
  onClose: () => void;
}
