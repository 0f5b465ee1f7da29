import { createStore, type StoreApi } from 'zustand';

import { encodePostQuery, type PostQuery } from '../../domain/postQuery';
import { hasStatus, toApiError } from '../../services/api/ApiError';
import type { Post, PostPage } from '../../services/api/generated';
import { createCollection, type Collection } from '../collection/createCollection';
import type { Core } from '../createCore';
import { createChangeLog, type PostChange } from './createChangeLog';
import {
  CACHED_FEED_LENGTH,
  dropOtherSearches,
  updateListMembership,
  removePrivateData,
} from './postLists';

export interface PostState extends Collection<Post, PostQuery> {
  /** Undefined until the list of own posts has been loaded. */
  ownPostCount?: number;
  /** Stores `post`, and adds it to or removes it from each loaded list. */
  receivePost: (post: Post) => void;
  /** Changes a post's fields without moving it in any list. An unknown id is ignored. */
  changePost: (id: string, change: PostChange) => void;
  /** Rejects with the API's error. After a 404 the post is removed. */
  fetchPost: (id: string) => Promise<Post>;
}

export type PostStore = StoreApi<PostState>;

export function createPostStore({ api, clock, lifecycle, session }: Core): PostStore {
  const changeLog = createChangeLog();

  const store = createStore<PostState>((set, get) => {
    async function requestPage(
      { source, search, ...filter }: PostQuery,
      cursor: string | undefined,
      signal: AbortSignal,
    ): Promise<PostPage> {
      if (source === 'feed') {
        return (await api.listPosts({ query: { ...filter, q: search, cursor }, signal })).data;
      }
      if (source === 'openReports') {
        return (await api.listOpenReports({ signal })).data;
      }
      const { data } = await api.listMyPosts({ query: { cursor }, signal });
      set({ ownPostCount: data.totalCount });
      return data;
    }

    const collection = createCollection<Post, PostQuery>(set, get, {
      clock,
      getId: post => post.id,
      getListKey: encodePostQuery,
      revalidatedCount: CACHED_FEED_LENGTH,
      fetchPage: (query, cursor, signal) =>
        changeLog.recordDuring(async changes => {
          const page = await requestPage(query, cursor, signal);
          return { ...page, items: page.items.map(changes.applyTo) };
        }),
    });

    function updateLists(postId: string): void {
      const post = get().items[postId];
      if (post) {
        set({ lists: updateListMembership(get(), post, session.getState().user?.id) });
      }
    }

    return {
      ...collection,
      refresh: query =>
        changeLog.recordDuring(async changes => {
          if (query.search) {
            set({ lists: dropOtherSearches(get(), query.search) });
          }
          await collection.refresh(query);
          changes.getPostIds().forEach(updateLists);
        }),
      receivePost(post) {
        changeLog.record(post.id, ({ hearted }) => ({ ...post, hearted }));
        collection.putItems([post]);
        updateLists(post.id);
      },
      changePost(id, change) {
        changeLog.record(id, change);
        const post = get().items[id];
        if (post) {
          collection.putItems([change(post)]);
        }
      },
      fetchPost: id =>
        changeLog.recordDuring(async changes => {
          try {
            const post = changes.applyTo((await api.getPost({ path: { id } })).data);
            collection.putItems([post]);
            return post;
          } catch (error) {
            if (hasStatus(toApiError(error), 404)) {
              collection.removeItems([id]);
            }
            throw error;
          }
        }),
    };
  });

  lifecycle.signOut.subscribe(() => {
    const publicData = removePrivateData(store.getState());
    // Clearing also cancels the requests that were sent with the account's token.
    store.getState().clear();
    store.setState({ ...publicData, ownPostCount: undefined });
  });

  return store;
}
