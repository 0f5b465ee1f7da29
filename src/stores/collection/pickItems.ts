/** The items of `ids` that are present, each once, in the order of `ids`. */
export function pickItems<Item>(items: Record<string, Item>, ids: string[]): Item[] {
  return [...new Set(ids)].flatMap(id => items[id] ?? []);
}
