import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, sizes, spacing, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** One line that is cut at its start, so the end of a host name stays visible. */
  subtitle?: string;
  /** `close` is for a task that the resident leaves, such as a form. */
  leading?: 'back' | 'close';
  /** Replaces the default, which returns to the previous screen. */
  onBack?: () => void;
  /** `IconButton`s or a `TextButton`. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading = 'back',
  onBack,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const align = isLargeText ? 'left' : 'center';

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <View style={styles.side}>
        <IconButton
          icon={leading === 'back' ? 'arrow-left' : 'close'}
          label={t(`common.${leading}`)}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align={align} numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="textMuted"
            align={align}
            numberOfLines={1}
            ellipsizeMode="head"
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {(actions || !isLargeText) && <View style={[styles.side, styles.actions]}>{actions}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText, typography }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: isLargeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    padding: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  side: {
    flexGrow: isLargeText ? 0 : 1,
    minWidth: sizes.touchTarget + spacing.sm,
    flexDirection: 'row',
  },
  texts: { flexShrink: 1, maxWidth: isLargeText ? '80%' : undefined },
  // A header that never scrolls away must leave the content most of the screen.
  title: {
    fontSize: Math.min(typography.heading.fontSize, 22),
    lineHeight: Math.min(typography.heading.lineHeight, 28),
  },
  subtitle: {
    fontSize: Math.min(typography.caption.fontSize, 17),
    lineHeight: Math.min(typography.caption.lineHeight, 22),
  },
  actions: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: spacing.sm,
  },
}));
