import manifest from '../assets/tiles/manifest.json';
import type { TileManifest } from '../domain/mapCamera';

export const tileManifest: TileManifest = manifest;
