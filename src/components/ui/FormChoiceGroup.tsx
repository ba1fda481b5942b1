import { useController, type FieldValues } from 'react-hook-form';
import { ChoiceGroup, type ChoiceGroupProps } from './ChoiceGroup';
import type { FormBinding } from './formBinding';

/** A `ChoiceGroup` whose value and error belong to react-hook-form. */
export function FormChoiceGroup<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormBinding<Values, Output> & Omit<ChoiceGroupProps<string>, 'value' | 'onChange'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceGroup
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
