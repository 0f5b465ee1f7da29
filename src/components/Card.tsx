import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radii, spacing } from '../theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes `children` one button, so they must hold no control of their own. */
  onPress?: () => void;
  /** Replaces the text of `children` as the name of the button. */
  'aria-label'?: string;
  /** Below `children` and outside the button, so it may hold controls. It has no padding. */
  footer?: ReactNode;
  /** Removes the padding, for a picture that runs from edge to edge. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  'aria-label': label,
  footer,
  isFlush = false,
  style,
  contentStyle,
}: CardProps): ReactElement {
  const styles = useStyles();
  const bodyStyle = [styles.body, !isFlush && styles.padded, contentStyle];

  return (
    <View style={[styles.card, style]}>
      {onPress ? (
        <Touchable aria-label={label} onPress={() => onPress()} style={bodyStyle}>
          {children}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{children}</View>
      )}
      {footer}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  body: { flexGrow: 1 },
  padded: { padding: spacing.lg },
}));
