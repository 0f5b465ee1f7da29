import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useSlideInStyle } from '../hooks/useSlideInStyle';
import { createStyles, floatingShadow, radii, spacing, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export type ToastKind = 'success' | 'error' | 'info';

interface ToastProps {
  message: string;
  kind: ToastKind;
  onDismiss: () => void;
}

const icons: Record<ToastKind, IconName> = {
  success: 'check-circle',
  error: 'alert-circle',
  info: 'information',
};

export function Toast({ message, kind, onDismiss }: ToastProps): ReactElement {
  const { t } = useTranslation();
  const slideIn = useSlideInStyle(spacing.xl);
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const color = kind === 'error' ? 'onDanger' : 'onInverseSurface';
  useAnnouncement(message);

  return (
    <Animated.View role="alert" style={[styles.toast, kind === 'error' && styles.error, slideIn]}>
      {!isLargeText && <Icon name={icons[kind]} color={color} size={22} />}
      <Text variant="label" color={color} style={styles.message}>
        {message}
      </Text>
      <IconButton icon="close" color={color} label={t('common.dismiss')} onPress={onDismiss} />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: floatingShadow,
  },
  error: { backgroundColor: colors.danger },
  message: { flex: 1, paddingLeft: isLargeText ? 0 : spacing.md, paddingVertical: spacing.sm },
}));
