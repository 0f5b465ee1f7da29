import type { Category, DirectoryEntry } from '../services/api/generated';

interface EntrySection {
  category: Category;
  entries: DirectoryEntry[];
}

/** One section for each of `categories` that has entries, sorted by name. */
export function listEntrySections(
  categories: Category[],
  entries: DirectoryEntry[],
): EntrySection[] {
  const collator = new Intl.Collator();
  return categories
    .map(category => ({
      category,
      entries: entries
        .filter(entry => entry.categoryId === category.id)
        .sort((first, second) => collator.compare(first.name, second.name)),
    }))
    .filter(section => section.entries.length > 0);
}

export function countEntries(entries: DirectoryEntry[], categoryId: string): number {
  return entries.filter(entry => entry.categoryId === categoryId).length;
}
