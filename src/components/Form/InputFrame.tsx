import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radii, sizes } from '../../theme';

interface InputFrameProps {
  isFocused?: boolean;
  isInvalid: boolean;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function InputFrame({
  isFocused,
  isInvalid,
  children,
  style,
}: InputFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid, style]}>
      {children}
    </View>
  );
}

// The padding makes up for the thinner border, so that nothing moves when the state changes.
const useStyles = createStyles(({ colors, tones }) => ({
  frame: {
    minHeight: sizes.button,
    padding: 1,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.text },
  invalid: { padding: 0, borderWidth: 2, borderColor: tones.red.text },
}));
