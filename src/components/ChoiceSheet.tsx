import type { ReactElement } from 'react';

import type { ChoiceProps } from './Option';
import { RadioGroup } from './RadioGroup';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ChoiceSheetProps<Value>
  extends Pick<SheetProps, 'isOpen' | 'title' | 'onClose'>, Omit<ChoiceProps<Value>, 'label'> {
  message?: string;
}

/** Picks one option and closes. */
export function ChoiceSheet<Value>({
  message,
  options,
  value,
  onChange,
  ...sheet
}: ChoiceSheetProps<Value>): ReactElement {
  function chooseValue(chosenValue: Value): void {
    sheet.onClose();
    onChange(chosenValue);
  }

  return (
    <Sheet {...sheet}>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      <RadioGroup label={sheet.title} options={options} value={value} onChange={chooseValue} />
    </Sheet>
  );
}
