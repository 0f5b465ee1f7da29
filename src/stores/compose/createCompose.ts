import type { PostCategory } from '../../services/api/generated';
import type { Board } from '../board/createBoard';
import type { Core } from '../createCore';
import { createDraftStore, type DraftStore } from './createDraftStore';
import { createSubmissionStore, type SubmissionStore } from './createSubmissionStore';
import { persistDrafts } from './persistDrafts';

export interface Compose {
  drafts: DraftStore;
  submissions: SubmissionStore;
  /** Prepares the signed-in user's draft. One that has content keeps its own category. */
  openDraft: (category: PostCategory | undefined) => void;
  /** Removes the signed-in user's draft and its file. */
  discardDraft: () => Promise<void>;
}

export function createCompose(core: Core, board: Board): Compose {
  const { lifecycle, session } = core;
  const drafts = createDraftStore(core);
  const submissions = createSubmissionStore(core, drafts, board);

  function openDraft(category: PostCategory | undefined): void {
    const { user } = session.getState();
    if (submissions.getState().submission?.stage === 'published') {
      submissions.getState().clearResult();
    }
    if (user) {
      drafts.getState().openDraft(user.id, category);
    }
  }

  async function discardDraft(): Promise<void> {
    const { user } = session.getState();
    submissions.getState().clearResult();
    if (user) {
      await drafts.getState().removeDraft(user.id);
    }
  }

  async function removeAllDrafts(): Promise<void> {
    await Promise.all(Object.keys(drafts.getState().drafts).map(drafts.getState().removeDraft));
  }

  lifecycle.restore.subscribe(() => persistDrafts(core, drafts));
  lifecycle.explicitSignOut.subscribe(removeAllDrafts);
  return { drafts, submissions, openDraft, discardDraft };
}
