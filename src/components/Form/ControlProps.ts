import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Binds a field to one value of a form. */
export interface ControlProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
}
