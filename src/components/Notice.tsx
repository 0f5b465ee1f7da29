import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { radii, spacing, useTheme, type ToneName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  title?: string;
  message?: string;
  tone?: ToneName;
  icon?: IconName;
  /** Screen readers speak the notice when it appears: for the result of an action. */
  isAlert?: boolean;
  /** Actions below the text, such as a `TextButton`. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  title,
  message,
  tone = 'amber',
  icon = tone === 'red' ? 'alert-circle-outline' : 'information-outline',
  isAlert = false,
  children,
  style,
}: NoticeProps): ReactElement {
  const { tones, isLargeText } = useTheme();
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tones[tone].fill }, style]}
    >
      {!isLargeText && <Icon name={icon} color={tone} size={22} />}
      <View style={styles.texts}>
        {title ? (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="secondary" color={tone}>
            {message}
          </Text>
        ) : null}
        {children ? (
          <View style={[styles.actions, !isLargeText && styles.trimmed]}>{children}</View>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
  },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  // A text button's touch target already leaves space below its label.
  trimmed: { marginBottom: -spacing.sm },
});
