import { differenceInHours } from 'date-fns/differenceInHours';

import type { Post, PostCategory } from '../services/api/generated';

const EDIT_WINDOW_HOURS = 24;

/** Posts of these categories go to the town hall, and have a number and a status. */
export function isReportCategory(category: PostCategory | undefined): boolean {
  return category === 'idea' || category === 'defect';
}

export function isOpenReport({ report }: Post): boolean {
  return (report?.status === 'received' || report?.status === 'in_progress') && !report.withdrawn;
}

export function isAuthor(post: Post, userId: string | undefined): boolean {
  return userId !== undefined && post.authorId === userId;
}

export function isWithinEditWindow(post: Post, now: Date): boolean {
  return differenceInHours(now, post.createdAt) < EDIT_WINDOW_HOURS;
}

/** Whether other residents can heart, share and flag `post`. */
export function acceptsReactions(post: Post): boolean {
  return post.visibility === 'visible' && !post.report?.withdrawn;
}

/** A report that has an official reply is withdrawn instead of deleted. */
export function isWithdrawnOnDelete(post: Post): boolean {
  return Boolean(post.report?.officialReply);
}

export type Heart = Pick<Post, 'hearted' | 'heartCount'>;

/** Returns the server's heart state with a tap applied that the server has not confirmed yet. */
export function applyPendingHeart({ hearted, heartCount }: Heart, pending = hearted): Heart {
  return {
    hearted: pending,
    heartCount: Math.max(0, heartCount + Number(pending) - Number(hearted)),
  };
}
