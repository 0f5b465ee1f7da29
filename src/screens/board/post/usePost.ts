import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { useBoardSync } from '../../../hooks/useBoardSync';
import { useContainer } from '../../../hooks/useContainer';
import { hasStatus, toApiError, type ApiError } from '../../../services/api/ApiError';
import type { Post } from '../../../services/api/generated';

interface PostResult {
  post?: Post;
  /** The post was deleted or hidden while on screen, or `id` names no post. */
  isRemoved: boolean;
  error?: ApiError;
  reload: () => Promise<void>;
}

/** The cached post at once, then the server's, and its events while the screen is focused. */
export function usePost(id: string): PostResult {
  const { posts } = useContainer().board;
  const post = useStore(posts, state => state.items[id]);
  const [error, setError] = useState<ApiError>();
  const [shownId, setShownId] = useState<string>();
  if (post && shownId !== id) {
    setShownId(id);
  }

  const reload = useCallback(async () => {
    const { fetchPost, receivePost } = posts.getState();
    try {
      receivePost(await fetchPost(id));
      setError(undefined);
    } catch (cause) {
      setError(toApiError(cause));
    }
  }, [posts, id]);
  useBoardSync(reload);

  return { post, error, reload, isRemoved: !post && (shownId === id || hasStatus(error, 422)) };
}
