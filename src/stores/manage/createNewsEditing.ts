import { hasStatus, toApiError } from '../../services/api/ApiError';
import type { NewsItem, NewsStatus, PushDelivery } from '../../services/api/generated';
import type { Core } from '../createCore';
import type { News } from '../news/createNews';
import { createManagedList, type ManagedListStore } from './createManagedList';
import { createNewsDraftStore, type NewsDraftStore } from './createNewsDraftStore';
import { createNewsWriter, type WriteNews } from './createNewsWriter';
import type { SummaryStore } from './createSummaryStore';

/** Each call rejects with the API's error. */
export interface NewsEditing {
  list: ManagedListStore<NewsItem, NewsStatus>;
  drafts: NewsDraftStore;
  fetchItem: (id: string) => Promise<NewsItem>;
  /** The number of phones that a push reaches. No `villageIds` means all villages. */
  fetchAudienceSize: (villageIds: string[]) => Promise<number>;
  fetchDelivery: (id: string) => Promise<PushDelivery>;
  /** Removes the draft under `key` once it is saved. Every other outcome keeps it. */
  saveDraft: (key: string, ...args: Parameters<WriteNews>) => ReturnType<WriteNews>;
  deleteItem: (key: string, id: string) => Promise<void>;
}

export function createNewsEditing(core: Core, news: News, summary: SummaryStore): NewsEditing {
  const { api } = core;
  const drafts = createNewsDraftStore(core);
  const writeNews = createNewsWriter(core);
  const list = createManagedList<NewsItem, NewsStatus>(core, {
    getId: item => item.id,
    fetchPage: async (status, cursor, signal) =>
      (await api.listManagedNews({ query: { status, cursor }, signal })).data,
  });

  function finishEditing(key: string): void {
    drafts.getState().removeDraft(key);
    void news.refresh();
    void summary.getState().refresh();
  }

  function showSavedItem(item: NewsItem): void {
    const { items, putItems, removeFromList, prependToList } = list.getState();
    const previousStatus = items[item.id]?.status;
    if (previousStatus && previousStatus !== item.status) {
      removeFromList(previousStatus, item.id);
    }
    putItems([item]);
    prependToList(item.status, item.id);
  }

  return {
    list,
    drafts,
    async fetchItem(id) {
      const { data: item } = await api.getManagedNews({ path: { id } });
      list.getState().putItems([item]);
      return item;
    },
    fetchDelivery: async id => (await api.getNewsDelivery({ path: { id } })).data,
    async fetchAudienceSize(villageIds) {
      const query = villageIds.length > 0 ? { villageIds } : {};
      return (await api.getPushAudience({ query })).data.deviceCount;
    },
    async saveDraft(key, draft, status, onProgress) {
      drafts.getState().putDraft(key, draft);
      const result = await writeNews(draft, status, onProgress);
      if (result.outcome === 'saved') {
        showSavedItem(result.item);
        finishEditing(key);
      }
      return result;
    },
    async deleteItem(key, id) {
      try {
        await api.deleteNews({ path: { id } });
      } catch (error) {
        // A retry after a lost response finds the item gone.
        if (!hasStatus(toApiError(error), 404)) {
          throw error;
        }
      }
      list.getState().removeItems([id]);
      finishEditing(key);
    },
  };
}
