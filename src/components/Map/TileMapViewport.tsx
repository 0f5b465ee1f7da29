import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import { tileManifest } from '../../config/tileManifest';
import { clampToBounds } from '../../domain/geography';
import { clampZoom, offsetCoordinates, zoomCamera, type Camera } from '../../domain/mapCamera';
import type { Point, Size } from '../../domain/mercator';
import type { MapProps } from '../../platform/MapProps';
import { useTheme } from '../../theme';
import { TileLayer, type GetTileUri } from './TileLayer';
import { DraggablePin, FixedPin } from './TileMapPins';
import type { UpdateCamera } from './useMapCamera';
import { useMarkers } from './useMarkers';

/** Below a scroll view's touch slop, so that the map takes the drag before an enclosing form. */
const MIN_PAN_DISTANCE = 6;

interface TileMapViewportProps extends Pick<
  MapProps,
  'isInteractive' | 'pins' | 'onInseparablePinsPress' | 'movablePin'
> {
  camera: Camera;
  updateCamera: UpdateCamera;
  viewport: Size;
  getTileUri: GetTileUri;
}

export function TileMapViewport({
  isInteractive,
  pins,
  onInseparablePinsPress,
  movablePin,
  camera,
  updateCamera,
  viewport,
  getTileUri,
}: TileMapViewportProps): ReactElement {
  const { colors } = useTheme();
  const markers = useMarkers({ pins, onInseparablePinsPress }, camera.zoom, updateCamera);
  const toOffset = (x: number, y: number): Point => ({
    x: x - viewport.width / 2,
    y: y - viewport.height / 2,
  });

  const pan = usePanGesture({
    testID: 'map-pan',
    enabled: isInteractive,
    disableReanimated: true,
    averageTouches: true,
    minDistance: MIN_PAN_DISTANCE,
    onUpdate: ({ changeX, changeY }) =>
      updateCamera(({ center, zoom }) => ({
        center: offsetCoordinates(center, { x: -changeX, y: -changeY }, zoom),
        zoom,
      })),
  });
  const pinch = usePinchGesture({
    testID: 'map-pinch',
    enabled: isInteractive,
    disableReanimated: true,
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      updateCamera(current => {
        const zoom = clampZoom(current.zoom + Math.log2(scaleChange), tileManifest);
        return zoomCamera(current, zoom, toOffset(focalX, focalY));
      }),
  });
  const tap = useTapGesture({
    testID: 'map-tap',
    enabled: isInteractive && movablePin !== undefined,
    disableReanimated: true,
    onActivate: ({ x, y }) => {
      const position = offsetCoordinates(camera.center, toOffset(x, y), camera.zoom);
      movablePin?.onChange(clampToBounds(position, tileManifest.bounds));
    },
  });
  const gesture = useCompetingGestures(useSimultaneousGestures(pan, pinch), tap);

  // The coarser level shows through while the finer level's images are being decoded.
  const level = Math.round(camera.zoom);
  const levels = isInteractive && level > tileManifest.minZoom ? [level - 1, level] : [level];

  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill}>
        {levels.map(z => (
          <TileLayer
            key={z}
            level={z}
            camera={camera}
            viewport={viewport}
            getTileUri={getTileUri}
          />
        ))}
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.mapShade }]} />
        {markers.map(marker => (
          <FixedPin key={marker.id} pin={marker} camera={camera} />
        ))}
        {movablePin && <DraggablePin pin={movablePin} camera={camera} />}
      </View>
    </GestureDetector>
  );
}
