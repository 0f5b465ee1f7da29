import type { FlaggedPost, VisibilityInput } from '../../services/api/generated';
import type { PostStore } from '../board/createPostStore';
import type { Core } from '../createCore';
import { createManagedList, type ManagedListStore } from './createManagedList';
import type { SummaryStore } from './createSummaryStore';

export type FlagQueue = 'pending' | 'hidden';

export interface Moderation {
  list: ManagedListStore<FlaggedPost, FlagQueue>;
  /** Hides, restores or keeps a post, which resolves its flags. Rejects with the API's error. */
  setVisibility: (id: string, input: VisibilityInput) => Promise<void>;
}

export function createModeration(core: Core, posts: PostStore, summary: SummaryStore): Moderation {
  const { api } = core;
  const list = createManagedList<FlaggedPost, FlagQueue>(core, {
    getId: ({ post }) => post.id,
    fetchPage: async (queue, cursor, signal) =>
      (await api.listFlaggedPosts({ query: { queue, cursor }, signal })).data,
  });

  return {
    list,
    async setVisibility(id, input) {
      const { data: post } = await api.setPostVisibility({ path: { id }, body: input });
      list.getState().removeItems([id]);
      posts.getState().receivePost(post);
      void summary.getState().refresh();
    },
  };
}
