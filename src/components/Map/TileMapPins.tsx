import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { tileManifest } from '../../config/tileManifest';
import { clampToBounds, type Coordinates } from '../../domain/geography';
import { getViewportOffset, offsetCoordinates, type Camera } from '../../domain/mapCamera';
import { projectCoordinates } from '../../domain/mercator';
import type { MovablePin } from '../../platform/MapProps';
import { PIN_SIZE, PinIcon } from './PinIcon';
import type { MapMarker } from './useMarkers';
import { useMovablePinAccessibility } from './useMovablePinAccessibility';

interface PinProps<Pin> {
  pin: Pin;
  camera: Camera;
}

function getPinStyle(position: Coordinates, camera: Camera): StyleProp<ViewStyle> {
  const { x, y } = getViewportOffset(projectCoordinates(position), camera);
  return [styles.pin, { transform: [{ translateX: x }, { translateY: y }] }];
}

export function FixedPin({ pin, camera }: PinProps<MapMarker>): ReactElement {
  return (
    <Pressable
      role={pin.onPress ? 'button' : 'img'}
      aria-label={pin.label}
      tabIndex={pin.onPress ? 0 : -1}
      onPress={pin.onPress}
      style={({ pressed }) => [getPinStyle(pin.position, camera), pressed && styles.pressed]}
    >
      <PinIcon color={pin.color} count={pin.count} />
    </Pressable>
  );
}

export function DraggablePin({ pin, camera }: PinProps<MovablePin>): ReactElement {
  const [draggedPosition, setDraggedPosition] = useState<Coordinates>();
  const accessibilityProps = useMovablePinAccessibility(pin);
  const getDraggedPosition = (x: number, y: number): Coordinates =>
    clampToBounds(offsetCoordinates(pin.position, { x, y }, camera.zoom), tileManifest.bounds);

  const drag = usePanGesture({
    testID: 'map-pin-drag',
    disableReanimated: true,
    minDistance: 0,
    onUpdate: event =>
      setDraggedPosition(getDraggedPosition(event.translationX, event.translationY)),
    onDeactivate: event => {
      if (!event.canceled) pin.onChange(getDraggedPosition(event.translationX, event.translationY));
      setDraggedPosition(undefined);
    },
  });

  return (
    <GestureDetector gesture={drag}>
      <View {...accessibilityProps} style={getPinStyle(draggedPosition ?? pin.position, camera)}>
        <PinIcon color={pin.color} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    marginLeft: -PIN_SIZE / 2,
    marginTop: -PIN_SIZE,
  },
  pressed: { opacity: 0.7 },
});
