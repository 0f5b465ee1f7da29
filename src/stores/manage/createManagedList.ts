import { createStore, type StoreApi } from 'zustand';

import { createCollection, type Collection } from '../collection/createCollection';
import type { Core } from '../createCore';
import { onEditorChange } from './onEditorChange';

const REVALIDATED_COUNT = 100;

export type ManagedListStore<Item, Query> = StoreApi<Collection<Item, Query>>;

type ManagedListOptions<Item, Query> = Pick<
  Parameters<typeof createCollection<Item, Query>>[2],
  'getId' | 'fetchPage'
>;

/** A collection that is held in memory only, and only while the same editor is signed in. */
export function createManagedList<Item, Query>(
  { clock, session }: Core,
  options: ManagedListOptions<Item, Query>,
): ManagedListStore<Item, Query> {
  const store = createStore<Collection<Item, Query>>((set, get) =>
    createCollection(set, get, {
      clock,
      getListKey: query => JSON.stringify(query),
      revalidatedCount: REVALIDATED_COUNT,
      ...options,
    }),
  );
  onEditorChange(session, store.getState().clear);
  return store;
}
