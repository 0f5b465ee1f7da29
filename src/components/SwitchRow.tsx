import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles, radii, transitionDuration } from '../theme';
import { RowContent, type RowProps } from './RowContent';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends RowProps {
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: transitionDuration }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <RowContent {...row}>
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      </RowContent>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: 30 + THUMB_TRAVEL,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.floating },
}));
