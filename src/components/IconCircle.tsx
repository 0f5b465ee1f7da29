import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme, type ToneName } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: ToneName;
  size?: number;
}

export function IconCircle({ icon, tone = 'amber', size = 40 }: IconCircleProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
