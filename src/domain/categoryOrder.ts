import type { Category } from '../services/api/generated';

/** Sorts by `orderedIds`. Categories that it lacks, such as a colleague's new one, come last. */
export function sortCategories(categories: Category[], orderedIds: string[]): Category[] {
  const getIndex = ({ id }: Category): number =>
    orderedIds.includes(id) ? orderedIds.indexOf(id) : orderedIds.length;
  return [...categories].sort((first, second) => getIndex(first) - getIndex(second));
}

export function moveId(ids: string[], id: string, targetIndex: number): string[] {
  const otherIds = ids.filter(otherId => otherId !== id);
  return [...otherIds.slice(0, targetIndex), id, ...otherIds.slice(targetIndex)];
}
