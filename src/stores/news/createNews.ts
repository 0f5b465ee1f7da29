import { createSerialTask } from '../../utils/createSerialTask';
import { pickItems } from '../collection/pickItems';
import type { Core } from '../createCore';
import { createFileCache, type FileCache } from '../createFileCache';
import { createNewsStore, type NewsQuery, type NewsStore } from './createNewsStore';
import { listRetainedFiles } from './listRetainedFiles';
import { syncOfflineNews } from './syncOfflineNews';

const MAX_FILE_BYTES = 100 * 1000 * 1000;

export interface News {
  store: NewsStore;
  files: FileCache;
  /** Resolves with the feed's first page, while the offline copy goes on updating. Never rejects. */
  refresh: () => Promise<void>;
  /** A saved item stays on the phone with its files, however old it gets. */
  toggleSaved: (id: string) => void;
}

export function getFeedQuery(villageId: string | null, showsAllVillages: boolean): NewsQuery {
  return { villageId: showsAllVillages ? null : villageId, search: '' };
}

/** The news store with its files, kept current for offline reading. */
export function createNews(core: Core): News {
  const { adapters, api, connectivity, lifecycle, settings } = core;
  const store = createNewsStore(core);
  const files = createFileCache({
    files: adapters.files,
    directory: 'news',
    maxBytes: MAX_FILE_BYTES,
    getRetainedFiles() {
      const { items, savedIds, offlineIds } = store.getState();
      const { isMetered } = connectivity.getState();
      return listRetainedFiles(pickItems(items, savedIds), pickItems(items, offlineIds), isMetered);
    },
  });
  const syncItems = createSerialTask(() => syncOfflineNews(api, store));

  async function syncOfflineCopy(): Promise<void> {
    // What a failed sync has missed is fetched by the next one.
    await Promise.allSettled([syncItems()]);
    await files.getState().sync();
  }

  /** Resolves to whether the first page has arrived. */
  async function refreshFeed(): Promise<boolean> {
    const query = getFeedQuery(settings.getState().villageId, store.getState().showsAllVillages);
    await store.getState().refresh(query);
    const { ids, confirmedCount, error, syncedAt } = store.getState().getList(query);
    if (error || !syncedAt) {
      return false;
    }
    store.setState(({ offlineIds }) => ({
      syncedAt,
      // The first page can be read offline even if the rest of the first sync never finishes.
      offlineIds: offlineIds.length > 0 ? offlineIds : ids.slice(0, confirmedCount),
    }));
    return true;
  }

  async function refresh(): Promise<void> {
    if (await refreshFeed()) {
      void syncOfflineCopy();
    }
  }

  function toggleSaved(id: string): void {
    const { savedIds } = store.getState();
    const otherIds = savedIds.filter(savedId => savedId !== id);
    store.setState({ savedIds: savedIds.includes(id) ? otherIds : [id, ...otherIds] });
    void files.getState().sync();
  }

  lifecycle.restore.subscribe(files.getState().restore);
  lifecycle.sync.subscribe(refresh);
  lifecycle.backgroundSync.subscribe(async () => (await refreshFeed()) && syncOfflineCopy());

  return { store, files, refresh, toggleSaved };
}
