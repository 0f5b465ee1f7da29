import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radii } from '../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, progress, style }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  bar: { height: '100%', backgroundColor: colors.accent },
}));
