import { fireEvent, screen } from '@testing-library/react-native';
import type { Ref } from 'react';
import type { Region } from 'react-native-maps';

import { renderWithContainer } from '../../../test/renderWithContainer';
import { tileManifest } from '../../config/tileManifest';
import { getBoundsCenter } from '../../domain/geography';
import { AppleMap } from './AppleMap';

const mockAnimateToRegion = jest.fn<void, [Region]>();

jest.mock('react-native-blob-util', () => ({ fs: { dirs: { MainBundleDir: '/bundle' } } }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual<typeof import('react')>('react');
  const { View } = jest.requireActual<typeof import('react-native')>('react-native');
  function MapView({ ref, ...props }: { ref: Ref<unknown> }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map-view" {...props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: View,
    Polygon: View,
    LocalTile: (props: object) => <View testID="tiles" {...props} />,
  };
});

const center = getBoundsCenter(tileManifest.bounds);

function renderMap() {
  const onChange = jest.fn();
  mockAnimateToRegion.mockClear();
  renderWithContainer(
    <AppleMap
      isInteractive
      accessibilityLabel="Map"
      center={center}
      zoom={16}
      movablePin={{ position: center, label: 'Pin', color: 'red', onChange }}
    />,
  );
  fireEvent(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 200 } },
  });
  const mapView = screen.getByTestId('map-view');
  return { onChange, mapView, region: mapView.props.initialRegion as Region };
}

it('reads the tiles from the app bundle by a path without a scheme', () => {
  renderMap();

  expect(screen.getByTestId('tiles')).toHaveProp('pathTemplate', '/bundle/tiles/{z}/{x}/{y}.png');
});

it('leaves the camera alone after a pan within the tiles', () => {
  const { mapView, region } = renderMap();

  fireEvent(mapView, 'regionChangeComplete', { ...region, latitude: region.latitude + 0.001 });

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

it('moves back after every pan beyond the tiles', () => {
  const { mapView, region } = renderMap();

  fireEvent(mapView, 'regionChangeComplete', { ...region, latitude: 80 });
  fireEvent(mapView, 'regionChangeComplete', { ...region, latitude: 81 });

  const actual = mockAnimateToRegion.mock.calls.map(([{ latitude }]) => latitude);
  expect(actual).toEqual([tileManifest.bounds.north, tileManifest.bounds.north]);
});

it('places the pin where the map is tapped', () => {
  const { mapView, onChange } = renderMap();
  const expected = { lat: center.lat + 0.001, lng: center.lng };

  fireEvent(mapView, 'press', {
    nativeEvent: { coordinate: { latitude: expected.lat, longitude: expected.lng } },
  });

  expect(onChange).toHaveBeenCalledWith(expected);
});
