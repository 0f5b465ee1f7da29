import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';

interface ScreenProps {
  /** Typically a header, then `ScreenContent` or a list, then a `BottomBar`. */
  children: ReactNode;
  background?: 'background' | 'surface';
  testID?: string;
}

export function Screen({ children, background = 'background', testID }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View testID={testID} style={[styles.screen, { backgroundColor: colors[background] }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
