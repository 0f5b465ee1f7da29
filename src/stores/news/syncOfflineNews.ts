import type { BelfryApi, NewsVersion } from '../../services/api/generated';
import type { NewsStore } from './createNewsStore';

/** The contract's limit for the parameter `ids`. */
const MAX_IDS_PER_REQUEST = 20;

/** Fetches the newest items, and applies the server's edits and deletions to all cached ones. */
export async function syncOfflineNews(api: BelfryApi, store: NewsStore): Promise<void> {
  const { putItems, removeItems } = store.getState();

  async function fetchOutdatedItems(versions: NewsVersion[]): Promise<void> {
    const { items } = store.getState();
    const outdatedVersions = versions.filter(({ id, version }) => items[id]?.version !== version);
    for (const ids of splitIds(outdatedVersions.map(({ id }) => id))) {
      putItems((await api.listNews({ query: { ids } })).data.items);
    }
  }

  const newestVersions = (await api.getNewsManifest()).data.items;
  const offlineIds = newestVersions.map(({ id }) => id);
  // Both sets are kept until the new one is complete, so an interrupted sync loses nothing.
  store.setState(state => ({ offlineIds: [...new Set([...offlineIds, ...state.offlineIds])] }));
  await fetchOutdatedItems(newestVersions);

  const { items, savedIds } = store.getState();
  const knownIds = new Set([...Object.keys(items), ...savedIds]);
  const olderIds = [...knownIds].filter(id => !offlineIds.includes(id));
  // Sorted ids repeat the URL of the last sync, which the server can answer with a 304.
  for (const ids of splitIds(olderIds.sort())) {
    const versions = (await api.getNewsManifest({ query: { ids } })).data.items;
    removeItems(ids.filter(id => !versions.some(version => version.id === id)));
    await fetchOutdatedItems(versions);
  }
  store.setState({ offlineIds });
}

function splitIds(ids: string[]): string[][] {
  return Array.from({ length: Math.ceil(ids.length / MAX_IDS_PER_REQUEST) }, (_, index) =>
    ids.slice(index * MAX_IDS_PER_REQUEST, (index + 1) * MAX_IDS_PER_REQUEST),
  );
}
