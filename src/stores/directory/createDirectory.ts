import { z } from 'zod';

import type { Category, DirectoryEntry } from '../../services/api/generated';
import { zCategory, zDirectoryEntry } from '../../services/api/generated/zod.gen';
import type { Core } from '../createCore';
import { persistRecord, persistState } from '../persistStore';
import { createSnapshotCache, type SnapshotCache } from './createSnapshotCache';
import { reuseEqualItems } from './reuseEqualItems';

const MAX_PERSISTED_ENTRY_COUNT = 5000;
/** One name for all events, so that each download replaces the previous one. */
const EVENT_FILE_NAME = 'events/event.ics';

export interface DirectoryData {
  /** In the maintainer's order. */
  categories: Category[];
  /** In no particular order, and without the events that had ended at the last sync. */
  entries: DirectoryEntry[];
}

export interface Directory extends SnapshotCache<DirectoryData> {
  /** Resolves to the `Files` name of the event's .ics file. */
  downloadEventCalendar: (entryId: string) => Promise<string>;
}

export function createDirectory(core: Core): Directory {
  const { adapters, api, clock, lifecycle, municipality, persistence } = core;
  const directory = createSnapshotCache<DirectoryData>({
    clock,
    emptyData: { categories: [], entries: [] },
    async fetchData() {
      const [categories, entries] = await Promise.all([api.listCategories(), api.listEntries()]);
      return { categories: categories.data.items, entries: entries.data.items };
    },
    mergeData: (cachedData, fetchedData) => ({
      categories: reuseEqualItems(cachedData.categories, fetchedData.categories),
      entries: reuseEqualItems(cachedData.entries, fetchedData.entries),
    }),
    async persistData(store) {
      await persistRecord(persistence, store, {
        prefix: 'directory/',
        version: 1,
        schema: zDirectoryEntry,
        restore: entries => ({ entries: Object.values(entries) }),
        select: ({ entries }) =>
          Object.fromEntries(
            entries.slice(0, MAX_PERSISTED_ENTRY_COUNT).map(entry => [entry.id, entry]),
          ),
      });
      await persistState(persistence, store, {
        key: 'directory',
        version: 1,
        schema: z.object({ categories: z.array(zCategory), syncedAt: z.string().optional() }),
        select: ({ categories, syncedAt }) => ({ categories, syncedAt }),
      });
    },
  });

  async function downloadEventCalendar(entryId: string): Promise<string> {
    const { publicUrl } =
      municipality.getState().municipality ?? (await api.getMunicipality()).data;
    await adapters.files.download(`${publicUrl}/feeds/events/${entryId}.ics`, EVENT_FILE_NAME);
    return EVENT_FILE_NAME;
  }

  lifecycle.lateSync.subscribe(directory.refresh);
  return { ...directory, downloadEventCalendar };
}
