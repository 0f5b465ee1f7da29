import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { TILE_MARGIN, type TileManifest } from '../../src/domain/mapCamera';
import { listTiles, projectBounds } from '../../src/domain/mercator';
import { createTileRenderer } from './createTileRenderer';
import { InputError } from './InputError';
import type { Shape } from './parseGeoJson';

const MANIFEST_FILE = 'manifest.json';

export interface TileSummary {
  tileCount: number;
  byteCount: number;
}

async function assertReplaceable(directory: string): Promise<void> {
  const names = existsSync(directory) ? await readdir(directory) : [];
  const foreignName = names.find(
    name => name !== MANIFEST_FILE && !/^(\d+|\.DS_Store)$/.test(name),
  );
  if (foreignName) {
    throw new InputError(`--output ${directory} would be replaced, but it holds ${foreignName}`);
  }
}

async function renderLevels(
  shapes: Shape[],
  manifest: TileManifest,
  directory: string,
): Promise<TileSummary> {
  const summary = { tileCount: 0, byteCount: 0 };
  for (let zoom = manifest.minZoom; zoom <= manifest.maxZoom; zoom++) {
    const renderTile = createTileRenderer(shapes, zoom);
    for (const tile of listTiles(projectBounds(manifest.bounds), zoom, TILE_MARGIN)) {
      const image = await renderTile(tile);
      const file = path.join(directory, `${tile.z}/${tile.x}/${tile.y}.png`);
      await mkdir(path.dirname(file), { recursive: true });
      await writeFile(file, image);
      summary.tileCount += 1;
      summary.byteCount += image.length;
    }
  }
  return summary;
}

/** Replaces `outputDirectory` only once every tile is rendered. */
export async function writeTiles(
  shapes: Shape[],
  manifest: TileManifest,
  outputDirectory: string,
): Promise<TileSummary> {
  await assertReplaceable(outputDirectory);
  const stagingDirectory = `${path.resolve(outputDirectory)}.${process.pid}.partial`;
  try {
    const summary = await renderLevels(shapes, manifest, stagingDirectory);
    await writeFile(
      path.join(stagingDirectory, MANIFEST_FILE),
      `${JSON.stringify(manifest, null, 2)}\n`,
    );
    await rm(outputDirectory, { recursive: true, force: true });
    await rename(stagingDirectory, outputDirectory);
    return summary;
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}
