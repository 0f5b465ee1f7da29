import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useTheme, type ToneName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: ToneName | 'accent';
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, icon, tone = 'slate', style }: BadgeProps): ReactElement {
  const { colors, tones, typography } = useTheme();
  const backgroundColor = tone === 'accent' ? colors.accent : tones[tone].fill;
  const color = tone === 'accent' ? 'onAccent' : tone;

  return (
    // The outer row keeps the badge as wide as its text without overriding the parent's alignment.
    <View style={[styles.row, style]}>
      <View style={[styles.badge, { backgroundColor }]}>
        {icon && <Icon name={icon} size={typography.captionBold.fontSize + 2} color={color} />}
        <Text variant="captionBold" color={color}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
});
