import { dequal } from 'dequal';
import { shallow } from 'zustand/shallow';

/**
 * Returns `fetchedItems` with the cached reference of each unchanged item, or `cachedItems` itself
 * if nothing has changed, so that a sync renders, indexes and persists only what is new.
 */
export function reuseEqualItems<Item extends { id: string }>(
  cachedItems: Item[],
  fetchedItems: Item[],
): Item[] {
  const cachedItemsById = new Map(cachedItems.map(item => [item.id, item]));
  const items = fetchedItems.map(item => {
    const cachedItem = cachedItemsById.get(item.id);
    return cachedItem && dequal(cachedItem, item) ? cachedItem : item;
  });
  return shallow(items, cachedItems) ? cachedItems : items;
}
