import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { sizes, useTheme } from '../../theme';

export const PIN_SIZE = sizes.touchTarget;

/** The tip is at the middle of the bottom edge. */
export function PinIcon({ color }: { color: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={PIN_SIZE} height={PIN_SIZE} viewBox="0 0 48 48">
      <Path
        d="M24 47C20 41 10 31 10 21a14 14 0 0 1 28 0c0 10-10 20-14 26Z"
        fill={color}
        stroke={colors.floating}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={24} cy={21} r={5} fill={colors.floating} />
    </Svg>
  );
}
