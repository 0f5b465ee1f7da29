import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { hasStatus, toApiError } from '../../services/api/ApiError';
import type { NewsItem } from '../../services/api/generated';
import { zNewsItem } from '../../services/api/generated/zod.gen';
import { createCollection, type Collection } from '../collection/createCollection';
import { pickItems } from '../collection/pickItems';
import type { Core } from '../createCore';
import { persistRecord, persistState } from '../persistStore';

const MAX_READ_ID_COUNT = 300;

export interface NewsQuery {
  villageId: string | null;
  /** Empty for the feed. */
  search: string;
}

const persistedSchema = z.object({
  /** The newest items, which are kept for offline reading. */
  offlineIds: z.array(z.string()),
  /** Most recently saved first. */
  savedIds: z.array(z.string()),
  readIds: z.array(z.string()),
  /** Suspends the filter of the resident's village. */
  showsAllVillages: z.boolean(),
  syncedAt: z.string().optional(),
});

export interface NewsState
  extends Collection<NewsItem, NewsQuery>, z.infer<typeof persistedSchema> {
  /** Fetches one item, and forgets it if the server no longer has it. */
  loadItem: (id: string) => Promise<NewsItem>;
  markRead: (id: string) => void;
}

export type NewsStore = StoreApi<NewsState>;

export function createNewsStore({ api, clock, lifecycle, persistence }: Core): NewsStore {
  const store = createStore<NewsState>((set, get) => ({
    ...createCollection<NewsItem, NewsQuery>(set, get, {
      clock,
      getId: item => item.id,
      getListKey: ({ villageId, search }) => JSON.stringify([villageId, search]),
      async fetchPage({ villageId, search }, cursor, signal) {
        const query = { villageId: villageId ?? undefined, q: search || undefined, cursor };
        return (await api.listNews({ query, signal })).data;
      },
    }),
    offlineIds: [],
    savedIds: [],
    readIds: [],
    showsAllVillages: false,

    async loadItem(id) {
      try {
        const { data } = await api.getNews({ path: { id } });
        get().putItems([data]);
        return data;
      } catch (error) {
        if (hasStatus(toApiError(error), 404)) {
          get().removeItems([id]);
        }
        throw error;
      }
    },

    markRead(id) {
      const { readIds } = get();
      if (!readIds.includes(id)) {
        set({ readIds: [id, ...readIds].slice(0, MAX_READ_ID_COUNT) });
      }
    },
  }));

  lifecycle.restore.subscribe(async () => {
    await persistState(persistence, store, {
      key: 'news',
      version: 1,
      schema: persistedSchema,
      select: ({ offlineIds, savedIds, readIds, showsAllVillages, syncedAt }) => ({
        offlineIds,
        savedIds,
        readIds,
        showsAllVillages,
        syncedAt,
      }),
    });
    await persistRecord(persistence, store, {
      prefix: 'news/',
      version: 1,
      schema: zNewsItem,
      restore: items => ({ items }),
      select({ items, offlineIds, savedIds }) {
        const keptItems = pickItems(items, [...offlineIds, ...savedIds]);
        return Object.fromEntries(keptItems.map(item => [item.id, item]));
      },
    });
  });
  return store;
}
