import { isWithdrawnOnDelete } from '../../domain/posts';
import { hasStatus, toApiError } from '../../services/api/ApiError';
import type { FlagInput, Post } from '../../services/api/generated';
import type { Core } from '../createCore';
import type { PostStore } from './createPostStore';

/** Each rejects with the API's error. */
export interface PostActions {
  editPost: (id: string, text: string) => Promise<void>;
  /** Deletes the post, or withdraws a report that has an official reply. */
  deletePost: (post: Post) => Promise<void>;
  flagPost: (id: string, flag: FlagInput) => Promise<void>;
  muteAuthor: (authorId: string) => Promise<void>;
}

export function createPostActions({ api }: Core, posts: PostStore): PostActions {
  const { fetchPost, receivePost, removeItems } = posts.getState();

  return {
    async editPost(id, text) {
      receivePost((await api.updatePost({ path: { id }, body: { text } })).data);
    },
    async deletePost(post) {
      try {
        await api.deletePost({ path: { id: post.id } });
      } catch (error) {
        // A retry after a lost response finds the post gone.
        if (!hasStatus(toApiError(error), 404)) {
          throw error;
        }
      }
      removeItems([post.id]);
      if (isWithdrawnOnDelete(post)) {
        // If this fails, the next refresh brings the withdrawn report back.
        await Promise.allSettled([fetchPost(post.id).then(receivePost)]);
      }
    },
    async flagPost(id, flag) {
      await api.flagPost({ path: { id }, body: flag });
    },
    async muteAuthor(authorId) {
      await api.muteUser({ path: { id: authorId } });
      const mutedPosts = Object.values(posts.getState().items).filter(
        post => post.authorId === authorId,
      );
      removeItems(mutedPosts.map(post => post.id));
    },
  };
}
