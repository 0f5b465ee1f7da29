import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useContainer } from '../../hooks/useContainer';
import { useTime } from '../../hooks/useTime';
import { sizes, spacing } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, type FieldHandle, type FieldLabelProps } from './Field';
import { InputFrame } from './InputFrame';

export interface DateTimeInputProps extends FieldLabelProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:MM`, by `mode`; empty while nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  minimumDate?: string;
  /** Adds a button that empties the value. */
  isOptional?: boolean;
  error?: string;
  ref?: Ref<FieldHandle>;
}

/** Opens the platform's date or time picker. Inside a form, use `DateTimeField`. */
export function DateTimeInput({
  mode,
  value,
  onChange,
  minimumDate,
  isOptional = false,
  ...field
}: DateTimeInputProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useContainer().adapters.components;
  const { now, timeZone, formatDate } = useTime();
  const [isPicking, setIsPicking] = useState(false);

  const isDate = mode === 'date';
  const placeholder = t(isDate ? 'common.form.chooseDate' : 'common.form.chooseTime');
  const text = isDate && value ? formatDate(value, 'dayWithYear') : value || placeholder;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function confirmValue(pickedValue: string): void {
    setIsPicking(false);
    onChange(pickedValue);
  }

  return (
    <Field {...field}>
      <InputFrame isInvalid={Boolean(field.error)} style={styles.frame}>
        <Touchable
          aria-label={`${field.label}: ${text}`}
          onPress={openPicker}
          style={styles.button}
        >
          <Icon name={isDate ? 'calendar-outline' : 'clock-outline'} size={20} color="textMuted" />
          <Text color={value ? 'text' : 'textMuted'}>{text}</Text>
        </Touchable>
        {isOptional && value !== '' && (
          <IconButton
            icon="close-circle"
            color="textMuted"
            label={t('common.form.clearField', { label: field.label })}
            onPress={() => onChange('')}
          />
        )}
      </InputFrame>
      {isPicking && (
        <DatePicker
          mode={mode}
          value={value || minimumDate || timeZone.toWallClock(now)[mode]}
          minimumDate={minimumDate}
          language={i18n.language}
          title={field.label}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={confirmValue}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center' },
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
