import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../theme';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface InvitationCardProps {
  icon: IconName;
  title: string;
  message: string;
  /** A `Button` or a `ButtonRow`. */
  children: ReactNode;
}

/** Offers something optional, such as an account or notifications. */
export function InvitationCard({
  icon,
  title,
  message,
  children,
}: InvitationCardProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <Card contentStyle={styles.content}>
      <View style={styles.row}>
        {!isLargeText && <IconCircle icon={icon} tone="amber" size={48} />}
        <View style={styles.texts}>
          <Text variant="heading">{title}</Text>
          <Text variant="secondary" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
