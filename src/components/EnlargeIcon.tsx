import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '../theme';
import { Icon } from './Icon';

/** Marks a picture or a map that opens full screen. */
export function EnlargeIcon(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <Icon name="arrow-expand" size={20} color="onFloating" />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.floating,
  },
}));
