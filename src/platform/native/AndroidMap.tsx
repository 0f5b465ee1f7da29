import type { ReactElement } from 'react';

import { TileMap } from '../../components/Map/TileMap';
import type { TileCoordinates } from '../../domain/mercator';
import type { MapProps } from '../MapProps';

/** android/app/build.gradle copies src/assets/tiles into the APK. */
function getTileUri({ z, x, y }: TileCoordinates): string {
  return `asset:/tiles/${z}/${x}/${y}.png`;
}

export function AndroidMap(props: MapProps): ReactElement {
  return <TileMap {...props} getTileUri={getTileUri} />;
}
