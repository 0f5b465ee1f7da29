import { draftSchema } from '../../domain/draft';
import type { Core } from '../createCore';
import { persistRecord } from '../persistStore';
import { DRAFT_DIRECTORY, type DraftStore } from './createDraftStore';

/** Restores the drafts, keeps them stored, and reconciles them with their files. */
export async function persistDrafts(
  { adapters: { files }, persistence }: Core,
  store: DraftStore,
): Promise<void> {
  await persistRecord(persistence, store, {
    prefix: 'draft:',
    version: 1,
    schema: draftSchema,
    select: state => state.drafts,
    restore: drafts => ({ drafts }),
  });

  const unusedNames = new Set((await files.list(DRAFT_DIRECTORY)).map(file => file.name));
  for (const { authorId, media } of Object.values(store.getState().drafts)) {
    // A phone that was restored from a backup has the draft without its file.
    if (media && !unusedNames.delete(media.fileName)) {
      store.getState().updateDraft(authorId, { media: undefined });
    }
  }
  await Promise.all([...unusedNames].map(name => files.remove(name)));
}
