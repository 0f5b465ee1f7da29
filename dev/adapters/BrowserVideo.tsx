import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { VideoProps } from '../../src/platform/PlatformComponents';

export function BrowserVideo({
  uri,
  posterUri,
  accessibilityLabel,
  style,
  onError,
}: VideoProps): ReactElement {
  return (
    <View style={style}>
      <video
        src={uri}
        poster={posterUri}
        aria-label={accessibilityLabel}
        onError={onError}
        style={{ position: 'absolute', width: '100%', height: '100%' }}
        autoPlay
        controls
        playsInline
      />
    </View>
  );
}
