import type { WasteCollection } from '../services/api/generated';
import { countDays } from './wallClock';

/** Providers publish next year's calendar in about this period before the current one ends. */
const EXPIRY_WARNING_DAY_COUNT = 30;

interface CollectionMonth {
  firstDate: string;
  collections: WasteCollection[];
}

/** The months of one village from `startDate` on. `collections` must be in date order. */
export function listCollectionMonths(
  collections: WasteCollection[],
  villageId: string | undefined,
  startDate: string,
): CollectionMonth[] {
  const months = new Map<string, WasteCollection[]>();
  for (const collection of collections) {
    if (collection.villageId === villageId && collection.date >= startDate) {
      const firstDate = `${collection.date.slice(0, 7)}-01`;
      months.set(firstDate, [...(months.get(firstDate) ?? []), collection]);
    }
  }
  return [...months].map(([firstDate, items]) => ({ firstDate, collections: items }));
}

export function getCalendarStatus(
  lastDate: string,
  today: string,
): 'current' | 'expiring' | 'expired' {
  if (lastDate < today) {
    return 'expired';
  }
  return countDays(today, lastDate) <= EXPIRY_WARNING_DAY_COUNT ? 'expiring' : 'current';
}
