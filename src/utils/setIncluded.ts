/** Returns `items` with or without `item`, for a list of checkboxes. */
export function setIncluded<Item>(items: Item[], item: Item, isIncluded: boolean): Item[] {
  const otherItems = items.filter(other => other !== item);
  return isIncluded ? [...otherItems, item] : otherItems;
}
