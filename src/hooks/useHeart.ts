import { useStore } from 'zustand';

import { applyPendingHeart, type Heart } from '../domain/posts';
import type { Post } from '../services/api/generated';
import { selectPendingHeart } from '../stores/board/createHeartStore';
import { useContainer } from './useContainer';
import { useRequireSignIn } from './useRequireSignIn';
import { useUserId } from './useUserId';

/** The heart of `post` as the resident sees it, including a tap that is still queued. */
export function useHeart(post: Post): Heart & { toggleHeart: () => void } {
  const { hearts, posts } = useContainer().board;
  const requireSignIn = useRequireSignIn();
  const userId = useUserId();
  const pending = useStore(hearts, state => selectPendingHeart(state, post.id, userId));

  function toggleHeart(): void {
    // Read from the stores: a second tap can arrive before the first has rendered.
    const isHearted =
      selectPendingHeart(hearts.getState(), post.id, userId) ??
      (posts.getState().items[post.id] ?? post).hearted;
    requireSignIn(() => hearts.getState().setHeart(post.id, !isHearted));
  }

  return { ...applyPendingHeart(post, pending), toggleHeart };
}
