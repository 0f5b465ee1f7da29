import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, useTheme, type TextVariant } from '../theme';

interface SkeletonProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses the placeholders inside it, and stands for all of them as one "Loading". */
export function Skeleton({ children, style }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, pulse]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: DimensionValue;
  aspectRatio?: number;
  radius?: number;
}

export function SkeletonBlock({ radius = radii.image, ...size }: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[size, { borderRadius: radius, backgroundColor: colors.border }]} />;
}

interface SkeletonLineProps {
  variant?: TextVariant;
  width?: DimensionValue;
}

/** As high as one line of text in `variant`. */
export function SkeletonLine({
  variant = 'body',
  width = '100%',
}: SkeletonLineProps): ReactElement {
  const { fontSize, lineHeight } = useTheme().typography[variant];
  return (
    <View style={{ width, height: lineHeight, justifyContent: 'center' }}>
      <SkeletonBlock height={fontSize * 0.8} radius={radii.pill} />
    </View>
  );
}
