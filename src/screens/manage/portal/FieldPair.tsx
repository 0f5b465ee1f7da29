import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../../theme';

/** Two fields side by side, stacked when the screen is narrow or the text is large. */
export function FieldPair({
  children,
  minFieldWidth = 160,
}: {
  children: ReactNode;
  minFieldWidth?: number;
}): ReactElement {
  const { isLargeText } = useTheme();
  const flexBasis = isLargeText ? '100%' : minFieldWidth;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={[styles.cell, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1 },
});
