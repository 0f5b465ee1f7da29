import { useMemo } from 'react';

import type { WallClock } from '../../domain/wallClock';
import { useTime } from '../../hooks/useTime';

/** The current date and time in the municipality. */
export function useWallClock(): WallClock {
  const { now, timeZone } = useTime();
  return useMemo(() => timeZone.toWallClock(now), [now, timeZone]);
}
