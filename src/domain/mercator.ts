import type { Bounds, Coordinates } from './geography';

/** A position in Web Mercator space, where the world spans 0 to 1 and `y` grows southwards. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The tile's image is `assets/tiles/{z}/{x}/{y}.png`. */
export interface TileCoordinates {
  z: number;
  x: number;
  y: number;
}

/** The edge of a tile in points. The image has more pixels. */
export const TILE_SIZE = 256;

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function projectCoordinates({ lat, lng }: Coordinates): Point {
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
  };
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lng: (x - 0.5) * 360,
  };
}

export interface Extent {
  min: Point;
  max: Point;
}

export function projectBounds({ south, west, north, east }: Bounds): Extent {
  return {
    min: projectCoordinates({ lat: north, lng: west }),
    max: projectCoordinates({ lat: south, lng: east }),
  };
}

/** Returns the highest fractional zoom level at which `bounds` fit into `size`. */
export function getFittingZoom(bounds: Bounds, size: Size): number {
  const { min, max } = projectBounds(bounds);
  const worldSize = Math.min(size.width / (max.x - min.x), size.height / (max.y - min.y));
  return Math.log2(worldSize / TILE_SIZE);
}

/** Lists the tiles of level `z` that touch `extent`, and `margin` more tiles on each side. */
export function listTiles({ min, max }: Extent, z: number, margin: number): TileCoordinates[] {
  const toIndex = (value: number): number => Math.floor(value * 2 ** z);
  const tiles: TileCoordinates[] = [];
  for (let x = toIndex(min.x) - margin; x <= toIndex(max.x) + margin; x++) {
    for (let y = toIndex(min.y) - margin; y <= toIndex(max.y) + margin; y++) {
      tiles.push({ z, x, y });
    }
  }
  return tiles;
}
