import type { DateTimePickerProps } from '../../src/services/DateTimePicker';

/** The browser's own input, labelled "<accessibilityLabel> picker". Enter closes it. */
export function PreviewDateTimePicker(props: DateTimePickerProps) {
  return (
    <input
      autoFocus
      type={props.mode}
      aria-label={`${props.accessibilityLabel} picker`}
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      onChange={event => event.target.value && props.onChange(event.target.value)}
      onKeyDown={event => event.key === 'Enter' && props.onClose()}
      style={{ colorScheme: props.colorScheme, fontSize: 16, marginTop: 8, padding: 12 }}
    />
  );
}
