import { useDeferredValue, useMemo } from 'react';

import { createDirectorySearch } from '../../../domain/directorySearch';
import type { DirectoryEntry } from '../../../services/api/generated';
import type { DirectoryData } from '../../../stores/directory/createDirectory';

/** All entries while `text` is blank. The index is built only when a search starts. */
export function useMatchingEntries(
  { categories, entries }: DirectoryData,
  text: string,
): DirectoryEntry[] {
  const query = useDeferredValue(text.trim());
  const isSearching = query !== '';
  const search = useMemo(
    () => (isSearching ? createDirectorySearch(categories, entries) : undefined),
    [isSearching, categories, entries],
  );
  return useMemo(() => search?.(query).entries ?? entries, [search, query, entries]);
}
