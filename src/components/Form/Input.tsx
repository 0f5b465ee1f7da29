import { useRef, useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStyles, sizes, spacing, useTheme } from '../../theme';
import { Text } from '../Text';
import { Field, type FieldHandle, type FieldLabelProps } from './Field';
import { InputFrame } from './InputFrame';

/** A multiline input grows with its text up to this height, and then scrolls. */
const MAX_HEIGHT = 280;

export interface InputProps
  extends FieldLabelProps, Omit<TextInputProps, 'maxLength' | 'style' | 'onFocus' | 'onBlur'> {
  value: string;
  error?: string;
  /** Shows a counter of code points. Longer text is kept, for the form's schema to refuse. */
  maxLength?: number | null;
  /** More than one makes the input multiline. */
  minLineCount?: number;
  onBlur?: () => void;
  ref?: Ref<FieldHandle>;
}

/** A labelled text input. Inside a form, use `TextField`. */
export function Input({
  label,
  labelVariant,
  hint,
  error,
  maxLength,
  minLineCount = 1,
  onBlur,
  ref,
  ...input
}: InputProps): ReactElement {
  const { colors, isDark, isLargeText, typography } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isMultiline = minLineCount > 1;
  const isCounterInline = !isMultiline && !isLargeText;
  const minHeight = Math.min(minLineCount * typography.body.lineHeight + spacing.xl, MAX_HEIGHT);
  const length = [...input.value].length;

  return (
    <Field
      ref={ref}
      label={label}
      labelVariant={labelVariant}
      hint={hint}
      error={error}
      isFocused={isFocused}
      onFocusRequest={() => inputRef.current?.focus()}
    >
      <InputFrame
        isFocused={isFocused}
        isInvalid={Boolean(error)}
        style={isCounterInline && styles.row}
      >
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? hint}
          allowFontScaling={false}
          multiline={isMultiline}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            isCounterInline && styles.inputInRow,
            isMultiline && [styles.multiline, { minHeight }],
          ]}
          {...input}
        />
        {maxLength ? (
          <Text
            variant={length > maxLength ? 'captionBold' : 'caption'}
            color={length > maxLength ? 'red' : 'textMuted'}
            align="right"
            style={isCounterInline ? styles.counterInRow : styles.counter}
          >
            {`${length} / ${maxLength}`}
          </Text>
        ) : null}
      </InputFrame>
    </Field>
  );
}

const useStyles = createStyles(({ colors, typography }) => ({
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The frame shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // iOS misplaces a single line that has a line height.
  multiline: {
    maxHeight: MAX_HEIGHT,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  inputInRow: { flex: 1, minWidth: 0 },
  counterInRow: { paddingRight: 14 },
  counter: { marginTop: -spacing.xs, paddingHorizontal: 14, paddingBottom: spacing.sm },
}));
