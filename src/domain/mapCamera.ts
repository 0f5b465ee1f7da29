import { clampToBounds, type Bounds, type Coordinates } from './geography';
import {
  getWorldSize,
  listTiles,
  projectBounds,
  projectCoordinates,
  unprojectPoint,
  type Point,
  type Size,
  type TileCoordinates,
} from './mercator';

/** Describes the bundled tiles; `npm run render-tiles` writes it. */
export interface TileManifest {
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
  attribution: string;
  backgroundColor: string;
}

/** Each level has this many tiles beyond the bounds, so that a pin on the edge has surroundings. */
export const TILE_MARGIN = 1;

export interface Camera {
  center: Coordinates;
  zoom: number;
}

export function clampZoom(zoom: number, { minZoom, maxZoom }: TileManifest): number {
  return Math.min(Math.max(zoom, minZoom), maxZoom);
}

export function clampCamera({ center, zoom }: Camera, manifest: TileManifest): Camera {
  return { center: clampToBounds(center, manifest.bounds), zoom: clampZoom(zoom, manifest) };
}

/** Returns the offset of a Mercator `point` from the middle of the viewport, in points. */
export function getViewportOffset(point: Point, { center, zoom }: Camera): Point {
  const origin = projectCoordinates(center);
  const worldSize = getWorldSize(zoom);
  return { x: (point.x - origin.x) * worldSize, y: (point.y - origin.y) * worldSize };
}

/** Returns the position that lies `offset` points from `start` at level `zoom`. */
export function offsetCoordinates(start: Coordinates, offset: Point, zoom: number): Coordinates {
  const { x, y } = projectCoordinates(start);
  const worldSize = getWorldSize(zoom);
  return unprojectPoint({ x: x + offset.x / worldSize, y: y + offset.y / worldSize });
}

/** Zooms so that the position at `focus`, an offset from the viewport's middle, stays in place. */
export function zoomCamera(camera: Camera, zoom: number, focus: Point): Camera {
  const focusedPosition = offsetCoordinates(camera.center, focus, camera.zoom);
  return { center: offsetCoordinates(focusedPosition, { x: -focus.x, y: -focus.y }, zoom), zoom };
}

/** Lists the bundled tiles of level `z` that the viewport shows. */
export function listVisibleTiles(
  { center, zoom }: Camera,
  viewport: Size,
  z: number,
  manifest: TileManifest,
): TileCoordinates[] {
  const middle = projectCoordinates(center);
  const halfWidth = viewport.width / 2 / getWorldSize(zoom);
  const halfHeight = viewport.height / 2 / getWorldSize(zoom);
  const { min, max } = projectBounds(manifest.bounds);
  const margin = TILE_MARGIN / 2 ** z;
  const extent = {
    min: {
      x: Math.max(middle.x - halfWidth, min.x - margin),
      y: Math.max(middle.y - halfHeight, min.y - margin),
    },
    max: {
      x: Math.min(middle.x + halfWidth, max.x + margin),
      y: Math.min(middle.y + halfHeight, max.y + margin),
    },
  };
  return listTiles(extent, z, 0);
}
