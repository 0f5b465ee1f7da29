import type { Post, PostCategory, ReportStatus } from '../services/api/generated';
import { matchesSearch } from './matchesSearch';
import { isAuthor, isOpenReport } from './posts';

export interface FeedFilter {
  category?: PostCategory;
  status?: ReportStatus;
  /** Newest first if undefined. */
  order?: 'hearts';
  search?: string;
}

/** Names a list of posts. Only the feed takes a filter. */
export interface PostQuery extends FeedFilter {
  source: 'feed' | 'ownPosts' | 'openReports';
}

export const ownPostsQuery: PostQuery = { source: 'ownPosts' };
export const openReportsQuery: PostQuery = { source: 'openReports' };

/** Equal queries have equal keys, whatever the order of their properties. */
export function encodePostQuery({ source, category, status, order, search }: PostQuery): string {
  return JSON.stringify({ source, category, status, order, search });
}

export function decodePostQuery(key: string): PostQuery {
  return JSON.parse(key) as PostQuery;
}

/** Whether `filter` asks for more than a category. */
export function isRefined({ status, order, search }: FeedFilter): boolean {
  return Boolean(status ?? order ?? search);
}

function matchesPostSearch({ text, report }: Post, search: string): boolean {
  return matchesSearch(text, search) || search.replace(/^#/, '') === report?.number.toString();
}

/** The server's rule for each list, for posts that arrive as events and for offline use. */
export function matchesPostQuery(post: Post, query: PostQuery, userId?: string): boolean {
  const { source, category, status, search } = query;
  if (source === 'ownPosts') {
    return isAuthor(post, userId);
  }
  return (
    post.visibility === 'visible' &&
    (source !== 'openReports' || isOpenReport(post)) &&
    (!category || post.category === category) &&
    (!status || post.report?.status === status) &&
    (!search || matchesPostSearch(post, search))
  );
}

export function comparePosts(first: Post, second: Post, order: FeedFilter['order']): number {
  const heartDifference = order === 'hearts' ? second.heartCount - first.heartCount : 0;
  return heartDifference || Date.parse(second.createdAt) - Date.parse(first.createdAt);
}
