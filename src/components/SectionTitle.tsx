import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radii, spacing } from '../theme';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  /** A `TextButton` or a caption at the end of the line. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionTitle({ title, trailing, style }: SectionTitleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <View style={styles.title}>
        <View style={styles.stripe} />
        <Text role="heading" variant="heading">
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors, typography }) => ({
  row: {
    minHeight: 32,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 10 },
  stripe: {
    width: 4,
    height: typography.heading.fontSize + 1,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
