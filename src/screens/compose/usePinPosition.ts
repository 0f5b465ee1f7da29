import { tileManifest } from '../../config/tileManifest';
import type { Draft } from '../../domain/draft';
import { getBoundsCenter, type Coordinates } from '../../domain/geography';
import { useMunicipality } from '../../hooks/useMunicipality';

const mapCenter = getBoundsCenter(tileManifest.bounds);

/** Where `pin` is drawn: at the village centre until it has been placed. */
export function usePinPosition(pin: Draft['pin']): Coordinates {
  const municipality = useMunicipality();
  return pin?.position ?? municipality?.centre ?? mapCenter;
}
