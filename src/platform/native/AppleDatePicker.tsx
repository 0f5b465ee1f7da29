import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useTheme } from '../../theme';
import type { DatePickerProps } from '../PlatformComponents';
import { formatPickerValue, parsePickerValue } from './pickerValue';

export function AppleDatePicker(props: DatePickerProps): ReactElement {
  const { mode, minimumDate, language, title, confirmLabel, onConfirm, onCancel } = props;
  const [value, setValue] = useState(props.value);
  const { isDark, colors } = useTheme();

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onCancel}
      footer={<Button label={confirmLabel} onPress={() => onConfirm(value)} />}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={parsePickerValue(mode, value)}
        minimumDate={minimumDate ? parsePickerValue('date', minimumDate) : undefined}
        locale={language}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.link}
        onValueChange={(_event, date) => setValue(formatPickerValue(mode, date))}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
