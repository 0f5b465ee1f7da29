import { createStore, type StoreApi } from 'zustand';

import type { CompleteDraft } from '../../domain/draft';
import { toApiError, type ApiError } from '../../services/api/ApiError';
import type { Board } from '../board/createBoard';
import type { Core } from '../createCore';
import type { DraftStore } from './createDraftStore';
import { publishDraft, type Publication } from './publishDraft';

export interface Submission {
  draft: CompleteDraft;
  /** From `publishing` on, the post may exist, so the resident can no longer cancel. */
  stage: 'uploading' | 'publishing' | 'published';
  /** Of the upload, from 0 to 1. */
  progress: number;
}

export type SubmissionFailure = ApiError | { kind: 'earlierVersionPublished' };

interface SubmissionState {
  submission?: Submission;
  /** Why the last submission has left the draft in place. */
  failure?: SubmissionFailure;
  /** Ignored during another submission, and unless the author is signed in. Never rejects. */
  submit: (draft: CompleteDraft) => Promise<void>;
  cancel: () => void;
  /** Forgets a published submission and a failure. */
  clearResult: () => void;
}

export type SubmissionStore = StoreApi<SubmissionState>;

/** Owns the upload, which therefore goes on when the resident leaves the screen. */
export function createSubmissionStore(
  core: Core,
  drafts: DraftStore,
  board: Board,
): SubmissionStore {
  const { i18n, session, toasts } = core;
  let controller: AbortController | undefined;

  const store = createStore<SubmissionState>(set => ({
    async submit(draft) {
      if (controller || draft.authorId !== session.getState().user?.id) {
        return;
      }
      controller = new AbortController();
      const { signal } = controller;
      set({ failure: undefined });
      try {
        const publication = await publishDraft(core, drafts, draft, {
          signal,
          onUploadProgress: progress => {
            // A throttled progress event can arrive after its request has ended.
            if (controller?.signal === signal) {
              set({ submission: { draft, stage: 'uploading', progress } });
            }
          },
          onUploaded: () => set({ submission: { draft, stage: 'publishing', progress: 1 } }),
        });
        await handlePublication(draft, publication);
      } catch (cause) {
        handleFailure(signal.aborted ? undefined : toApiError(cause));
      } finally {
        controller = undefined;
      }
    },
    cancel: () => controller?.abort(),
    clearResult() {
      if (!controller) {
        set({ submission: undefined, failure: undefined });
      }
    },
  }));

  async function handlePublication(draft: CompleteDraft, publication: Publication): Promise<void> {
    board.showCreatedPost(publication.post);
    if (publication.isEarlierVersion) {
      drafts.getState().resetRequest(draft.authorId);
      store.setState({ submission: undefined, failure: { kind: 'earlierVersionPublished' } });
      return;
    }
    const { report } = publication.post;
    const message = report
      ? i18n.t('compose.sent.report', { number: report.number })
      : i18n.t('compose.sent.post');
    toasts.getState().showSuccess(message);
    store.setState({ submission: { draft, stage: 'published', progress: 1 } });
    await drafts.getState().removeDraft(draft.authorId);
  }

  function handleFailure(failure: ApiError | undefined): void {
    store.setState({ submission: undefined, failure });
    if (failure) {
      toasts.getState().showError(i18n.t('compose.failure.toast'));
    }
  }

  // Synchronous, so that no later request of a submission carries another account's token.
  session.subscribe(({ user }, previousState) => {
    if (user?.id !== previousState.user?.id) {
      store.getState().cancel();
      store.getState().clearResult();
    }
  });
  return store;
}
