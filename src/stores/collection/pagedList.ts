import type { ApiError } from '../../services/api/ApiError';

export interface PagedListState {
  ids: string[];
  /**
   * How many of `ids` the server has confirmed since the last refresh began. The rest come from
   * the cache or an earlier load, and stay on screen until paging reaches them.
   */
  confirmedCount: number;
  /** Continues after the confirmed ids. Null at the end of the list and before the first page. */
  nextCursor: string | null;
  activity: 'idle' | 'refreshing' | 'loadingMore';
  /** The failure of the latest request. */
  error?: ApiError;
  /** When the first page last arrived. Undefined until it has. */
  syncedAt?: string;
}

export const unloadedList: PagedListState = {
  ids: [],
  confirmedCount: 0,
  nextCursor: null,
  activity: 'idle',
};

/** Appends a page to the confirmed ids, replacing the unconfirmed ids that it covers. */
export function mergePage(
  list: PagedListState,
  pageIds: string[],
  nextCursor: string | null,
): PagedListState {
  const confirmedIds = new Set([...list.ids.slice(0, list.confirmedCount), ...pageIds]);
  const unconfirmedIds = list.ids.slice(list.confirmedCount);
  const lastCoveredIndex = pageIds
    .map(id => unconfirmedIds.indexOf(id))
    .filter(index => index >= 0)
    .at(-1);
  const remainingIds =
    nextCursor === null
      ? []
      : unconfirmedIds.slice((lastCoveredIndex ?? -1) + 1).filter(id => !confirmedIds.has(id));

  return {
    ...list,
    ids: [...confirmedIds, ...remainingIds],
    confirmedCount: confirmedIds.size,
    nextCursor,
  };
}

export function prependId(list: PagedListState, id: string): PagedListState {
  return list.ids.includes(id)
    ? list
    : { ...list, ids: [id, ...list.ids], confirmedCount: list.confirmedCount + 1 };
}

export function removeIds(list: PagedListState, ids: ReadonlySet<string>): PagedListState {
  const isKept = (id: string): boolean => !ids.has(id);
  return list.ids.every(isKept)
    ? list
    : {
        ...list,
        ids: list.ids.filter(isKept),
        confirmedCount: list.ids.slice(0, list.confirmedCount).filter(isKept).length,
      };
}
