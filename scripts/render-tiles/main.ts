import { readFile } from 'node:fs/promises';

import { InputError } from './InputError';
import { LAND_COLOR } from './mapStyle';
import { parseGeoJson } from './parseGeoJson';
import { parseOptions } from './parseOptions';
import { planTiles } from './planTiles';
import { writeTiles } from './writeTiles';

async function renderTiles(args: string[]): Promise<void> {
  const options = parseOptions(args);
  const text = await readFile(options.file, 'utf8').catch((error: Error) => {
    throw new InputError(`cannot read ${options.file}: ${error.message}`);
  });
  const { shapes, bounds } = parseGeoJson(text);
  const plan = planTiles({ shapes, bounds: options.bounds ?? bounds }, options['max-zoom']);
  const manifest = { ...plan, attribution: options.attribution, backgroundColor: LAND_COLOR };
  const { tileCount, byteCount } = await writeTiles(shapes, manifest, options.output);
  console.log(
    `Wrote ${tileCount} tiles of levels ${plan.minZoom} to ${plan.maxZoom} (${(byteCount / 1e6).toFixed(1)} MB) to ${options.output}`,
  );
}

renderTiles(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof InputError ? `render-tiles: ${error.message}` : error);
  process.exitCode = 1;
});
