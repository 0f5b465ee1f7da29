import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import {
  createStyles,
  floatingShadow,
  radii,
  sizes,
  spacing,
  useTheme,
  type ColorName,
} from '../theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `floating` lies on a picture, `outlined` stands beside a `Button`, `primary` is the "+". */
type IconButtonVariant = 'plain' | 'muted' | 'floating' | 'outlined' | 'primary';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: IconButtonVariant;
  /** Shows `label` beside the icon, unless the text is too large for a header. */
  showsLabel?: boolean;
  /** A number of unseen items; zero shows nothing. */
  count?: number;
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const foregroundColors: Record<IconButtonVariant, ColorName> = {
  plain: 'text',
  muted: 'text',
  floating: 'onFloating',
  outlined: 'text',
  primary: 'onAccent',
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  showsLabel = false,
  count = 0,
  color = foregroundColors[variant],
  disabled,
  style,
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const isLabelVisible = showsLabel && !isLargeText;

  return (
    <Touchable
      aria-label={count > 0 ? t('common.labelWithCount', { label, count }) : label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isLabelVisible && styles.labelled, style]}
    >
      <Icon name={icon} color={color} size={variant === 'primary' ? 30 : 24} />
      {isLabelVisible && (
        <Text variant="label" color={color}>
          {label}
        </Text>
      )}
      <CountBadge count={count} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  labelled: { gap: 6, paddingLeft: spacing.md, paddingRight: spacing.lg },
  plain: {},
  muted: { backgroundColor: colors.surfaceMuted },
  floating: { backgroundColor: colors.floating },
  outlined: {
    minWidth: sizes.button,
    minHeight: sizes.button,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  primary: {
    minWidth: 60,
    minHeight: 60,
    borderRadius: 20,
    backgroundColor: colors.accent,
    boxShadow: floatingShadow,
  },
}));
