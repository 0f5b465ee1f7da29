import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import MapView, { LocalTile, Marker, Polygon, type LatLng, type Region } from 'react-native-maps';

import { MapFrame } from '../../components/Map/MapFrame';
import { PIN_SIZE, PinIcon } from '../../components/Map/PinIcon';
import { useMapCamera, type UpdateCamera } from '../../components/Map/useMapCamera';
import { useMarkers } from '../../components/Map/useMarkers';
import { useMovablePinAccessibility } from '../../components/Map/useMovablePinAccessibility';
import { tileManifest } from '../../config/tileManifest';
import {
  clampToBounds,
  getDistanceInMeters,
  type Bounds,
  type Coordinates,
} from '../../domain/geography';
import { offsetCoordinates, type Camera } from '../../domain/mapCamera';
import { TILE_SIZE, type Size } from '../../domain/mercator';
import { transitionDuration, useTheme } from '../../theme';
import type { MapProps, MovablePin } from '../MapProps';

/** With 256, MapKit loads the next higher level on Retina screens, and the last level has none. */
const RETINA_TILE_SIZE = 512;
const ZOOM_TOLERANCE = 0.05;
const CENTER_TOLERANCE_METERS = 2;
const PIN_TIP_OFFSET = { x: 0, y: -PIN_SIZE / 2 };
const SHADE_MARGIN_DEGREES = 1;
const SHADE_CORNERS = listCorners(tileManifest.bounds, SHADE_MARGIN_DEGREES);

function listCorners({ south, west, north, east }: Bounds, marginDegrees: number): LatLng[] {
  return [
    { latitude: south - marginDegrees, longitude: west - marginDegrees },
    { latitude: north + marginDegrees, longitude: west - marginDegrees },
    { latitude: north + marginDegrees, longitude: east + marginDegrees },
    { latitude: south - marginDegrees, longitude: east + marginDegrees },
  ];
}

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toPinPosition({ latitude, longitude }: LatLng): Coordinates {
  return clampToBounds({ lat: latitude, lng: longitude }, tileManifest.bounds);
}

function toRegion({ center, zoom }: Camera, { width, height }: Size): Region {
  const corner = offsetCoordinates(center, { x: width / 2, y: -height / 2 }, zoom);
  return {
    ...toLatLng(center),
    latitudeDelta: 2 * (corner.lat - center.lat),
    longitudeDelta: 2 * (corner.lng - center.lng),
  };
}

function toCamera({ latitude, longitude, longitudeDelta }: Region, { width }: Size): Camera {
  return {
    center: { lat: latitude, lng: longitude },
    zoom: Math.log2((360 * width) / (longitudeDelta * TILE_SIZE)),
  };
}

/** MapKit reports a region slightly different from the one it was given. */
function isSameCamera(first: Camera, second: Camera): boolean {
  return (
    Math.abs(first.zoom - second.zoom) < ZOOM_TOLERANCE &&
    getDistanceInMeters(first.center, second.center) < CENTER_TOLERANCE_METERS
  );
}

function DraggableMarker({ pin }: { pin: MovablePin }): ReactElement {
  const accessibilityProps = useMovablePinAccessibility(pin);
  return (
    <Marker
      draggable
      coordinate={toLatLng(pin.position)}
      centerOffset={PIN_TIP_OFFSET}
      onDragEnd={event => pin.onChange(toPinPosition(event.nativeEvent.coordinate))}
    >
      <View {...accessibilityProps}>
        <PinIcon color={pin.color} />
      </View>
    </Marker>
  );
}

interface MapKitViewportProps extends Pick<
  MapProps,
  'isInteractive' | 'pins' | 'onInseparablePinsPress' | 'movablePin'
> {
  camera: Camera;
  updateCamera: UpdateCamera;
  viewport: Size;
}

function MapKitViewport({
  isInteractive,
  pins,
  onInseparablePinsPress,
  movablePin,
  camera,
  updateCamera,
  viewport,
}: MapKitViewportProps): ReactElement {
  const { colors } = useTheme();
  const markers = useMarkers({ pins, onInseparablePinsPress }, camera.zoom, updateCamera);
  const mapRef = useRef<MapView>(null);
  const shownCamera = useRef(camera);

  // The `region` prop would not do: it has no effect when clamping yields its previous value.
  useEffect(() => {
    if (!isSameCamera(camera, shownCamera.current)) {
      mapRef.current?.animateToRegion(toRegion(camera, viewport), transitionDuration);
    }
  }, [camera, viewport]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(camera, viewport)}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      onRegionChangeComplete={region => {
        shownCamera.current = toCamera(region, viewport);
        updateCamera(() => toCamera(region, viewport));
      }}
      onPress={event => movablePin?.onChange(toPinPosition(event.nativeEvent.coordinate))}
    >
      <LocalTile
        pathTemplate={`${ReactNativeBlobUtil.fs.dirs.MainBundleDir}/tiles/{z}/{x}/{y}.png`}
        tileSize={RETINA_TILE_SIZE}
      />
      <Polygon coordinates={SHADE_CORNERS} fillColor={colors.mapShade} strokeWidth={0} />
      {markers.map(marker => (
        <Marker
          key={marker.id}
          coordinate={toLatLng(marker.position)}
          centerOffset={PIN_TIP_OFFSET}
          onPress={marker.onPress}
        >
          <View
            accessible
            role={marker.onPress ? 'button' : 'img'}
            aria-label={marker.label}
            onAccessibilityTap={marker.onPress}
          >
            <PinIcon color={marker.color} count={marker.count} />
          </View>
        </Marker>
      ))}
      {movablePin && <DraggableMarker pin={movablePin} />}
    </MapView>
  );
}

/** Draws the bundled tiles with MapKit. A gesture that leaves them ends with a move back. */
export function AppleMap(props: MapProps): ReactElement {
  const [camera, updateCamera] = useMapCamera(props);
  return (
    <MapFrame {...props} zoom={camera.zoom} updateCamera={updateCamera}>
      {viewport => (
        <MapKitViewport
          {...props}
          camera={camera}
          updateCamera={updateCamera}
          viewport={viewport}
        />
      )}
    </MapFrame>
  );
}
