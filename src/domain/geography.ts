export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

const EARTH_RADIUS_METERS = 6_371_000;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceInMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

export function isWithinBounds({ lat, lng }: Coordinates, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}

export function clampToBounds({ lat, lng }: Coordinates, bounds: Bounds): Coordinates {
  return {
    lat: Math.min(Math.max(lat, bounds.south), bounds.north),
    lng: Math.min(Math.max(lng, bounds.west), bounds.east),
  };
}

/** Returns the smallest bounds that hold all `positions`, which must not be empty. */
export function getEnclosingBounds(positions: readonly Coordinates[]): Bounds {
  return positions.reduce<Bounds>(
    (bounds, { lat, lng }) => ({
      south: Math.min(bounds.south, lat),
      west: Math.min(bounds.west, lng),
      north: Math.max(bounds.north, lat),
      east: Math.max(bounds.east, lng),
    }),
    { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity },
  );
}

export function getBoundsCenter(bounds: Bounds): Coordinates {
  return { lat: (bounds.south + bounds.north) / 2, lng: (bounds.west + bounds.east) / 2 };
}
