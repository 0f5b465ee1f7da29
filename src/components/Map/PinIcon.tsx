import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { sizes, useTheme } from '../../theme';
import { Text } from '../Text';

export const PIN_SIZE = sizes.touchTarget;

const PIN_PATH = 'M24 47C20 41 10 31 10 21a14 14 0 0 1 28 0c0 10-10 20-14 26Z';
const CLUSTER_PATH = 'M24 47C19 41 6 32 6 20a18 18 0 0 1 36 0c0 12-13 21-18 27Z';
const MAX_COUNT = 99;

interface PinIconProps {
  color: string;
  /** Shown in place of the dot. */
  count?: number;
}

/** The tip is at the middle of the bottom edge. */
export function PinIcon({ color, count }: PinIconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      <Svg width={PIN_SIZE} height={PIN_SIZE} viewBox="0 0 48 48">
        <Path
          d={count === undefined ? PIN_PATH : CLUSTER_PATH}
          fill={color}
          stroke={colors.floating}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {count === undefined && <Circle cx={24} cy={21} r={5} fill={colors.floating} />}
      </Svg>
      {count !== undefined && (
        <Text variant="label" color="floating" align="center" style={styles.count}>
          {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The count must not outgrow the pin at large text sizes.
  count: { position: 'absolute', top: 10, left: 0, right: 0, fontSize: 15, lineHeight: 20 },
});
