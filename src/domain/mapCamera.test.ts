import {
  clampCamera,
  getViewportOffset,
  listVisibleTiles,
  offsetCoordinates,
  TILE_MARGIN,
  zoomCamera,
  type TileManifest,
} from './mapCamera';
import { listTiles, projectBounds, projectCoordinates } from './mercator';

const manifest: TileManifest = {
  bounds: { south: 52.5, west: 13.3, north: 52.55, east: 13.45 },
  minZoom: 12,
  maxZoom: 17,
  attribution: '',
  backgroundColor: '#FFFFFF',
};
const camera = { center: { lat: 52.5163, lng: 13.3777 }, zoom: 16 };

it('numbers tiles as OpenStreetMap does', () => {
  const actual = listVisibleTiles(camera, { width: 1, height: 1 }, 16, manifest);

  expect(actual).toEqual([{ z: 16, x: 35203, y: 21493 }]);
});

it('lists only bundled tiles for a viewport larger than the map', () => {
  const expected = listTiles(projectBounds(manifest.bounds), 12, TILE_MARGIN);

  const actual = listVisibleTiles(
    { ...camera, zoom: 12 },
    { width: 9000, height: 9000 },
    12,
    manifest,
  );

  expect(actual).toEqual(expected);
});

it('clamps the camera to the bundled area and levels', () => {
  const actual = clampCamera({ center: { lat: 0, lng: 13.4 }, zoom: 20 }, manifest);

  expect(actual).toEqual({ center: { lat: 52.5, lng: 13.4 }, zoom: 17 });
});

it('keeps the position under the fingers in place while zooming', () => {
  const focus = { x: 80, y: -50 };
  const focusedPosition = offsetCoordinates(camera.center, focus, camera.zoom);

  const actual = getViewportOffset(
    projectCoordinates(focusedPosition),
    zoomCamera(camera, 17, focus),
  );

  expect(actual).toEqual({ x: expect.closeTo(focus.x), y: expect.closeTo(focus.y) });
});
