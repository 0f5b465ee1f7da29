import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import { ChoiceSheet } from '../ChoiceSheet';
import { Icon } from '../Icon';
import type { ChoiceProps } from '../Option';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, type FieldHandle, type FieldLabelProps } from './Field';
import { InputFrame } from './InputFrame';

interface ChoiceInputProps<Value> extends FieldLabelProps, ChoiceProps<Value> {
  placeholder: string;
  error?: string;
  ref?: Ref<FieldHandle>;
}

/** A field that shows the chosen option and opens a `ChoiceSheet`, for more options than fit. */
export function ChoiceInput<Value>({
  options,
  value,
  onChange,
  placeholder,
  ...field
}: ChoiceInputProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find(option => option.value === value);
  const text = selected?.label ?? placeholder;

  return (
    <Field {...field}>
      <InputFrame isInvalid={Boolean(field.error)}>
        <Touchable
          aria-label={`${field.label}: ${text}`}
          onPress={() => setIsOpen(true)}
          style={styles.button}
        >
          {selected?.icon && <Icon name={selected.icon} size={22} color={selected.tone} />}
          <Text color={selected ? 'text' : 'textMuted'} style={styles.text}>
            {text}
          </Text>
          <Icon name="chevron-down" color="textMuted" />
        </Touchable>
      </InputFrame>
      <ChoiceSheet
        isOpen={isOpen}
        title={field.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  text: { flex: 1 },
});
