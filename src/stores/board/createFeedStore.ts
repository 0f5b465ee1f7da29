import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { matchesPostQuery, type FeedFilter, type PostQuery } from '../../domain/postQuery';
import type { CategoryActivity, Post, PostCategory } from '../../services/api/generated';
import { zPostCategory, zReportStatus } from '../../services/api/generated/zod.gen';
import type { Core } from '../createCore';
import { persistState } from '../persistStore';

const persistedSchema = z.object({
  category: zPostCategory.optional(),
  status: zReportStatus.optional(),
  order: z.literal('hearts').optional(),
  /** The time of the newest post that each category had when it was last in view. */
  seenAt: z.partialRecord(zPostCategory, z.string()).optional(),
});

export interface FeedState extends z.infer<typeof persistedSchema> {
  /** As typed. Undefined while the search field is closed. */
  search?: string;
  /** The time of the newest post in each category whose chip is marked as new. */
  unseenAt: Partial<Record<PostCategory, string>>;
  /** Keeps the search, and resets the status and the order. */
  selectCategory: (category: PostCategory | undefined) => void;
  refineFilter: (filter: Omit<FeedFilter, 'category'>) => void;
  clearRefinements: () => void;
  /** Changes the filter, if necessary, so that the feed includes `post`. */
  revealPost: (post: Post) => void;
  receiveActivity: (activity: CategoryActivity[]) => void;
}

export type FeedStore = StoreApi<FeedState>;

export function selectFeedQuery({ category, status, order, search }: FeedState): PostQuery {
  return { source: 'feed', category, status, order, search: search?.trim() || undefined };
}

/** The resident's view of the board: the filter, and what is new since the last visit. */
export function createFeedStore({ lifecycle, persistence }: Core): FeedStore {
  const store = createStore<FeedState>((set, get) => ({
    unseenAt: {},
    selectCategory(category) {
      set({ category, status: undefined, order: undefined });
      const { seenAt, unseenAt } = get();
      if (category && unseenAt[category]) {
        set({
          seenAt: { ...seenAt, [category]: unseenAt[category] },
          unseenAt: { ...unseenAt, [category]: undefined },
        });
      }
    },
    refineFilter: filter => set(filter),
    clearRefinements: () => set({ status: undefined, order: undefined, search: undefined }),
    revealPost(post) {
      get().clearRefinements();
      if (!matchesPostQuery(post, selectFeedQuery(get()))) {
        get().selectCategory(post.category);
      }
    },
    receiveActivity(activity) {
      const { category: selectedCategory, seenAt: previousSeenAt } = get();
      const seenAt = { ...previousSeenAt };
      const unseenAt = { ...get().unseenAt };
      const isFirstVisit = previousSeenAt === undefined;
      for (const { category, latestPostAt } of activity) {
        if (Date.parse(latestPostAt) <= new Date(seenAt[category] ?? 0).getTime()) {
          continue;
        }
        if (!isFirstVisit && category !== selectedCategory) {
          unseenAt[category] = latestPostAt;
        }
        // "All" shows the post, so its mark lasts for this visit only.
        if (isFirstVisit || !selectedCategory || category === selectedCategory) {
          seenAt[category] = latestPostAt;
        }
      }
      set({ seenAt, unseenAt });
    },
  }));

  lifecycle.restore.subscribe(() =>
    persistState(persistence, store, {
      key: 'feed',
      version: 1,
      schema: persistedSchema,
      select: ({ category, status, order, seenAt }) => ({ category, status, order, seenAt }),
    }),
  );

  return store;
}
