import { useController, type FieldValues } from 'react-hook-form';
import type { FormBinding } from './formBinding';
import { MultiSelectField, type MultiSelectFieldProps } from './MultiSelectField';

/** A `MultiSelectField` whose values and error belong to react-hook-form. */
export function FormMultiSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormBinding<Values, Output> & Omit<MultiSelectFieldProps<string>, 'values' | 'onChange'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <MultiSelectField
      values={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
