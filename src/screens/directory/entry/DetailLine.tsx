import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { sizes, spacing } from '../../../theme';

/** A line of a card with text that the resident can select and copy. */
export function DetailLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={20} color="textMuted" />
      <Text selectable variant="secondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
