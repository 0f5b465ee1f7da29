import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';

/** Spaces the content above the rows of a `PortalList`. Without content, it is the top margin. */
export function ListHeader({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.header}>
      {/* Takes no space, so that `gap` also precedes the first child. */}
      <View />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
