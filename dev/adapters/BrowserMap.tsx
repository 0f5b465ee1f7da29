import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MapProps } from '../../src/platform/MapProps';

export function BrowserMap({ accessibilityLabel, style }: MapProps): ReactElement {
  return <View role="img" aria-label={accessibilityLabel} style={style} />;
}
