import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import { createStyles, radii, sizes, spacing, type ToneName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` is for one choice of a `ChipRow`; a chip on its own is a toggle. */
  role?: 'checkbox' | 'radio';
  icon?: IconName;
  /** The colour of the icon while the chip is not selected. */
  tone?: ToneName;
  isNew?: boolean;
  onLayout?: ViewProps['onLayout'];
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  icon,
  tone,
  isNew = false,
  onLayout,
}: ChipProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={isNew ? t('common.labelWithNew', { label }) : label}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={isSelected ? 'onAccent' : tone} />}
        <Text variant="label" color={isSelected ? 'onAccent' : 'text'}>
          {label}
        </Text>
      </View>
      {isNew && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 42,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  dot: {
    position: 'absolute',
    top: 2,
    right: 0,
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: tones.red.text,
  },
}));
