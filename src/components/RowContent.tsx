import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme, type ToneName } from '../theme';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

export interface RowProps {
  title: string;
  subtitle?: string;
  /** Shown in a tinted circle, and dropped at large text sizes to leave the title its width. */
  icon?: IconName;
  tone?: ToneName;
  /** Takes the position of the icon: an avatar or a thumbnail. */
  leading?: ReactNode;
  /** Below the subtitle: a badge, for example. */
  detail?: ReactNode;
  isDestructive?: boolean;
}

/** The layout that `ListRow`, `SwitchRow`, `RadioGroup` and `CheckboxRow` share. */
export function RowContent({
  title,
  subtitle,
  icon,
  tone,
  leading,
  detail,
  isDestructive = false,
  children,
}: RowProps & { children: ReactNode }): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <View style={styles.row}>
      {leading}
      {icon && !isLargeText && <IconCircle icon={icon} tone={isDestructive ? 'red' : tone} />}
      <View style={styles.texts}>
        <Text variant="label" color={isDestructive ? 'red' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {detail}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
});
