import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface EdgeFadeProps {
  edge: 'left' | 'right';
  color: string;
}

/** Fades one side of its parent into `color`, to show that the content continues there. */
export function EdgeFade({ edge, color }: EdgeFadeProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.fade, styles[edge]]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={color} stopOpacity={edge === 'left' ? 1 : 0} />
            <Stop offset="1" stopColor={color} stopOpacity={edge === 'left' ? 0 : 1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, bottom: 0, width: 16, pointerEvents: 'none' },
  left: { left: 0 },
  right: { right: 0 },
});
