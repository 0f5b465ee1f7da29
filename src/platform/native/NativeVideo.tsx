import type { ReactElement } from 'react';
import Video from 'react-native-video';

import type { VideoProps } from '../PlatformComponents';

export function NativeVideo({ uri, posterUri, ...props }: VideoProps): ReactElement {
  return (
    <Video
      {...props}
      source={{ uri }}
      poster={posterUri ? { source: { uri: posterUri }, resizeMode: 'contain' } : undefined}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      controls
    />
  );
}
