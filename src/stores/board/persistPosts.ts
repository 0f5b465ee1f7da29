import { dequal } from 'dequal';
import { z } from 'zod';

import { encodePostQuery } from '../../domain/postQuery';
import { zPost } from '../../services/api/generated/zod.gen';
import type { Persistence } from '../../services/persistence/createPersistence';
import { unloadedList } from '../collection/pagedList';
import { persistRecord } from '../persistStore';
import type { PostState, PostStore } from './createPostStore';
import { cachedQueries, getCacheLimit, listPosts } from './postLists';

const cachedListSchema = z.object({ ids: z.array(z.string()), syncedAt: z.string() });

type CachedList = z.infer<typeof cachedListSchema>;

/** Returns a selector whose lists keep their reference until the part that is cached changes. */
function createListSelector(): (state: PostState) => Record<string, CachedList> {
  let cachedLists: Record<string, CachedList> = {};
  return state => {
    const entries = cachedQueries.flatMap(query => {
      const key = encodePostQuery(query);
      const { ids, syncedAt } = state.getList(query);
      if (!syncedAt) {
        return [];
      }
      const list = { ids: ids.slice(0, getCacheLimit(query)), syncedAt };
      const previousList = cachedLists[key];
      return [[key, previousList && dequal(list, previousList) ? previousList : list] as const];
    });
    cachedLists = Object.fromEntries(entries);
    return cachedLists;
  };
}

/** Keeps the start of each cached list on the phone, with one key for each post and each list. */
export async function persistPosts(persistence: Persistence, store: PostStore): Promise<void> {
  await persistRecord(persistence, store, {
    prefix: 'postLists/',
    version: 1,
    schema: cachedListSchema,
    select: createListSelector(),
    restore: lists => ({
      lists: Object.fromEntries(
        Object.entries(lists).map(([key, list]) => [key, { ...unloadedList, ...list }]),
      ),
    }),
  });
  await persistRecord(persistence, store, {
    prefix: 'posts/',
    version: 1,
    schema: zPost,
    select: state =>
      Object.fromEntries(
        cachedQueries
          .flatMap(query => listPosts(state, query, getCacheLimit(query)))
          .map(post => [post.id, post]),
      ),
    restore: items => ({ items }),
  });

  // A post that was unreadable must not leave a gap in its lists.
  const { items, lists, removeItems } = store.getState();
  const missingIds = Object.values(lists).flatMap(list => list.ids.filter(id => !items[id]));
  if (missingIds.length > 0) {
    removeItems(missingIds);
  }
}
