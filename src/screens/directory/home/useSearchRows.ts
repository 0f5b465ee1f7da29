import { useDeferredValue, useMemo } from 'react';

import { createDirectorySearch } from '../../../domain/directorySearch';
import { omitEndedEvents } from '../../../domain/events';
import { useTime } from '../../../hooks/useTime';
import type { PortalRow } from '../list/PortalList';
import { useDirectory } from '../useDirectory';

/** The matching categories, then the matching entries. Empty for an empty `search`. */
export function useSearchRows(search: string): PortalRow[] {
  const { now, timeZone } = useTime();
  const { categories, entries } = useDirectory();
  // The index is built after the grid has been painted, and before the first keystroke.
  const indexedEntries = useDeferredValue(entries, []);
  const searchDirectory = useMemo(
    () => createDirectorySearch(categories, indexedEntries),
    [categories, indexedEntries],
  );

  return useMemo(() => {
    const results = searchDirectory(search);
    return [
      ...results.categories.map((category): PortalRow => ({
        type: 'category',
        id: category.id,
        category,
      })),
      ...omitEndedEvents(results.entries, now, timeZone).map((entry): PortalRow => ({
        type: 'entry',
        id: entry.id,
        entry,
        category: categories.find(({ id }) => id === entry.categoryId),
      })),
    ];
  }, [searchDirectory, search, categories, now, timeZone]);
}
