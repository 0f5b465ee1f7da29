import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { RowContent, type RowProps } from './RowContent';
import { Touchable } from './Touchable';

interface CheckboxRowProps extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function CheckboxRow({ value, onChange, ...row }: CheckboxRowProps): ReactElement {
  return (
    <Touchable role="checkbox" aria-checked={value} onPress={() => onChange(!value)}>
      <RowContent {...row}>
        <Icon
          name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={value ? 'link' : 'inputBorder'}
          size={28}
        />
      </RowContent>
    </Touchable>
  );
}
