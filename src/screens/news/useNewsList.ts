import { useEffect, useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import { useStore } from 'zustand';

import { SEARCH_DEBOUNCE_MS } from '../../config/network';
import { matchesSearch } from '../../domain/matchesSearch';
import { compareByPublishTime, matchesVillage, sortNews } from '../../domain/news';
import { useContainer } from '../../hooks/useContainer';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTime } from '../../hooks/useTime';
import type { NewsItem } from '../../services/api/generated';
import { unloadedList, type PagedListState } from '../../stores/collection/pagedList';
import { pickItems } from '../../stores/collection/pickItems';
import { getFeedQuery } from '../../stores/news/createNews';

interface NewsList {
  items: NewsItem[];
  list: PagedListState;
  refresh: () => Promise<void>;
  loadMore: () => Promise<void>;
}

/** The feed: the pages loaded so far, together with the offline copy. */
export function useNewsFeed(): NewsList {
  const { news, settings } = useContainer();
  const { now } = useTime();
  const villageId = useStore(settings, state => state.villageId);
  const showsAllVillages = useStore(news.store, state => state.showsAllVillages);
  const query = useMemo(
    () => getFeedQuery(villageId, showsAllVillages),
    [villageId, showsAllVillages],
  );
  const list = useStore(news.store, state => state.getList(query));
  const itemsById = useStore(news.store, state => state.items);
  const offlineIds = useStore(news.store, state => state.offlineIds);

  useEffect(() => {
    if (list === unloadedList) {
      void news.refresh();
    }
  }, [news, list]);

  const items = useMemo(() => {
    const knownItems = pickItems(itemsById, [...list.ids, ...offlineIds]);
    return sortNews(
      knownItems.filter(item => matchesVillage(item, query.villageId, now)),
      now,
    );
  }, [itemsById, list.ids, offlineIds, query, now]);

  return {
    items,
    list,
    refresh: news.refresh,
    // The offline copy may be longer than the loaded pages, so paging has to pass it.
    loadMore: () => news.store.getState().loadMore(query, items.length + 1),
  };
}

/** Matches from the cache at once, joined by those from the whole archive. Ignores the village. */
export function useNewsSearch(search: string): NewsList {
  const { store } = useContainer().news;
  const isOnline = useIsOnline();
  const [sentSearch] = useDebounce(search, SEARCH_DEBOUNCE_MS);
  const query = useMemo(() => ({ villageId: null, search: sentSearch }), [sentSearch]);
  const isSent = search !== '' && search === sentSearch;
  const list = useStore(store, state => (isSent ? state.getList(query) : unloadedList));
  const itemsById = useStore(store, state => state.items);
  const syncedAt = useStore(store, state => state.syncedAt);

  useEffect(() => {
    if (isSent && isOnline) {
      void store.getState().refresh(query);
    }
  }, [store, query, isSent, isOnline]);

  const items = useMemo(() => {
    const cachedIds = Object.values(search ? itemsById : {})
      .filter(item => matchesSearch(`${item.title} ${item.body}`, search))
      .map(item => item.id);
    return pickItems(itemsById, [...list.ids, ...cachedIds]).sort(compareByPublishTime);
  }, [itemsById, list.ids, search]);

  return {
    items,
    // Offline, the cache has been searched in full, so no match means "Nothing found".
    list: isOnline ? list : { ...unloadedList, syncedAt },
    refresh: () => store.getState().refresh(query),
    loadMore: () => store.getState().loadMore(query, items.length + 1),
  };
}
