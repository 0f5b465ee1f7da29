import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { openReportsQuery, type PostQuery } from '../../domain/postQuery';
import type { Post } from '../../services/api/generated';
import { createSerialTask } from '../../utils/createSerialTask';
import type { Core } from '../createCore';
import type { FileCache } from '../createFileCache';
import { createFeedStore, type FeedStore } from './createFeedStore';
import { createHeartStore, type HeartStore } from './createHeartStore';
import { createPostActions, type PostActions } from './createPostActions';
import { createPostStore, type PostStore } from './createPostStore';
import { createThumbnailCache } from './createThumbnailCache';
import { handleBoardEvents } from './handleBoardEvents';
import { persistPosts } from './persistPosts';
import { topicQueries } from './postLists';

const MAX_CACHE_AGE_MINUTES = 60;

export interface Board extends PostActions {
  posts: PostStore;
  hearts: HeartStore;
  feed: FeedStore;
  thumbnails: FileCache;
  /** Reloads a list, then stores its thumbnails in the background. Never rejects. */
  refreshList: (query: PostQuery) => Promise<void>;
  /** Updates the chips' marks and the topics that are not on screen. Never rejects. */
  syncTopics: () => Promise<void>;
  /** Shows a post that this user has just created at the top of the feed. */
  showCreatedPost: (post: Post) => void;
}

export function createBoard(core: Core): Board {
  const { api, clock, lifecycle, persistence } = core;
  const posts = createPostStore(core);
  const stores = {
    posts,
    hearts: createHeartStore(core, posts),
    feed: createFeedStore(core),
    thumbnails: createThumbnailCache(core, posts),
  };
  const { feed, thumbnails } = stores;
  lifecycle.restore.subscribe(() => persistPosts(persistence, posts));
  handleBoardEvents(core, stores);

  async function refreshList(query: PostQuery): Promise<void> {
    await posts.getState().refresh(query);
    void thumbnails.getState().sync();
  }

  function needsRefresh(query: PostQuery, latestPostAt?: string): boolean {
    const { activity, syncedAt } = posts.getState().getList(query);
    return (
      activity === 'idle' &&
      (!syncedAt ||
        differenceInMinutes(clock.now(), syncedAt) >= MAX_CACHE_AGE_MINUTES ||
        new Date(latestPostAt ?? 0) > new Date(syncedAt))
    );
  }

  async function syncTopics(): Promise<void> {
    const response = await api.getBoardActivity().catch(() => undefined);
    if (!response) {
      return;
    }
    const { items } = response.data;
    feed.getState().receiveActivity(items);
    // One list at a time leaves the connection to what the resident is reading.
    for (const query of [...topicQueries, openReportsQuery]) {
      if (needsRefresh(query, items.find(item => item.category === query.category)?.latestPostAt)) {
        await refreshList(query);
      }
    }
  }

  /** Makes the feed and the similar reports available offline before the Board has been opened. */
  async function prefetchLists(): Promise<void> {
    for (const query of [{ source: 'feed' } as const, openReportsQuery]) {
      if (needsRefresh(query)) {
        await posts.getState().refresh(query);
      }
    }
  }

  // In the foreground, thumbnails would compete with the news for the connection.
  lifecycle.sync.subscribe(prefetchLists);
  lifecycle.backgroundSync.subscribe(async () => {
    await prefetchLists();
    await thumbnails.getState().sync();
  });

  return {
    ...stores,
    ...createPostActions(core, posts),
    refreshList,
    syncTopics: createSerialTask(syncTopics),
    showCreatedPost(post) {
      feed.getState().revealPost(post);
      posts.getState().receivePost(post);
    },
  };
}
