import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Binds a field to react-hook-form. `Output` is what the form's resolver returns. */
export interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}
