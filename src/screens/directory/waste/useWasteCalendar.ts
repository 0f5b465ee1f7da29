import { useMemo } from 'react';
import { useStore } from 'zustand';

import { listCollectionDays, type CollectionDay } from '../../../domain/waste';
import { useContainer } from '../../../hooks/useContainer';
import { useMunicipality } from '../../../hooks/useMunicipality';
import { useSnapshot } from '../../../hooks/useSnapshot';
import type { Village } from '../../../services/api/generated';
import type { SyncStatus } from '../../../stores/directory/createSnapshotCache';
import { useWallClock } from '../useWallClock';

interface WasteCalendar {
  status: SyncStatus;
  /** Undefined until the resident has chosen one that the municipality still has. */
  village?: Village;
  /** The collection days of `village`, from today on. */
  days: CollectionDay[];
  /** Whether any village has dates. */
  hasCollections: boolean;
}

export function useWasteCalendar(): WasteCalendar {
  const { settings, waste } = useContainer();
  const { collections, ...status } = useSnapshot(waste);
  const villageId = useStore(settings, state => state.villageId);
  const village = useMunicipality()?.villages.find(({ id }) => id === villageId);
  const today = useWallClock().date;
  const days = useMemo(
    () => (village ? listCollectionDays(collections, village.id, today) : []),
    [collections, village, today],
  );
  return { status, village, days, hasCollections: collections.length > 0 };
}
