import type { ReactElement } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  createStyles,
  radii,
  resolveColor,
  sizes,
  spacing,
  useTheme,
  type ColorName,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger';

export interface ButtonProps {
  label: string;
  /** A returned promise is not awaited, so the handler reports its own failure. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Smaller text and padding, for three buttons in a row or a button inside a card. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

const foregroundColors: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'onDanger',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  style,
  ...props
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const color = foregroundColors[variant];

  return (
    <Touchable
      aria-busy={isBusy}
      onPress={() => !isBusy && onPress()}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
      {...props}
    >
      {isBusy ? (
        <View aria-hidden>
          <ActivityIndicator color={resolveColor(theme, color)} />
        </View>
      ) : (
        icon && <Icon name={icon} size={isCompact ? 20 : 22} color={color} />
      )}
      <Text variant={isCompact ? 'label' : 'heading'} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.danger },
}));
