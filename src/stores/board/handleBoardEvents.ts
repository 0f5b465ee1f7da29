import { isAuthor } from '../../domain/posts';
import type { Post } from '../../services/api/generated';
import type { Core } from '../createCore';
import { selectIsEditor } from '../createSessionStore';
import type { Board } from './createBoard';

export function handleBoardEvents(
  { realtime, session }: Core,
  { posts, hearts, feed, thumbnails }: Pick<Board, 'posts' | 'hearts' | 'feed' | 'thumbnails'>,
): void {
  const { changePost, fetchPost, receivePost, removeItems } = posts.getState();
  const findPost = (id: string): Post | undefined => posts.getState().items[id];

  /** Every reader gets the same event, so its `hearted` says nothing about this user. */
  function receiveBroadcastPost(post: Post): void {
    receivePost({ ...post, hearted: findPost(post.id)?.hearted ?? false });
    void thumbnails.getState().sync();
  }

  realtime.onEvent('post:new', post => {
    receiveBroadcastPost(post);
    feed.getState().receiveActivity([{ category: post.category, latestPostAt: post.createdAt }]);
  });

  realtime.onEvent('post:update', receiveBroadcastPost);

  realtime.onEvent('report:status', ({ postId, report }) => {
    changePost(postId, post => ({ ...post, report }));
    const post = findPost(postId);
    if (post) {
      receivePost(post);
    }
  });

  realtime.onEvent('heart:count', ({ postId, count }) => {
    // The count may already include a pending tap. That tap's response brings the count instead.
    if (!(postId in hearts.getState().pending)) {
      changePost(postId, post => ({ ...post, heartCount: count }));
    }
  });

  realtime.onEvent('post:delete', ({ postId }) => {
    const post = findPost(postId);
    if (
      post &&
      (isAuthor(post, session.getState().user?.id) || selectIsEditor(session.getState()))
    ) {
      // The event also stands for hiding, and this user still sees a hidden post.
      fetchPost(postId).then(receivePost, () => removeItems([postId]));
    } else {
      removeItems([postId]);
    }
  });
}
