import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Icon } from './Icon';

interface EdgeFadeProps {
  edge: 'left' | 'right';
  color: string;
}

/** Fades one side of its parent into `color`, with an arrow, to show that the content continues there. */
export function EdgeFade({ edge, color }: EdgeFadeProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.fade, styles[edge]]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={edge === 'left' ? 1 : 0}
            x2={edge === 'left' ? 0 : 1}
            y1={0}
            y2={0}
          >
            <Stop offset="0" stopColor={color} stopOpacity={0} />
            <Stop offset="0.6" stopColor={color} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={[styles.arrow, styles[edge]]}>
        <Icon name={`chevron-${edge}`} size={20} color="textSecondary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, bottom: 0, width: 40, pointerEvents: 'none' },
  arrow: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  left: { left: 0 },
  right: { right: 0 },
});
