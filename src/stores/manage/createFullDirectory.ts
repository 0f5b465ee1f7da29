import type { Core } from '../createCore';
import type { DirectoryData } from '../directory/createDirectory';
import { createSnapshotCache, type SnapshotCache } from '../directory/createSnapshotCache';

export type FullDirectory = SnapshotCache<DirectoryData>;

/** The directory including events that have ended. Like all Manage data, it is never persisted. */
export function createFullDirectory({ api, clock }: Core): FullDirectory {
  return createSnapshotCache<DirectoryData>({
    clock,
    emptyData: { categories: [], entries: [] },
    async fetchData() {
      const [categories, entries] = await Promise.all([
        api.listCategories(),
        api.listEntries({ query: { includePast: true } }),
      ]);
      return { categories: categories.data.items, entries: entries.data.items };
    },
    mergeData: (_cachedData, fetchedData) => fetchedData,
    persistData: () => Promise.resolve(),
  });
}
