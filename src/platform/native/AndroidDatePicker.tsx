import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';

import type { DatePickerProps } from '../PlatformComponents';
import { formatPickerValue, parsePickerValue } from './pickerValue';

/** Uses the imperative API, because the library's component resets its dialog on every render. */
export function AndroidDatePicker(props: DatePickerProps): null {
  // A default `value` follows the clock, and reopening the dialog would discard the selection.
  const [{ mode, value, minimumDate, confirmLabel, cancelLabel }] = useState(props);
  const confirm = useEffectEvent(props.onConfirm);
  const cancel = useEffectEvent(props.onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, value),
      minimumDate: minimumDate ? parsePickerValue('date', minimumDate) : undefined,
      is24Hour: true,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, date) => confirm(formatPickerValue(mode, date)),
      onDismiss: () => cancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value, minimumDate, confirmLabel, cancelLabel]);

  return null;
}
