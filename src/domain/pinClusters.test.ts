import { offsetCoordinates } from './mapCamera';
import { clusterPins, findSplittingZoom } from './pinClusters';

const MARKER_SIZE = 48;
const ZOOM = 14;
const MAX_ZOOM = 17;

/** `x` and `y` are in points at `ZOOM`. */
function buildPin(x: number, y: number) {
  return { position: offsetCoordinates({ lat: 49.62, lng: 10.42 }, { x, y }, ZOOM) };
}

it('groups pins whose markers overlap at a corner', () => {
  const pins = [buildPin(0, 0), buildPin(47, 47)];

  expect(clusterPins(pins, ZOOM, MARKER_SIZE)).toEqual([pins]);
});

it('keeps pins apart that are one marker away on either axis', () => {
  const pins = [buildPin(0, 0), buildPin(49, 0), buildPin(0, 49)];

  expect(clusterPins(pins, ZOOM, MARKER_SIZE)).toHaveLength(3);
});

it('does not merge a chain of neighbouring pins into one cluster', () => {
  const [first, second, third] = [buildPin(0, 0), buildPin(30, 0), buildPin(60, 0)];

  const actual = clusterPins([first, second, third], ZOOM, MARKER_SIZE);

  expect(actual).toEqual([[first, second], [third]]);
});

it('finds the first level that splits a cluster', () => {
  const actual = findSplittingZoom([buildPin(0, 0), buildPin(13, 0)], ZOOM, MAX_ZOOM, MARKER_SIZE);

  expect(actual).toBe(16);
});

it('finds no level for pins that overlap at the highest one', () => {
  const actual = findSplittingZoom([buildPin(0, 0), buildPin(5, 0)], ZOOM, MAX_ZOOM, MARKER_SIZE);

  expect(actual).toBeUndefined();
});
