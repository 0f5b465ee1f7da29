import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useBottomInset } from '../hooks/useBottomInset';
import { createStyles, spacing } from '../theme';

/** Holds the main action of a screen within reach of the thumb. Its children stack. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const bottomInset = useBottomInset();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
