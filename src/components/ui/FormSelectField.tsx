import { useController, type FieldValues } from 'react-hook-form';
import type { FormBinding } from './formBinding';
import { SelectField, type SelectFieldProps } from './SelectField';

/** A `SelectField` whose value and error belong to react-hook-form. */
export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormBinding<Values, Output> & Omit<SelectFieldProps<string>, 'value' | 'onChange'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
