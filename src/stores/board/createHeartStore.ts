import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { getErrorMessage } from '../../i18n/getErrorMessage';
import { hasStatus, isTemporary, toApiError } from '../../services/api/ApiError';
import { createSerialTask } from '../../utils/createSerialTask';
import type { Core } from '../createCore';
import { persistState } from '../persistStore';
import type { PostStore } from './createPostStore';

interface HeartQueue {
  /** The account whose taps are queued. */
  userId?: string;
  /** The latest tap on each post that the server has not confirmed, by post id. */
  pending: Record<string, boolean>;
}

interface HeartState extends HeartQueue {
  /** Queues the heart of the signed-in user, and sends the queue. */
  setHeart: (postId: string, hearted: boolean) => void;
  /** Sends one request at a time, so the server sees taps in their order. Never rejects. */
  sendQueue: () => Promise<void>;
}

export type HeartStore = StoreApi<HeartState>;

export function createHeartStore(core: Core, posts: PostStore): HeartStore {
  const { api, connectivity, i18n, lifecycle, persistence, session, toasts } = core;
  const getUserId = (): string | undefined => session.getState().user?.id;

  const store = createStore<HeartState>((set, get) => {
    /** Resolves to whether the tap is settled: confirmed, or refused for good. */
    async function sendHeart(id: string, hearted: boolean): Promise<boolean> {
      const senderId = getUserId();
      try {
        const request = { path: { id } };
        const { data } = await (hearted ? api.addHeart(request) : api.removeHeart(request));
        if (senderId === getUserId()) {
          posts.getState().changePost(id, post => ({
            ...post,
            hearted: data.hearted,
            heartCount: data.heartCount,
          }));
        }
      } catch (cause) {
        const error = toApiError(cause);
        if (isTemporary(error)) {
          return false;
        }
        if (hasStatus(error, 404)) {
          posts.getState().removeItems([id]);
        }
        toasts.getState().showError(getErrorMessage(i18n.t, error));
      }
      return senderId === getUserId();
    }

    async function sendQueue(): Promise<void> {
      for (const postId of Object.keys(get().pending)) {
        const hearted = get().pending[postId];
        if (
          hearted === undefined ||
          get().userId !== getUserId() ||
          !connectivity.getState().isConnected
        ) {
          return;
        }
        const isSettled = await sendHeart(postId, hearted);
        // A different tap made meanwhile stays queued, and has requested a run of its own.
        const { [postId]: latestTap, ...otherTaps } = get().pending;
        if (isSettled && latestTap === hearted) {
          set({ pending: otherTaps });
        }
      }
    }

    return {
      pending: {},
      setHeart(postId, hearted) {
        const userId = getUserId();
        const ownTaps = get().userId === userId ? get().pending : {};
        set({ userId, pending: { ...ownTaps, [postId]: hearted } });
        void get().sendQueue();
      },
      sendQueue: createSerialTask(sendQueue),
    };
  });

  lifecycle.restore.subscribe(() =>
    persistState(persistence, store, {
      key: 'hearts',
      version: 1,
      schema: z.object({
        userId: z.string().optional(),
        pending: z.record(z.string(), z.boolean()),
      }),
      select: ({ userId, pending }): HeartQueue => ({ userId, pending }),
    }),
  );
  lifecycle.sync.subscribe(store.getState().sendQueue);
  lifecycle.backgroundSync.subscribe(store.getState().sendQueue);
  // The queue outlasts an expired session, and is sent once its account has signed in again.
  session.subscribe(({ user }, previousState) => {
    if (user && user.id !== previousState.user?.id) {
      void store.getState().sendQueue();
    }
  });
  lifecycle.explicitSignOut.subscribe(() => store.setState({ userId: undefined, pending: {} }));

  return store;
}

export function selectPendingHeart(
  queue: HeartQueue,
  postId: string,
  userId: string | undefined,
): boolean | undefined {
  return queue.userId === userId ? queue.pending[postId] : undefined;
}
