import type { ReactElement } from 'react';

import { TileMap } from '../../src/components/Map/TileMap';
import type { TileCoordinates } from '../../src/domain/mercator';
import type { MapProps } from '../../src/platform/MapProps';

/** Vite serves src/assets/tiles as its public directory. */
function getTileUri({ z, x, y }: TileCoordinates): string {
  return `/${z}/${x}/${y}.png`;
}

export function BrowserMap(props: MapProps): ReactElement {
  return <TileMap {...props} getTileUri={getTileUri} />;
}
