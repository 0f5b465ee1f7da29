import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand';

import { tileManifest } from '../../config/tileManifest';
import { hasContent, type Draft } from '../../domain/draft';
import { isWithinBounds } from '../../domain/geography';
import type { PickedMedia } from '../../platform/Pickers';
import type { PostCategory } from '../../services/api/generated';
import type { Core } from '../createCore';

export const DRAFT_DIRECTORY = 'drafts';

export type LocateResult = 'located' | 'denied' | 'unavailable' | 'outsideMap';

interface DraftState {
  /** By author id, so that a draft outlasts its session and no other account sees it. */
  drafts: Record<string, Draft>;
  /** Starts a draft in `category`, unless the author has one with content. */
  openDraft: (authorId: string, category: PostCategory | undefined) => void;
  /** Does nothing if the author has no draft. */
  updateDraft: (authorId: string, changes: Partial<Draft>) => void;
  /** Moves `file` into the app's own storage. Rejects if that fails. */
  attachMedia: (authorId: string, file: PickedMedia) => Promise<void>;
  removeMedia: (authorId: string) => Promise<void>;
  /** Moves the pin to the phone's position. Prompts for the permission if it is undetermined. */
  locatePin: (authorId: string) => Promise<LocateResult>;
  /** Makes the next submission a new request, with a new upload and a new idempotency key. */
  resetRequest: (authorId: string) => void;
  removeDraft: (authorId: string) => Promise<void>;
}

export type DraftStore = StoreApi<DraftState>;

export function createDraftStore({ adapters: { files, location } }: Core): DraftStore {
  /** A file that stays behind is removed on the next launch. */
  async function removeFile(draft: Draft | undefined): Promise<void> {
    if (draft?.media) {
      await Promise.allSettled([files.remove(draft.media.fileName)]);
    }
  }

  return createStore<DraftState>((set, get) => ({
    drafts: {},
    openDraft(authorId, category) {
      const { drafts } = get();
      if (!drafts[authorId] || !hasContent(drafts[authorId])) {
        const draft = { authorId, category, idempotencyKey: createUuid(), text: '' };
        set({ drafts: { ...drafts, [authorId]: draft } });
      }
    },
    updateDraft(authorId, changes) {
      const { drafts } = get();
      if (drafts[authorId]) {
        set({ drafts: { ...drafts, [authorId]: { ...drafts[authorId], ...changes } } });
      }
    },
    async attachMedia(authorId, file) {
      // iOS's player recognizes a video's format by its extension.
      const extension = /\.\w+$/.exec(file.fileName)?.[0] ?? '';
      const fileName = `${DRAFT_DIRECTORY}/${createUuid()}${extension}`;
      await files.importFile(file, fileName);
      get().updateDraft(authorId, {
        media: { type: file.type, mimeType: file.mimeType, fileName },
      });
    },
    async removeMedia(authorId) {
      const draft = get().drafts[authorId];
      get().updateDraft(authorId, { media: undefined });
      await removeFile(draft);
    },
    async locatePin(authorId) {
      const previousPin = get().drafts[authorId]?.pin;
      const result = await location.getCurrentPosition();
      if (result.status !== 'located') {
        return result.status;
      }
      if (!isWithinBounds(result.position, tileManifest.bounds)) {
        return 'outsideMap';
      }
      // A fix can take seconds, and must not undo what the resident has chosen since.
      if (get().drafts[authorId]?.pin === previousPin) {
        get().updateDraft(authorId, { pin: { position: result.position, source: 'device' } });
      }
      return 'located';
    },
    resetRequest(authorId) {
      const media = get().drafts[authorId]?.media;
      get().updateDraft(authorId, {
        idempotencyKey: createUuid(),
        media: media && { ...media, uploadedId: undefined },
      });
    },
    async removeDraft(authorId) {
      const { [authorId]: draft, ...drafts } = get().drafts;
      set({ drafts });
      await removeFile(draft);
    },
  }));
}
