import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';

import { renderWithContainer } from '../../../test/renderWithContainer';
import { tileManifest } from '../../config/tileManifest';
import { getBoundsCenter } from '../../domain/geography';
import { offsetCoordinates } from '../../domain/mapCamera';
import type { MapPin, MapProps } from '../../platform/MapProps';
import { TileMap } from './TileMap';

const center = getBoundsCenter(tileManifest.bounds);
const zoom = tileManifest.maxZoom;

function renderMap(props: Partial<MapProps> = {}) {
  const onChange = jest.fn();
  renderWithContainer(
    <GestureHandlerRootView>
      <TileMap
        isInteractive
        accessibilityLabel="Map"
        center={center}
        zoom={zoom}
        movablePin={{ position: center, label: 'Pin', color: 'red', onChange }}
        getTileUri={({ z }) => `level-${z}`}
        {...props}
      />
    </GestureHandlerRootView>,
  );
  fireEvent(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 200 } },
  });
  return { onChange };
}

it('places the pin where the map is tapped', () => {
  const { onChange } = renderMap();

  act(() =>
    fireGestureHandler(getByGestureTestId('map-tap'), [{ state: State.ACTIVE, x: 250, y: 70 }]),
  );

  expect(onChange).toHaveBeenCalledWith(offsetCoordinates(center, { x: 50, y: -30 }, zoom));
});

it('keeps a dragged pin on the bundled tiles', () => {
  const { onChange } = renderMap();

  act(() => fireGestureHandler(getByGestureTestId('map-pin-drag'), [{ translationX: 1e6 }]));

  expect(onChange.mock.lastCall).toMatchObject([{ lng: tileManifest.bounds.east }]);
});

it("moves the pin by a screen reader's action", () => {
  const { onChange } = renderMap();

  fireEvent(screen.getByRole('img', { name: 'Pin' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'north' },
  });

  expect(onChange).toHaveBeenCalledWith(offsetCoordinates(center, { x: 0, y: -24 }, zoom));
});

it('shows the next coarser level after "Zoom out"', () => {
  renderMap();

  fireEvent.press(screen.getByRole('button', { name: 'Zoom out' }));

  expect(screen.UNSAFE_getAllByType(Image).at(-1)?.props.source).toEqual({
    uri: `level-${zoom - 1}`,
  });
});

it('does not zoom in beyond the bundled levels', () => {
  renderMap({ zoom: 25 });

  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeDisabled();
});

function buildPins(distanceAtMaxZoom: number): MapPin[] {
  return ['first', 'second'].map((id, index) => ({
    id,
    label: id,
    color: 'red',
    position: offsetCoordinates(center, { x: index * distanceAtMaxZoom, y: 0 }, zoom),
    onPress: jest.fn(),
  }));
}

it('zooms in until the pins of a pressed cluster are separate', () => {
  renderMap({ zoom: tileManifest.minZoom, pins: buildPins(60) });

  fireEvent.press(screen.getByRole('button', { name: '2 pins close together' }));

  expect(screen.getAllByRole('button', { name: /first|second/ })).toHaveLength(2);
});

it('reports the pins of a pressed cluster that no level separates', () => {
  const onInseparablePinsPress = jest.fn();
  renderMap({ pins: buildPins(10), onInseparablePinsPress });

  fireEvent.press(screen.getByRole('button', { name: '2 pins close together' }));

  expect(onInseparablePinsPress).toHaveBeenCalledWith(['first', 'second']);
});

it('is one picture without controls when it is not interactive', () => {
  renderMap({ isInteractive: false });

  expect(screen.getByRole('img', { name: 'Map' })).toBeOnTheScreen();
  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});
