import type { ReactElement } from 'react';
import LinearGradient from 'react-native-linear-gradient';

import type { GradientProps } from '../PlatformComponents';

export function NativeGradient(props: GradientProps): ReactElement {
  return <LinearGradient {...props} pointerEvents="none" />;
}
