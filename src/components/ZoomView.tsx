import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const STEP_SCALE = 2.5;
const MAX_SCALE = 5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomViewProps {
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  /** A sideways drag while not zoomed: 1 asks for the next item, -1 for the previous one. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}

/** Fills its parent, zooms on a pinch or a double tap, and pans while zoomed. */
export function ZoomView({
  isZoomed,
  onZoomChange,
  onSwipe,
  children,
}: ZoomViewProps): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  // The offsets are in unscaled points, so the point at the centre stays there during a zoom.
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (!isZoomed) {
      scale.set(withTiming(1));
    } else if (scale.get() === 1) {
      scale.set(withTiming(STEP_SCALE));
    }
  }, [isZoomed, scale]);

  function clampOffset(offset: number, length: number): number {
    'worklet';
    const limit = (length / 2) * (1 - 1 / scale.get());
    return clamp(offset, -limit, limit);
  }

  const pinch = usePinchGesture({
    onUpdate: event => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)),
    onDeactivate: () => scheduleOnRN(onZoomChange, scale.get() > 1),
  });
  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: event => {
      offsetX.set(clampOffset(offsetX.get() + event.changeX / scale.get(), size.width));
      offsetY.set(clampOffset(offsetY.get() + event.changeY / scale.get(), size.height));
    },
    onDeactivate: event => {
      if (scale.get() === 1 && Math.abs(event.translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(event.translationX));
      }
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: event => {
      if (!isZoomed) {
        offsetX.set(size.width / 2 - event.x);
        offsetY.set(size.height / 2 - event.y);
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const transform = useAnimatedStyle(() => ({
    transform: [
      { scale: scale.get() },
      { translateX: clampOffset(offsetX.get(), size.width) },
      { translateY: clampOffset(offsetY.get(), size.height) },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={event => setSize(event.nativeEvent.layout)} style={styles.frame}>
        <Animated.View style={[styles.content, transform]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
