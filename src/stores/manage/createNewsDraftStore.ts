import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { isLocalFile, zNewsForm, type LocalFile } from '../../domain/newsForm/NewsForm';
import type { PickedFile } from '../../platform/Pickers';
import { zNewsItem } from '../../services/api/generated/zod.gen';
import type { Core } from '../createCore';
import { persistState } from '../persistStore';

const FILE_DIRECTORY = 'news-drafts';

/** The key of the draft that the editor opens without an item's id. */
export const NEW_ITEM_KEY = 'new';

const zNewsDraft = z.object({
  form: zNewsForm,
  /** The stored version that `form` started from. Absent for a new item. */
  base: zNewsItem.optional(),
  /** Makes a repeated save of a new item create it once, also after a restart. */
  idempotencyKey: z.string(),
});

/** Work that has not reached the server. It is unrelated to an item of the status `draft`. */
export type NewsDraft = z.infer<typeof zNewsDraft>;

export interface NewsDraftState {
  ownerId?: string;
  /** By the item's id, or `NEW_ITEM_KEY`. */
  drafts: Record<string, NewsDraft>;
  putDraft: (key: string, draft: NewsDraft) => void;
  removeDraft: (key: string) => void;
  /** Keeps a picked file for as long as a draft refers to it. */
  importFile: (file: PickedFile, extension: 'jpg' | 'pdf') => Promise<LocalFile>;
}

export type NewsDraftStore = StoreApi<NewsDraftState>;

/** The editor's unsaved work. It outlasts a restart and an expired session. */
export function createNewsDraftStore(core: Core): NewsDraftStore {
  const { lifecycle, persistence, session } = core;
  const { files } = core.adapters;

  const store = createStore<NewsDraftState>((set, get) => ({
    drafts: {},
    putDraft(key, draft) {
      const { user } = session.getState();
      set({ ownerId: user?.id ?? get().ownerId, drafts: { ...get().drafts, [key]: draft } });
    },
    removeDraft(key) {
      const { [key]: _, ...drafts } = get().drafts;
      set({ drafts });
      void Promise.allSettled([removeUnusedFiles()]);
    },
    async importFile(file, extension) {
      const id = createUuid();
      const { name } = await files.importFile(file, `${FILE_DIRECTORY}/${id}.${extension}`);
      return { id, fileName: name };
    },
  }));

  async function removeUnusedFiles(): Promise<void> {
    const storedFiles = await files.list(FILE_DIRECTORY);
    const usedNames = Object.values(store.getState().drafts)
      .flatMap(({ form }) => [...form.images, ...form.attachments])
      .filter(isLocalFile)
      .map(file => file.fileName);
    const unusedFiles = storedFiles.filter(({ name }) => !usedNames.includes(name));
    await Promise.all(unusedFiles.map(({ name }) => files.remove(name)));
  }

  async function clearDrafts(): Promise<void> {
    store.setState({ ownerId: undefined, drafts: {} });
    await Promise.allSettled([removeUnusedFiles()]);
  }

  function clearDraftsOfOtherUser(): void {
    const { user } = session.getState();
    const { ownerId } = store.getState();
    if (user && ownerId && user.id !== ownerId) {
      void clearDrafts();
    }
  }

  lifecycle.restore.subscribe(async () => {
    await persistState(persistence, store, {
      key: 'newsDrafts',
      version: 1,
      schema: z.object({
        ownerId: z.string().optional(),
        drafts: z.record(z.string(), zNewsDraft),
      }),
      select: ({ ownerId, drafts }) => ({ ownerId, drafts }),
    });
    clearDraftsOfOtherUser();
  });
  session.subscribe(clearDraftsOfOtherUser);
  lifecycle.explicitSignOut.subscribe(clearDrafts);
  return store;
}
