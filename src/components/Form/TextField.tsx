import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { ControlProps } from './ControlProps';
import { Input, type InputProps } from './Input';

type TextFieldProps<Values extends FieldValues> = ControlProps<Values> &
  Omit<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>;

export function TextField<Values extends FieldValues>({
  control,
  name,
  ...input
}: TextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <Input
      ref={ref}
      value={value ?? ''}
      error={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...input}
    />
  );
}
