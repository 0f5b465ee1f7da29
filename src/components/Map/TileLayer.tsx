import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { tileManifest } from '../../config/tileManifest';
import { getViewportOffset, listVisibleTiles, type Camera } from '../../domain/mapCamera';
import { projectBounds, TILE_SIZE, type Size, type TileCoordinates } from '../../domain/mercator';

export type GetTileUri = (tile: TileCoordinates) => string;

interface TileLayerProps {
  level: number;
  camera: Camera;
  viewport: Size;
  getTileUri: GetTileUri;
}

interface TileProps {
  uri: string;
  column: number;
  row: number;
}

const Tile = memo(function Tile({ uri, column, row }: TileProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      fadeDuration={0}
      style={[styles.tile, { left: column * TILE_SIZE, top: row * TILE_SIZE }]}
    />
  );
});

/** The tiles of one zoom level. A camera move changes one transform and re-renders no tile. */
export function TileLayer({ level, camera, viewport, getTileUri }: TileLayerProps): ReactElement {
  // Positions are relative to a nearby tile, as world positions exceed a layout float's precision.
  const tilesPerAxis = 2 ** level;
  const { min } = projectBounds(tileManifest.bounds);
  const origin = { x: Math.floor(min.x * tilesPerAxis), y: Math.floor(min.y * tilesPerAxis) };
  const offset = getViewportOffset(
    { x: origin.x / tilesPerAxis, y: origin.y / tilesPerAxis },
    camera,
  );
  const transform = [
    { translateX: Math.round(viewport.width / 2 + offset.x) },
    { translateY: Math.round(viewport.height / 2 + offset.y) },
    { scale: 2 ** (camera.zoom - level) },
  ];

  return (
    <View aria-hidden style={[styles.layer, { transform }]}>
      {listVisibleTiles(camera, viewport, level, tileManifest).map(tile => (
        <Tile
          key={`${tile.x}/${tile.y}`}
          uri={getTileUri(tile)}
          column={tile.x - origin.x}
          row={tile.y - origin.y}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    width: TILE_SIZE,
    height: TILE_SIZE,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
  tile: { position: 'absolute', width: TILE_SIZE, height: TILE_SIZE },
});
