import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { transitionDuration } from '../theme';

/** The style of an `Animated.View` that rises by `distance` points when it mounts. */
export function useSlideInStyle(distance: number): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  const offset = useSharedValue(useReducedMotion() ? 0 : distance);

  useEffect(() => {
    offset.set(withTiming(0, { duration: transitionDuration, easing: Easing.out(Easing.cubic) }));
  }, [offset]);

  return useAnimatedStyle<ViewStyle>(() => ({ transform: [{ translateY: offset.get() }] }));
}
