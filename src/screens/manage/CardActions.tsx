import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, spacing } from '../../theme';

/** The `TextButton`s in the footer of a card. */
export function CardActions({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.actions}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: 14,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
