import { createStore } from 'zustand';

import { buildPage } from '../../../test/builders/buildPage';
import { createDeferred } from '../../../test/createDeferred';
import { systemClock } from '../../utils/Clock';
import { createCollection, type Collection } from './createCollection';

type Item = { id: string };
type Page = { items: Item[]; nextCursor: string | null };

/** Each letter of `ids` is one item. */
const buildLetterPage = (ids: string, nextCursor: string | null = null): Page =>
  buildPage(
    [...ids].map(id => ({ id })),
    nextCursor,
  );

function setUpCollection(revalidatedCount = 0) {
  const fetchPage = jest.fn<Promise<Page>, unknown[]>();
  const store = createStore<Collection<Item, string>>((set, get) =>
    createCollection<Item, string>(set, get, {
      clock: systemClock,
      getId: item => item.id,
      getListKey: query => query,
      fetchPage,
      revalidatedCount,
    }),
  );
  const { refresh, loadMore, getList, removeItems } = store.getState();
  return {
    store,
    fetchPage,
    removeItems,
    queuePages: (...pages: (Page | Promise<Page>)[]) =>
      pages.forEach(page => fetchPage.mockResolvedValueOnce(page)),
    refresh: () => refresh('all'),
    loadMore: () => loadMore('all'),
    getIds: () => getList('all').ids.join(''),
  };
}

async function setUpLoadedCollection(revalidatedCount?: number) {
  const context = setUpCollection(revalidatedCount);
  context.queuePages(buildLetterPage('bcd', '1'), buildLetterPage('efg', '2'));
  await context.refresh();
  await context.loadMore();
  return context;
}

it('lists an item once when pages overlap', async () => {
  const { queuePages, loadMore, getIds } = await setUpLoadedCollection();
  queuePages(buildLetterPage('ghi'));
  await loadMore();
  expect(getIds()).toBe('bcdefghi');
});

it('keeps the later pages on screen through a refresh', async () => {
  const { queuePages, refresh, getIds } = await setUpLoadedCollection();
  queuePages(buildLetterPage('abc', '1'));
  await refresh();
  expect(getIds()).toBe('abcdefg');
});

it('pages past the kept items after a refresh', async () => {
  const { queuePages, refresh, loadMore, getIds } = await setUpLoadedCollection();
  queuePages(buildLetterPage('abc', '1'), buildLetterPage('def', '2'), buildLetterPage('ghi'));
  await refresh();
  await loadMore();
  expect(getIds()).toBe('abcdefghi');
});

it('drops a deleted item from a later page when it revalidates', async () => {
  const { queuePages, refresh, getIds } = await setUpLoadedCollection(100);
  queuePages(buildLetterPage('bcd', '1'), buildLetterPage('egh', '2'));
  await refresh();
  expect(getIds()).toBe('bcdegh');
});

it('ignores the late response of a replaced request', async () => {
  const { queuePages, refresh, getIds } = setUpCollection();
  const latePage = createDeferred<Page>();
  queuePages(latePage.promise, buildLetterPage('b'));
  const firstRefresh = refresh();
  await refresh();
  latePage.resolve(buildLetterPage('a'));
  await firstRefresh;
  expect(getIds()).toBe('b');
});

it('does not bring back an item that was removed while its page was in flight', async () => {
  const { queuePages, refresh, removeItems, getIds } = setUpCollection();
  queuePages(buildLetterPage('ab'));
  const pendingRefresh = refresh();
  removeItems(['a']);
  await pendingRefresh;
  expect(getIds()).toBe('b');
});

it('keeps the list when a refresh fails', async () => {
  const { fetchPage, refresh, getIds } = await setUpLoadedCollection();
  fetchPage.mockRejectedValueOnce(new Error('Network Error'));
  await refresh();
  expect(getIds()).toBe('bcdefg');
});

it('keeps the reference of an unchanged item', async () => {
  const { store, queuePages, refresh } = await setUpLoadedCollection();
  const expected = store.getState().items.b;
  queuePages(buildLetterPage('abc', '1'));
  await refresh();
  expect(store.getState().items.b).toBe(expected);
});
