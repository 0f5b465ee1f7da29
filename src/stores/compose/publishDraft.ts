import { isComplete, isCreatedFrom, toPostInput, type CompleteDraft } from '../../domain/draft';
import { toApiError } from '../../services/api/ApiError';
import type { Post } from '../../services/api/generated';
import type { Core } from '../createCore';
import type { DraftStore } from './createDraftStore';

/** The server has removed the unused upload, or the author the post of an unanswered attempt. */
const STALE_REQUEST_CODES = ['media_not_attachable', 'not_found'];

export interface PublishOptions {
  signal: AbortSignal;
  onUploadProgress: (fraction: number) => void;
  onUploaded: () => void;
}

export interface Publication {
  post: Post;
  /** An attempt whose response was lost has created `post`, and the draft has changed since. */
  isEarlierVersion: boolean;
}

/** Uploads the draft's file unless the server has it, then creates the post. */
export async function publishDraft(
  core: Core,
  drafts: DraftStore,
  draft: CompleteDraft,
  options: PublishOptions,
): Promise<Publication> {
  try {
    return await sendRequest(core, drafts, draft, options);
  } catch (cause) {
    const error = toApiError(cause);
    if (error.kind !== 'rejected' || !STALE_REQUEST_CODES.includes(error.code)) {
      throw cause;
    }
    drafts.getState().resetRequest(draft.authorId);
    const resetDraft = drafts.getState().drafts[draft.authorId];
    if (!resetDraft || !isComplete(resetDraft)) {
      throw cause;
    }
    return sendRequest(core, drafts, resetDraft, options);
  }
}

async function sendRequest(
  { api, persistence, uploads }: Core,
  drafts: DraftStore,
  draft: CompleteDraft,
  { signal, onUploadProgress, onUploaded }: PublishOptions,
): Promise<Publication> {
  const { authorId, idempotencyKey, media } = draft;
  let { uploadedId } = media;
  if (!uploadedId) {
    onUploadProgress(0);
    const request = await uploads.prepareRequest({
      ...media,
      signal,
      onProgress: onUploadProgress,
    });
    uploadedId = (await api.uploadMedia(request)).data.id;
    drafts.getState().updateDraft(authorId, { media: { ...media, uploadedId } });
  }
  onUploaded();

  // If the app is killed during the call, the next launch must repeat it with the same key.
  await persistence.flush();
  const body = toPostInput(draft, uploadedId);
  const headers = { 'Idempotency-Key': idempotencyKey };
  const { data: post } = await api.createPost({ body, headers, signal });
  return { post, isEarlierVersion: !isCreatedFrom(post, body) };
}
