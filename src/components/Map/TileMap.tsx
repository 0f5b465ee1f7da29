import type { ReactElement } from 'react';

import type { MapProps } from '../../platform/MapProps';
import { MapFrame } from './MapFrame';
import type { GetTileUri } from './TileLayer';
import { TileMapViewport } from './TileMapViewport';
import { useMapCamera } from './useMapCamera';

/** Draws the bundled tiles as a grid of images, without a vendor's map SDK. */
export function TileMap(props: MapProps & { getTileUri: GetTileUri }): ReactElement {
  const [camera, updateCamera] = useMapCamera(props);
  return (
    <MapFrame {...props} zoom={camera.zoom} updateCamera={updateCamera}>
      {viewport => (
        <TileMapViewport
          {...props}
          camera={camera}
          updateCamera={updateCamera}
          viewport={viewport}
        />
      )}
    </MapFrame>
  );
}
