import type { Shape, Tags } from './parseGeoJson';

export const LAND_COLOR = '#F2EFE6';
export const LABEL_HALO_COLOR = '#FFFFFF';

/** Line widths are in points at this level, and shrink by `WIDTH_FACTOR` per level below it. */
const REFERENCE_ZOOM = 17;
const WIDTH_FACTOR = 0.58;

export interface Layer {
  matches: (shape: Shape) => boolean;
  color: string;
  minZoom?: number;
  /** Lines only. */
  width?: number;
  /** Added to both sides of the line, at every level. */
  casingWidth?: number;
  dash?: number[];
}

/** Maps a tag's key to its accepted values; `'*'` accepts any value but "no". */
type TagFilter = Record<string, string[] | '*'>;

function hasTag(tags: Tags, filter: TagFilter): boolean {
  return Object.entries(filter).some(([key, values]) => {
    const value = tags[key];
    return value !== undefined && (values === '*' ? value !== 'no' : values.includes(value));
  });
}

function matchShape(kind: Shape['kind'], filter: TagFilter): Layer['matches'] {
  return shape => shape.kind === kind && hasTag(shape.tags, filter);
}

function matchRoad(...classes: string[]): Layer['matches'] {
  return matchShape('line', { highway: classes.flatMap(name => [name, `${name}_link`]) });
}

export const isBuilding = matchShape('area', { building: '*' });
const isMainRoad = matchRoad('motorway', 'trunk', 'primary', 'secondary', 'tertiary');
const isStreet = matchRoad('residential', 'unclassified', 'living_street', 'pedestrian');
const isWood = matchShape('area', { landuse: ['forest'], natural: ['wood', 'scrub'] });
const isLake = matchShape('area', { natural: ['water'], waterway: ['riverbank'] });
const isRiver = matchShape('line', { waterway: ['river', 'canal'] });
const isStream = matchShape('line', { waterway: ['stream'] });
const isTrack = matchRoad('track');
const isPath = matchRoad('path', 'footway', 'cycleway', 'bridleway', 'steps');

const WATER_COLOR = '#A8D1EA';

const ROADS: Layer[] = [
  { matches: matchRoad('service'), color: '#FFFFFF', width: 6, minZoom: 15 },
  { matches: isStreet, color: '#FFFFFF', width: 14 },
  { matches: isMainRoad, color: '#FFFFFF', width: 18 },
];

/** In drawing order. */
export const LAYERS: Layer[] = [
  { matches: matchShape('area', { landuse: ['farmland'] }), color: '#F0EBD6' },
  {
    matches: matchShape('area', { landuse: ['meadow'], natural: ['grassland'] }),
    color: '#E3EDD2',
  },
  { matches: matchShape('area', { landuse: ['residential', 'farmyard'] }), color: '#F1EDE4' },
  { matches: isWood, color: '#C5E0B4' },
  {
    matches: matchShape('area', {
      landuse: ['grass', 'allotments', 'cemetery', 'orchard', 'vineyard', 'village_green'],
      leisure: ['park', 'pitch', 'playground', 'garden', 'track'],
    }),
    color: '#D3E8C3',
  },
  {
    matches: matchShape('area', {
      landuse: ['industrial', 'commercial', 'retail'],
      amenity: ['parking'],
    }),
    color: '#E6E2DC',
  },
  { matches: matchShape('area', { highway: ['pedestrian'] }), color: '#FAF8F3' },
  { matches: isLake, color: WATER_COLOR },
  { matches: isStream, color: WATER_COLOR, width: 5 },
  { matches: isRiver, color: WATER_COLOR, width: 13 },
  { matches: isBuilding, color: '#DBD1C1', minZoom: 14 },
  { matches: isTrack, color: '#CFC3AA', width: 3.5, minZoom: 14 },
  { matches: isPath, color: '#B3A68C', width: 2, dash: [4, 4], minZoom: 15 },
  { matches: matchShape('line', { railway: ['rail'] }), color: '#A3AAB5', width: 4 },
  ...ROADS.map(road => ({ ...road, color: '#D3CCBD', casingWidth: 0.9 })),
  ...ROADS,
];

export function getLineWidth({ width = 0, casingWidth = 0 }: Layer, zoom: number): number {
  return Math.max(1, width * WIDTH_FACTOR ** (REFERENCE_ZOOM - zoom)) + 2 * casingWidth;
}

export interface LabelStyle {
  matches: (shape: Shape) => boolean;
  color: string;
  fontSize: number;
  isBold?: boolean;
  minZoom?: number;
  maxZoom?: number;
}

const LANDMARK_TAGS: TagFilter = {
  amenity: [
    'townhall',
    'school',
    'kindergarten',
    'place_of_worship',
    'fire_station',
    'community_centre',
  ],
  leisure: ['park', 'pitch', 'playground'],
  landuse: ['allotments', 'cemetery', 'industrial'],
  tourism: ['viewpoint', 'museum'],
  historic: '*',
};

const STREET_LABEL = { color: '#475569', fontSize: 13 };
const WATER_LABEL = { color: '#23618A', fontSize: 13 };

/** In order of priority: a label is left out where an earlier one stands. */
export const LABEL_STYLES: LabelStyle[] = [
  {
    matches: matchShape('point', { place: ['city', 'town', 'village'] }),
    color: '#0F172A',
    fontSize: 15,
    isBold: true,
    maxZoom: 15,
  },
  {
    matches: matchShape('point', { place: ['hamlet', 'suburb'] }),
    color: '#334155',
    fontSize: 13,
    isBold: true,
    maxZoom: 15,
  },
  { ...STREET_LABEL, matches: isMainRoad, minZoom: 15 },
  { ...STREET_LABEL, matches: isStreet, minZoom: 16 },
  {
    matches: shape => shape.kind !== 'line' && hasTag(shape.tags, LANDMARK_TAGS),
    color: '#7A4A00',
    fontSize: 13,
    isBold: true,
    minZoom: 16,
  },
  { ...WATER_LABEL, matches: shape => isLake(shape) || isRiver(shape), minZoom: 15 },
  { ...WATER_LABEL, matches: isStream, minZoom: 16 },
  { ...STREET_LABEL, matches: shape => isTrack(shape) || isPath(shape), minZoom: 17 },
  { matches: isWood, color: '#2F6132', fontSize: 13, minZoom: 14 },
];

export function isVisibleAtZoom(
  { minZoom = 0, maxZoom = Infinity }: { minZoom?: number; maxZoom?: number },
  zoom: number,
): boolean {
  return zoom >= minZoom && zoom <= maxZoom;
}
