import { useController, type FieldValues } from 'react-hook-form';
import type { FormBinding } from './formBinding';
import { TextField, type TextFieldProps } from './TextField';

/** A `TextField` whose value, error and focus belong to react-hook-form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormBinding<Values, Output> & Omit<TextFieldProps, 'value' | 'onChangeText' | 'ref'>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
