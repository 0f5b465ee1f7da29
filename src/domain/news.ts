import type { NewsItem } from '../services/api/generated';

/** An item older than this is not marked, so that a new resident does not face a wall of marks. */
const UNREAD_PERIOD_MS = 14 * 24 * 60 * 60 * 1000;

/** In the order of the news list. */
const prominences = ['alert', 'pinned', 'regular'] as const;

export type Prominence = (typeof prominences)[number];

/** Derived from the clock, so that an alert or a pin also ends on a phone that is offline. */
export function getProminence(item: NewsItem, now: Date): Prominence {
  if (item.urgentUntil && new Date(item.urgentUntil) > now) {
    return 'alert';
  }
  const isPinned = item.pinned && (!item.pinnedUntil || new Date(item.pinnedUntil) > now);
  return isPinned ? 'pinned' : 'regular';
}

export function getPublishTime(item: NewsItem): string {
  return item.publishAt ?? item.updatedAt;
}

/** Newest first, with the server's tie-break. */
export function compareByPublishTime(first: NewsItem, second: NewsItem): number {
  const difference = Date.parse(getPublishTime(second)) - Date.parse(getPublishTime(first));
  return difference || (first.id < second.id ? 1 : -1);
}

export function sortNews(items: NewsItem[], now: Date): NewsItem[] {
  const getRank = (item: NewsItem): number => prominences.indexOf(getProminence(item, now));
  return [...items].sort(
    (first, second) => getRank(first) - getRank(second) || compareByPublishTime(first, second),
  );
}

/** A null `villageId` matches every item, and a current alert matches every village. */
export function matchesVillage(item: NewsItem, villageId: string | null, now: Date): boolean {
  return (
    villageId === null ||
    item.villageIds.length === 0 ||
    item.villageIds.includes(villageId) ||
    getProminence(item, now) === 'alert'
  );
}

export function isUnread(item: NewsItem, readIds: string[], now: Date): boolean {
  const ageMs = now.getTime() - Date.parse(getPublishTime(item));
  return ageMs < UNREAD_PERIOD_MS && !readIds.includes(item.id);
}
