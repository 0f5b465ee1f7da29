import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, toneNames, useTheme, type ToneName } from '../theme';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
}

/** The initials of `name`, in a tone that is always the same for that name. */
export function Avatar({ name, size = 40 }: AvatarProps): ReactElement {
  const { tones } = useTheme();
  const tone = getTone(name);

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: tones[tone].fill }]}
    >
      <Text variant="title" color={tone} style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(word => [...word][0]?.toUpperCase()).join('');
}

function getTone(name: string): ToneName {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return toneNames[checksum % toneNames.length] ?? 'slate';
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
