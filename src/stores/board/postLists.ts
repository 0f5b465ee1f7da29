import {
  comparePosts,
  decodePostQuery,
  encodePostQuery,
  matchesPostQuery,
  openReportsQuery,
  ownPostsQuery,
  type PostQuery,
} from '../../domain/postQuery';
import type { Post } from '../../services/api/generated';
import { zPostCategory } from '../../services/api/generated/zod.gen';
import type { CollectionState } from '../collection/createCollection';
import { removeIds, type PagedListState } from '../collection/pagedList';
import { pickItems } from '../collection/pickItems';

type Posts = CollectionState<Post>;

/** "All" and one feed for each category. */
export const topicQueries = [undefined, ...zPostCategory.options].map((category): PostQuery => ({
  source: 'feed',
  category,
}));

export const cachedQueries = [...topicQueries, openReportsQuery, ownPostsQuery];

export const CACHED_FEED_LENGTH = 40;
const CACHED_OPEN_REPORT_COUNT = 300;

/** The number of posts at the start of a list that are kept on the phone. */
export function getCacheLimit({ source }: PostQuery): number {
  return source === 'openReports' ? CACHED_OPEN_REPORT_COUNT : CACHED_FEED_LENGTH;
}

export function listPosts({ items, lists }: Posts, query: PostQuery, limit?: number): Post[] {
  const ids = lists[encodePostQuery(query)]?.ids.slice(0, limit) ?? [];
  return pickItems(items, ids);
}

/** Answers `query` from the cached lists, while the server's answer is missing. */
export function findCachedIds(state: Posts, query: PostQuery): string[] {
  const cachedPosts = [...topicQueries, openReportsQuery].flatMap(cachedQuery =>
    listPosts(state, cachedQuery, getCacheLimit(cachedQuery)),
  );
  return [...new Set(cachedPosts)]
    .filter(post => matchesPostQuery(post, query))
    .sort((first, second) => comparePosts(first, second, query.order))
    .map(post => post.id);
}

function insertPost(
  list: PagedListState,
  post: Post,
  query: PostQuery,
  items: Posts['items'],
): PagedListState {
  const successorIndex = list.ids.findIndex(id => {
    const other = items[id];
    return other && comparePosts(post, other, query.order) <= 0;
  });
  if (successorIndex < 0 && list.nextCursor !== null) {
    // The post belongs to a page that is not loaded yet.
    return list;
  }
  const index = successorIndex < 0 ? list.ids.length : successorIndex;
  return {
    ...list,
    ids: [...list.ids.slice(0, index), post.id, ...list.ids.slice(index)],
    confirmedCount: list.confirmedCount + Number(index <= list.confirmedCount),
  };
}

/** Adds `post` to the loaded lists that it belongs to, and removes it from the others. */
export function updateListMembership(
  { items, lists }: Posts,
  post: Post,
  userId?: string,
): Posts['lists'] {
  function updateList(list: PagedListState, query: PostQuery): PagedListState {
    if (!matchesPostQuery(post, query, userId)) {
      return removeIds(list, new Set([post.id]));
    }
    return !list.syncedAt || list.ids.includes(post.id)
      ? list
      : insertPost(list, post, query, items);
  }
  return Object.fromEntries(
    Object.entries(lists).map(([key, list]) => [key, updateList(list, decodePostQuery(key))]),
  );
}

/** Drops the results of searches other than `search`, so that typing accumulates no lists. */
export function dropOtherSearches({ lists }: Posts, search: string | undefined): Posts['lists'] {
  return Object.fromEntries(
    Object.entries(lists).filter(([key]) =>
      [undefined, search].includes(decodePostQuery(key).search),
    ),
  );
}

/** Returns what a reader without an account may keep. */
export function removePrivateData({ items, lists }: Posts): Posts {
  const { [encodePostQuery(ownPostsQuery)]: _, ...publicLists } = lists;
  const publicPosts = Object.values(items).filter(post => post.visibility === 'visible');
  return {
    items: Object.fromEntries(
      publicPosts.map(post => [post.id, post.hearted ? { ...post, hearted: false } : post]),
    ),
    lists: Object.fromEntries(
      Object.entries(publicLists).map(([key, list]) => [key, { ...list, activity: 'idle' }]),
    ),
  };
}
