import { openReportsQuery, ownPostsQuery } from '../../domain/postQuery';
import type { Core } from '../createCore';
import { createFileCache, type FileCache, type RetainedFile } from '../createFileCache';
import type { PostStore } from './createPostStore';
import { getCacheLimit, listPosts, topicQueries } from './postLists';

const MAX_BYTES = 40 * 1024 * 1024;
/** On mobile data, only this many thumbnails of each list are downloaded ahead. */
const METERED_DOWNLOAD_COUNT = 10;

export function createThumbnailCache(
  { adapters, connectivity, lifecycle }: Core,
  posts: PostStore,
): FileCache {
  function getRetainedFiles(): RetainedFile[] {
    const { isMetered } = connectivity.getState();
    return [...topicQueries, ownPostsQuery, openReportsQuery].flatMap(query =>
      listPosts(posts.getState(), query, getCacheLimit(query)).flatMap(({ media }, index) => {
        const url = query === openReportsQuery ? media?.squareThumbUrl : media?.thumbUrl;
        return url ? [{ url, shouldDownload: !isMetered || index < METERED_DOWNLOAD_COUNT }] : [];
      }),
    );
  }

  const cache = createFileCache({
    files: adapters.files,
    directory: 'board',
    maxBytes: MAX_BYTES,
    getRetainedFiles,
  });
  lifecycle.restore.subscribe(cache.getState().restore);
  // Signing out does not wait for downloads.
  lifecycle.signOut.subscribe(() => void cache.getState().sync());
  return cache;
}
