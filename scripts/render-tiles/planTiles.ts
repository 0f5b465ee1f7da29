import { getEnclosingBounds, isWithinBounds, type Bounds } from '../../src/domain/geography';
import { getFittingZoom, projectBounds, TILE_SIZE } from '../../src/domain/mercator';
import { InputError } from './InputError';
import { isBuilding, LAYERS } from './mapStyle';
import type { MapData, Shape } from './parseGeoJson';

/** About 60 MB of images: more does not belong in an app bundle. */
const MAX_TILE_COUNT = 12_000;
const SETTLEMENT_PADDING_DEGREES = 0.002;
const OVERVIEW_SIZE = { width: 2 * TILE_SIZE, height: 2 * TILE_SIZE };

export interface TilePlan {
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
}

/** Prefers buildings, because an export holds roads and woods that run far beyond its area. */
function getSettlementBounds(shapes: Shape[]): Bounds {
  const buildings = shapes.filter(isBuilding);
  const { south, west, north, east } = getEnclosingBounds(
    (buildings.length > 0 ? buildings : shapes).flatMap(shape => shape.paths.flat()),
  );
  return {
    south: south - SETTLEMENT_PADDING_DEGREES,
    west: west - SETTLEMENT_PADDING_DEGREES,
    north: north + SETTLEMENT_PADDING_DEGREES,
    east: east + SETTLEMENT_PADDING_DEGREES,
  };
}

function estimateTileCount(bounds: Bounds, maxZoom: number): number {
  const { min, max } = projectBounds(bounds);
  // Each level has a quarter of the next one's tiles, so all levels together have 4/3 of the last.
  return Math.ceil(((max.x - min.x) * (max.y - min.y) * 4 ** maxZoom * 4) / 3);
}

export function planTiles(data: MapData, maxZoom: number): TilePlan {
  const drawableShapes = data.shapes.filter(shape => LAYERS.some(layer => layer.matches(shape)));
  if (drawableShapes.length === 0) {
    throw new InputError('no feature has OpenStreetMap tags such as highway, building or landuse');
  }
  const bounds = data.bounds ?? getSettlementBounds(drawableShapes);
  if (
    !drawableShapes.some(shape => shape.paths.flat().some(point => isWithinBounds(point, bounds)))
  ) {
    throw new InputError('no feature lies within the bounds; their order is west,south,east,north');
  }
  const tileCount = estimateTileCount(bounds, maxZoom);
  if (tileCount > MAX_TILE_COUNT) {
    throw new InputError(
      `the area needs about ${tileCount} tiles and the limit is ${MAX_TILE_COUNT}; pass smaller --bounds or a lower --max-zoom`,
    );
  }
  const minZoom = Math.min(Math.floor(getFittingZoom(bounds, OVERVIEW_SIZE)), maxZoom);
  return { bounds, minZoom, maxZoom };
}
