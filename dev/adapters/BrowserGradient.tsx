import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { GradientProps } from '../../src/platform/PlatformComponents';

export function BrowserGradient({ colors, locations, style }: GradientProps): ReactElement {
  const stops = colors.map((color, index) => {
    const location = locations?.[index];
    return location === undefined ? color : `${color} ${location * 100}%`;
  });

  return (
    <View style={[{ pointerEvents: 'none', overflow: 'hidden' }, style]}>
      <div style={{ flex: 1, background: `linear-gradient(${stops.join()})` }} />
    </View>
  );
}
