import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme, type ToneName } from '../theme';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: ToneName;
  title: string;
  message: string;
  /** The next step. It is a secondary button unless it sets `variant`. */
  action?: ButtonProps;
}

/** Fills and centres in the remaining space. Put it in something that scrolls, for large text. */
export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.state, !isLargeText && styles.inset]}>
      <IconCircle icon={icon} tone={tone} size={isLargeText ? 64 : 96} />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xxl,
  },
  inset: { paddingHorizontal: spacing.xl },
  title: { maxWidth: '100%', marginTop: spacing.xl },
  message: { maxWidth: '100%', marginTop: spacing.sm },
  action: { maxWidth: '100%', marginTop: spacing.xl, paddingHorizontal: spacing.xl },
});
