import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme';

/** Keeps the status bar readable once a `BannerHeader` has scrolled and text runs under it. */
export function StatusBarCover(): ReactElement {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return <View style={[styles.cover, { height: insets.top }]} />;
}

const useStyles = createStyles(({ colors }) => ({
  cover: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.background },
}));
