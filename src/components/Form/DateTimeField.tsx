import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { ControlProps } from './ControlProps';
import { DateTimeInput, type DateTimeInputProps } from './DateTimeInput';

type DateTimeFieldProps<Values extends FieldValues> = ControlProps<Values> &
  Omit<DateTimeInputProps, 'value' | 'onChange' | 'error' | 'ref'>;

export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  ...input
}: DateTimeFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <DateTimeInput
      ref={ref}
      value={value ?? ''}
      error={error?.message}
      onChange={onChange}
      {...input}
    />
  );
}
