import type { Post } from '../../services/api/generated';

export type PostChange = (post: Post) => Post;

/** The changes that the app has learned of since a request was sent. */
export interface RecordedChanges {
  getPostIds: () => string[];
  applyTo: PostChange;
}

interface ChangeLog {
  record: (postId: string, change: PostChange) => void;
  recordDuring: <Result>(read: (changes: RecordedChanges) => Promise<Result>) => Promise<Result>;
}

/** Keeps a slow response from undoing a heart or an event that overtook it. */
export function createChangeLog(): ChangeLog {
  const activeLogs = new Set<{ postId: string; change: PostChange }[]>();

  return {
    record: (postId, change) => activeLogs.forEach(log => log.push({ postId, change })),
    async recordDuring(read) {
      const log: { postId: string; change: PostChange }[] = [];
      activeLogs.add(log);
      try {
        return await read({
          getPostIds: () => [...new Set(log.map(entry => entry.postId))],
          applyTo: post =>
            log
              .filter(entry => entry.postId === post.id)
              .reduce((result, { change }) => change(result), post),
        });
      } finally {
        activeLogs.delete(log);
      }
    },
  };
}
