import { z } from 'zod';

import type { Bounds, Coordinates } from '../../src/domain/geography';
import { InputError } from './InputError';

export type Tags = Partial<Record<string, string>>;

/** One part of a GeoJSON feature. An area's first path is its outline, and the others are holes. */
export interface Shape {
  kind: 'point' | 'line' | 'area';
  paths: Coordinates[][];
  tags: Tags;
}

export interface MapData {
  shapes: Shape[];
  bounds?: Bounds;
}

const MAX_MERCATOR_LATITUDE = 85;
const RANGE_MESSAGE = 'expected WGS 84 degrees in the order longitude, latitude';

const longitude = z.number().min(-180, RANGE_MESSAGE).max(180, RANGE_MESSAGE);
const latitude = z
  .number()
  .min(-MAX_MERCATOR_LATITUDE, RANGE_MESSAGE)
  .max(MAX_MERCATOR_LATITUDE, RANGE_MESSAGE);
const position = z
  .tuple([longitude, latitude], z.number())
  .transform(([lng, lat]) => ({ lat, lng }));
const path = z.array(position).min(2);
const rings = z.array(path).min(1);

export const boundsSchema = z
  .tuple([longitude, latitude, longitude, latitude])
  .transform(([west, south, east, north]): Bounds => ({ south, west, north, east }))
  .refine(
    ({ south, west, north, east }) => west < east && south < north,
    'expected west < east and south < north',
  );

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: position }),
  z.object({ type: z.literal('MultiPoint'), coordinates: z.array(position) }),
  z.object({ type: z.literal('LineString'), coordinates: path }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(path) }),
  z.object({ type: z.literal('Polygon'), coordinates: rings }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(rings) }),
  z.object({ type: z.literal('GeometryCollection') }),
]);

const propertiesSchema = z.record(z.string(), z.unknown());

const collectionSchema = z.object({
  type: z.literal('FeatureCollection'),
  bbox: boundsSchema.optional(),
  features: z.array(
    z.object({ geometry: geometrySchema.nullable(), properties: propertiesSchema.nullish() }),
  ),
});

/** Exporters put the tags either directly into `properties` or into `properties.tags`. */
function extractTags(properties: Record<string, unknown>): Tags {
  const source = propertiesSchema.safeParse(properties.tags).data ?? properties;
  return Object.fromEntries(
    Object.entries(source).filter(
      (entry): entry is [string, string] => typeof entry[1] === 'string',
    ),
  );
}

function splitGeometry(geometry: z.infer<typeof geometrySchema>): Omit<Shape, 'tags'>[] {
  switch (geometry.type) {
    case 'Point':
      return [{ kind: 'point', paths: [[geometry.coordinates]] }];
    case 'MultiPoint':
      return geometry.coordinates.map(point => ({ kind: 'point', paths: [[point]] }));
    case 'LineString':
      return [{ kind: 'line', paths: [geometry.coordinates] }];
    case 'MultiLineString':
      return geometry.coordinates.map(line => ({ kind: 'line', paths: [line] }));
    case 'Polygon':
      return [{ kind: 'area', paths: geometry.coordinates }];
    case 'MultiPolygon':
      return geometry.coordinates.map(paths => ({ kind: 'area', paths }));
    case 'GeometryCollection':
      // Exporters use it for route relations, whose members are also features of their own.
      return [];
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch {
    throw new InputError('the input is not JSON; convert .osm and .pbf files with `osmium export`');
  }
}

export function parseGeoJson(text: string): MapData {
  const result = collectionSchema.safeParse(parseJson(text));
  if (!result.success) {
    const detail = z.prettifyError({ issues: result.error.issues.slice(0, 1) });
    throw new InputError(`the input is not a valid GeoJSON FeatureCollection:\n${detail}`);
  }
  const shapes = result.data.features.flatMap(({ geometry, properties }) => {
    const tags = extractTags(properties ?? {});
    return geometry ? splitGeometry(geometry).map(part => ({ ...part, tags })) : [];
  });
  return { shapes, bounds: result.data.bbox };
}
