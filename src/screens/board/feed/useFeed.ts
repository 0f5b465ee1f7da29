import { useCallback, useDeferredValue, useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { SEARCH_DEBOUNCE_MS } from '../../../config/network';
import type { PostQuery } from '../../../domain/postQuery';
import { useBoardSync } from '../../../hooks/useBoardSync';
import { useContainer } from '../../../hooks/useContainer';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { selectFeedQuery } from '../../../stores/board/createFeedStore';
import { findCachedIds } from '../../../stores/board/postLists';
import type { PagedListState } from '../../../stores/collection/pagedList';

/** The list for the current filter. Until the server has answered, it comes from the cache. */
export function useFeed(): { query: PostQuery; list: PagedListState } {
  const { feed, posts, refreshList } = useContainer().board;
  const isOnline = useIsOnline();
  const selectedQuery = useStore(feed, useShallow(selectFeedQuery));
  // A keystroke is painted before the cards that it selects are rendered.
  const deferredQuery = useDeferredValue(selectedQuery);
  const query = selectedQuery.search ? deferredQuery : selectedQuery;
  const list = useStore(posts, state => state.getList(query));
  const topicSyncedAt = useStore(
    posts,
    state => state.getList({ source: 'feed', category: query.category }).syncedAt,
  );
  // A selector runs several times for each render, which is too often for searching the cache.
  const cache = useStore(posts, state => (list.syncedAt ? undefined : state));
  const cachedIds = useMemo(() => cache && findCachedIds(cache, query), [cache, query]);
  const ids = cachedIds ?? list.ids;

  const [settledSearch] = useDebounce(query.search, SEARCH_DEBOUNCE_MS);
  const isTyping = query.search !== undefined && query.search !== settledSearch;
  useBoardSync(useCallback(() => isTyping || refreshList(query), [isTyping, query, refreshList]));

  // Offline, the topic's cached posts are all there is, so a filter's result counts as complete.
  const syncedAt = list.syncedAt ?? (isOnline ? undefined : topicSyncedAt);
  return { query, list: { ...list, ids, syncedAt } };
}
