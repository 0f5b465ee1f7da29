import type { WasteCollection, WasteType } from '../services/api/generated';

export interface CollectionDay {
  /** `YYYY-MM-DD`. */
  date: string;
  types: WasteType[];
}

/** The days of one village from `startDate` on. `collections` must be in date order. */
export function listCollectionDays(
  collections: WasteCollection[],
  villageId: string,
  startDate: string,
): CollectionDay[] {
  const typesByDate = new Map<string, WasteType[]>();
  for (const { date, type, villageId: collectionVillageId } of collections) {
    if (collectionVillageId === villageId && date >= startDate) {
      typesByDate.set(date, [...(typesByDate.get(date) ?? []), type]);
    }
  }
  return [...typesByDate].map(([date, types]) => ({ date, types }));
}
