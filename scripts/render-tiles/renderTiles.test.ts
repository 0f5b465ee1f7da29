/** @jest-environment node */
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';

import { listTiles, projectBounds } from '../../src/domain/mercator';
import { createTileRenderer } from './createTileRenderer';
import { layOutLabels } from './layOutLabels';
import { parseGeoJson } from './parseGeoJson';
import { parseOptions } from './parseOptions';
import { planTiles } from './planTiles';
import { projectShapes } from './projectShapes';
import { writeTiles } from './writeTiles';

function buildFeature(type: string, coordinates: unknown, properties: object): object {
  return { type: 'Feature', geometry: { type, coordinates }, properties };
}

function buildStreet(name: string, lat = 49.62, east = 10.422): object {
  return buildFeature(
    'LineString',
    [
      [10.42, lat],
      [east, lat],
    ],
    { highway: 'residential', name },
  );
}

function buildGeoJson(...features: object[]): string {
  return JSON.stringify({ type: 'FeatureCollection', features });
}

function getLabelTexts(...features: object[]): string[] {
  const shapes = projectShapes(parseGeoJson(buildGeoJson(...features)).shapes, 17);
  return layOutLabels(shapes, 17, () => 150).map(label => label.text);
}

describe('input', () => {
  it('reads tags that are nested in properties.tags', () => {
    const feature = buildFeature('Point', [10.42, 49.62, 310], {
      id: 1,
      tags: { place: 'village' },
    });

    expect(parseGeoJson(buildGeoJson(feature)).shapes[0]?.tags).toEqual({ place: 'village' });
  });

  it.each([
    ['OpenStreetMap XML', '<osm/>', /not JSON/],
    ['other JSON', '{"elements":[]}', /not a valid GeoJSON/],
    ['projected coordinates', buildGeoJson(buildFeature('Point', [602000, 5497000], {})), /WGS 84/],
    [
      'features without map tags',
      buildGeoJson(buildFeature('Point', [10, 49], {})),
      /no feature has/,
    ],
    [
      'a whole region',
      buildGeoJson(buildStreet('A', 48), buildStreet('B', 50, 12)),
      /the limit is/,
    ],
  ])('refuses %s', (_name, text, expected) => {
    expect(() => planTiles(parseGeoJson(text), 17)).toThrow(expected);
  });

  it('refuses bounds with latitude and longitude swapped', () => {
    const { bounds } = parseOptions(['map.geojson', '--bounds=49.61,10.41,49.63,10.43']);
    const { shapes } = parseGeoJson(buildGeoJson(buildStreet('School Lane')));

    expect(() => planTiles({ shapes, bounds }, 17)).toThrow(/no feature lies within/);
  });
});

describe('labels', () => {
  it('leaves out a name that is longer than its street', () => {
    expect(getLabelTexts(buildStreet('Short Lane', 49.62, 10.4202))).toEqual([]);
  });

  it('leaves out a name that would overlap another', () => {
    const actual = getLabelTexts(buildStreet('School Lane'), buildStreet('Back Lane', 49.62002));

    expect(actual).toEqual(['School Lane']);
  });
});

describe('output', () => {
  it('draws a lake in the colour of water', async () => {
    const ring = [
      [10.4, 49.6],
      [10.5, 49.6],
      [10.5, 49.7],
      [10.4, 49.7],
      [10.4, 49.6],
    ];
    const { shapes } = parseGeoJson(
      buildGeoJson(buildFeature('Polygon', [ring], { natural: 'water' })),
    );
    const bounds = { south: 49.65, west: 10.45, north: 49.65, east: 10.45 };
    const [tile] = listTiles(projectBounds(bounds), 17, 0);

    const pixels = await sharp(await createTileRenderer(shapes, 17)(tile!))
      .raw()
      .toBuffer();

    expect(pixels.subarray(0, 3).toString('hex')).toBe('a8d1ea');
  });

  it('does not replace a directory that holds other files', async () => {
    const directory = await mkdtemp(path.join(tmpdir(), 'tiles-'));
    await writeFile(path.join(directory, 'notes.txt'), '');
    const data = parseGeoJson(buildGeoJson(buildStreet('School Lane')));
    const manifest = { ...planTiles(data, 14), attribution: '', backgroundColor: '#FFFFFF' };

    await expect(writeTiles(data.shapes, manifest, directory)).rejects.toThrow(/holds notes.txt/);

    expect(await readdir(directory)).toEqual(['notes.txt']);
    await rm(directory, { recursive: true });
  });
});
