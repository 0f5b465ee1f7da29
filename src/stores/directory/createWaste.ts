import { z } from 'zod';

import type { WasteCollection } from '../../services/api/generated';
import { zWasteCollection } from '../../services/api/generated/zod.gen';
import type { Core } from '../createCore';
import { persistState } from '../persistStore';
import { createSnapshotCache, type SnapshotCache } from './createSnapshotCache';
import { reuseEqualItems } from './reuseEqualItems';

/** The nearest dates, as many as stay well under the storage's limit of 1 MB for one value. */
const MAX_COLLECTION_COUNT = 4000;

export interface WasteData {
  /** In date order from the last sync on. All villages, so that one can be chosen offline. */
  collections: WasteCollection[];
}

export type Waste = SnapshotCache<WasteData>;

export function createWaste({ api, clock, lifecycle, persistence }: Core): Waste {
  const waste = createSnapshotCache<WasteData>({
    clock,
    emptyData: { collections: [] },
    async fetchData() {
      const { data } = await api.listWasteCollections();
      return { collections: data.items.slice(0, MAX_COLLECTION_COUNT) };
    },
    mergeData: (cachedData, fetchedData) => ({
      collections: reuseEqualItems(cachedData.collections, fetchedData.collections),
    }),
    persistData: store =>
      persistState(persistence, store, {
        key: 'waste',
        version: 1,
        schema: z.object({
          collections: z.array(zWasteCollection),
          syncedAt: z.string().optional(),
        }),
        select: ({ collections, syncedAt }) => ({ collections, syncedAt }),
      }),
  });

  lifecycle.sync.subscribe(waste.refresh);
  // Reminders are scheduled from these dates, also while the app stays closed.
  lifecycle.backgroundSync.subscribe(waste.refresh);
  return waste;
}
