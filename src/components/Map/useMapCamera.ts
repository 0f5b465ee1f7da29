import { useCallback, useState } from 'react';

import { tileManifest } from '../../config/tileManifest';
import { clampCamera, type Camera } from '../../domain/mapCamera';

export type UpdateCamera = (update: (camera: Camera) => Camera) => void;

/** Holds a camera that stays on the bundled tiles and follows changes of `initial.center`. */
export function useMapCamera(initial: Camera): [Camera, UpdateCamera] {
  const [camera, setCamera] = useState(() => clampCamera(initial, tileManifest));
  const [followedCenter, setFollowedCenter] = useState(initial.center);
  const updateCamera = useCallback<UpdateCamera>(
    update => setCamera(current => clampCamera(update(current), tileManifest)),
    [],
  );

  const { center } = initial;
  if (center.lat !== followedCenter.lat || center.lng !== followedCenter.lng) {
    setFollowedCenter(center);
    updateCamera(({ zoom }) => ({ center, zoom }));
  }

  return [camera, updateCamera];
}
