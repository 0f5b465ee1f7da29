import {
  clampToBounds,
  getDistanceInMeters,
  getEnclosingBounds,
  isWithinBounds,
} from './geography';

const bounds = { south: 49, west: 10, north: 50, east: 11 };

it('measures a thousandth of a degree of latitude as 111 m', () => {
  const actual = getDistanceInMeters({ lat: 49.62, lng: 10.42 }, { lat: 49.621, lng: 10.42 });

  expect(actual).toBeCloseTo(111.2, 1);
});

it('shortens a degree of longitude with the latitude', () => {
  const actual = getDistanceInMeters({ lat: 60, lng: 10.42 }, { lat: 60, lng: 10.421 });

  expect(actual).toBeCloseTo(55.6, 1);
});

it.each([
  [{ lat: 49.5, lng: 10.5 }, true],
  [{ lat: 50, lng: 10 }, true],
  [{ lat: 50.1, lng: 10.5 }, false],
  [{ lat: 49.5, lng: 9.9 }, false],
])('decides that %j is within the bounds: %s', (position, expected) => {
  expect(isWithinBounds(position, bounds)).toBe(expected);
});

it('clamps a position to the nearest edge', () => {
  expect(clampToBounds({ lat: 52, lng: 10.5 }, bounds)).toEqual({ lat: 50, lng: 10.5 });
});

it('encloses all positions', () => {
  const actual = getEnclosingBounds([
    { lat: 50, lng: 10 },
    { lat: 49, lng: 11 },
  ]);

  expect(actual).toEqual(bounds);
});
