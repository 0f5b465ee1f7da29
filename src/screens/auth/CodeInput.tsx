import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Field } from '../../components/Form/Field';
import { InputFrame } from '../../components/Form/InputFrame';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

interface CodeInputProps {
  label: string;
  length: number;
  value: string;
  /** Receives at most `length` digits, whatever was typed or pasted. */
  onChange: (code: string) => void;
  error?: string;
}

/** One invisible input lies over the boxes, so paste, autofill and backspace work as usual. */
export function CodeInput({ label, length, value, onChange, error }: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, length - 1);

  return (
    <Field label={label} labelVariant="hidden" error={error} isFocused={isFocused}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length }, (_, index) => (
            <InputFrame
              key={index}
              isFocused={isFocused && index === activeIndex}
              isInvalid={Boolean(error)}
              style={styles.box}
            >
              <Text variant="display">{value[index]}</Text>
            </InputFrame>
          ))}
        </View>
        <TextInput
          aria-label={label}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          value={value}
          onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, length))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center' },
  // iOS sends no touches, and so offers no paste menu, to a view with an opacity below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
