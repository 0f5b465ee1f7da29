import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '../theme';
import { Icon } from './Icon';

interface PictureProps {
  uri: string | undefined;
  /** Shown if `uri` fails: a thumbnail that is stored on the phone, for example. */
  fallbackUri?: string;
  /** Width divided by height. Omit it if `style` sets both. */
  aspectRatio?: number;
  /** For screen readers. Without it, the picture is decoration. */
  description?: string;
  resizeMode?: 'cover' | 'contain';
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** Takes its final size before the image loads, and shows an icon if no image does. */
export function Picture({
  uri,
  fallbackUri,
  aspectRatio,
  description,
  resizeMode = 'cover',
  radius = 0,
  style,
}: PictureProps): ReactElement {
  const styles = useStyles();
  // Keyed by URI because a list recycles this component for other pictures.
  const [failedUris, setFailedUris] = useState<string[]>([]);
  const shownUri = [uri, fallbackUri].find(
    candidate => candidate && !failedUris.includes(candidate),
  );

  return (
    <View
      {...(description ? { accessible: true, role: 'img', 'aria-label': description } : {})}
      style={[styles.frame, { aspectRatio, borderRadius: radius }, style]}
    >
      {shownUri ? (
        <Image
          key={shownUri}
          accessibilityIgnoresInvertColors
          source={{ uri: shownUri }}
          resizeMode={resizeMode}
          onError={() => setFailedUris(uris => [...uris, shownUri])}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-off-outline" size={28} color="textMuted" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
}));
