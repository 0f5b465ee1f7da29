import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, spacing, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  color?: ColorName;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** A lesser action without a fill, such as "Saved" beside a section title. */
export function TextButton({
  label,
  onPress,
  icon,
  color = 'link',
  style,
  ...props
}: TextButtonProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={[styles.button, style]} {...props}>
      {icon && <Icon name={icon} size={20} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
