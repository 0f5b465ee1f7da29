import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function FieldError({ message }: { message: string }): ReactElement {
  const { isLargeText } = useTheme();
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert-circle-outline" size={isLargeText ? 30 : 20} color="red" />
      <Text variant="label" color="red">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
});
