import { dequal } from 'dequal';

import { toApiError } from '../../services/api/ApiError';
import type { Clock } from '../../utils/Clock';
import { mergePage, prependId, removeIds, unloadedList, type PagedListState } from './pagedList';

/** Entities, each held once by id, and the paged lists that refer to them. */
export interface CollectionState<Item> {
  items: Record<string, Item>;
  lists: Record<string, PagedListState>;
}

export interface Collection<Item, Query> extends CollectionState<Item> {
  /** The list for `query`, as a stable reference for selectors. */
  getList: (query: Query) => PagedListState;
  /** Reloads from the first page, replacing any request for this list. Never rejects. */
  refresh: (query: Query) => Promise<void>;
  /** Loads pages until the list has `minimumLength` ids (default: one more). Never rejects. */
  loadMore: (query: Query, minimumLength?: number) => Promise<void>;
  /** An item that has not changed keeps its reference, so it is neither rendered nor written. */
  putItems: (items: Item[]) => void;
  /** Removes items from the store and every list; a page in flight cannot bring them back. */
  removeItems: (ids: string[]) => void;
  prependToList: (query: Query, id: string) => void;
  removeFromList: (query: Query, id: string) => void;
  /** Forgets all items and lists, and cancels their requests. */
  clear: () => void;
}

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface CollectionOptions<Item, Query> {
  clock: Clock;
  getId: (item: Item) => string;
  getListKey: (query: Query) => string;
  fetchPage: (query: Query, cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>;
  /** A refresh goes on paging until this many ids, or all that it had, are confirmed. Default: 0. */
  revalidatedCount?: number;
}

interface PageRequest {
  controller: AbortController;
  removedIds: Set<string>;
}

/** The slice of a zustand store that implements paging, refresh and stale-response handling. */
export function createCollection<Item, Query>(
  set: (state: Partial<CollectionState<Item>>) => void,
  get: () => CollectionState<Item>,
  { clock, getId, getListKey, fetchPage, revalidatedCount = 0 }: CollectionOptions<Item, Query>,
): Collection<Item, Query> {
  const requestsByListKey = new Map<string, PageRequest>();

  function getList(query: Query): PagedListState {
    return get().lists[getListKey(query)] ?? unloadedList;
  }

  function withList(query: Query, list: PagedListState): CollectionState<Item>['lists'] {
    return { ...get().lists, [getListKey(query)]: list };
  }

  function patchList(query: Query, patch: Partial<PagedListState>): void {
    set({ lists: withList(query, { ...getList(query), ...patch }) });
  }

  function withItems(newItems: Item[]): CollectionState<Item>['items'] {
    const { items } = get();
    const changedItems = newItems.filter(item => !dequal(item, items[getId(item)]));
    return changedItems.length === 0
      ? items
      : { ...items, ...Object.fromEntries(changedItems.map(item => [getId(item), item])) };
  }

  async function loadPage(query: Query, request: PageRequest, cursor?: string): Promise<void> {
    const page = await fetchPage(query, cursor, request.controller.signal);
    if (request.controller.signal.aborted) {
      return;
    }
    const items = page.items.filter(item => !request.removedIds.has(getId(item)));
    const list = cursor
      ? getList(query)
      : { ...getList(query), confirmedCount: 0, syncedAt: clock.now().toISOString() };
    const mergedList = mergePage(list, items.map(getId), page.nextCursor);
    set({ items: withItems(items), lists: withList(query, { ...mergedList, error: undefined }) });
  }

  async function loadPages(
    query: Query,
    activity: 'refreshing' | 'loadingMore',
    needsNextPage: (list: PagedListState) => boolean,
  ): Promise<void> {
    const key = getListKey(query);
    const request = { controller: new AbortController(), removedIds: new Set<string>() };
    const { signal } = request.controller;
    requestsByListKey.get(key)?.controller.abort();
    requestsByListKey.set(key, request);
    patchList(query, { activity });

    let error: PagedListState['error'];
    try {
      if (activity === 'refreshing') {
        await loadPage(query, request);
      }
      let list = getList(query);
      while (!signal.aborted && list.nextCursor && needsNextPage(list)) {
        await loadPage(query, request, list.nextCursor);
        list = getList(query);
      }
    } catch (cause) {
      error = toApiError(cause);
    }
    if (!signal.aborted) {
      requestsByListKey.delete(key);
      patchList(query, { activity: 'idle', error });
    }
  }

  return {
    items: {},
    lists: {},
    getList,

    refresh: query =>
      loadPages(
        query,
        'refreshing',
        list => list.confirmedCount < Math.min(list.ids.length, revalidatedCount),
      ),

    async loadMore(query, minimumLength = getList(query).ids.length + 1) {
      const { activity, nextCursor } = getList(query);
      if (activity === 'idle' && nextCursor) {
        await loadPages(query, 'loadingMore', list => list.ids.length < minimumLength);
      }
    },

    putItems: items => set({ items: withItems(items) }),

    removeItems(ids) {
      const idSet = new Set(ids);
      requestsByListKey.forEach(request => ids.forEach(id => request.removedIds.add(id)));
      const items = Object.entries(get().items).filter(([id]) => !idSet.has(id));
      const lists = Object.entries(get().lists).map(
        ([key, list]) => [key, removeIds(list, idSet)] as const,
      );
      set({ items: Object.fromEntries(items), lists: Object.fromEntries(lists) });
    },

    prependToList: (query, id) => patchList(query, prependId(getList(query), id)),

    removeFromList: (query, id) => patchList(query, removeIds(getList(query), new Set([id]))),

    clear() {
      requestsByListKey.forEach(request => request.controller.abort());
      requestsByListKey.clear();
      set({ items: {}, lists: {} });
    },
  };
}
