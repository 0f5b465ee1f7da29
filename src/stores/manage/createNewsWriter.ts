import { isLocalFile, type NewsForm } from '../../domain/newsForm/NewsForm';
import { matchesNewsInput, toNewsInput } from '../../domain/newsForm/newsInput';
import { hasStatus, toApiError } from '../../services/api/ApiError';
import type { NewsInput, NewsItem, NewsStatus } from '../../services/api/generated';
import type { Core } from '../createCore';
import type { NewsDraft } from './createNewsDraftStore';

const FIRST_VERSION = 1;

export type NewsConflict =
  /** A colleague or the schedule has saved `item` in between. */
  { outcome: 'changed'; item: NewsItem } | { outcome: 'deleted' };

export type SaveResult = { outcome: 'saved'; item: NewsItem } | NewsConflict;

/** `onProgress` receives the uploaded share of the files, from 0 to 1. */
export type WriteNews = (
  draft: NewsDraft,
  status: NewsStatus,
  onProgress?: (fraction: number) => void,
) => Promise<SaveResult>;

/** Uploads a draft's files and writes its item. Rejects with any API error but a conflict. */
export function createNewsWriter({ api, municipality, uploads }: Core): WriteNews {
  /** The server's id for each uploaded local file, so that a second attempt skips it. */
  const uploadIds = new Map<string, string>();

  const matchesInput = (item: NewsItem, input: NewsInput): boolean =>
    matchesNewsInput(item, input, municipality.getState().timeZone);

  async function uploadFiles(
    form: NewsForm,
    onProgress?: (fraction: number) => void,
  ): Promise<void> {
    const pendingFiles = [...form.images, ...form.attachments]
      .filter(isLocalFile)
      .filter(file => !uploadIds.has(file.id));

    for (const [index, file] of pendingFiles.entries()) {
      const isImage = 'description' in file;
      const request = await uploads.prepareRequest({
        fileName: file.fileName,
        mimeType: isImage ? 'image/jpeg' : 'application/pdf',
        onProgress: fraction => onProgress?.((index + fraction) / pendingFiles.length),
      });
      const { data } = await (isImage ? api.uploadMedia(request) : api.uploadAttachment(request));
      uploadIds.set(file.id, data.id);
    }
  }

  async function updateItem(id: string, version: number, input: NewsInput): Promise<SaveResult> {
    try {
      const { data: item } = await api.updateNews({ path: { id }, body: { ...input, version } });
      return { outcome: 'saved', item };
    } catch (error) {
      if (!hasStatus(toApiError(error), 409)) {
        throw error;
      }
      const { data: item } = await api.getManagedNews({ path: { id } });
      // A retry after a lost response conflicts with its own first attempt.
      return { outcome: matchesInput(item, input) ? 'saved' : 'changed', item };
    }
  }

  async function createItem(idempotencyKey: string, input: NewsInput): Promise<SaveResult> {
    const headers = { 'Idempotency-Key': idempotencyKey };
    const { data: item } = await api.createNews({ headers, body: input });
    // A repeated key answers with the first attempt's item, which lacks any later edit.
    return matchesInput(item, input)
      ? { outcome: 'saved', item }
      : updateItem(item.id, FIRST_VERSION, input);
  }

  return async ({ form, base, idempotencyKey }, status, onProgress) => {
    await uploadFiles(form, onProgress);
    const input = toNewsInput(form, status, municipality.getState().timeZone, uploadIds);
    try {
      return await (base
        ? updateItem(base.id, base.version, input)
        : createItem(idempotencyKey, input));
    } catch (cause) {
      const error = toApiError(cause);
      if (hasStatus(error, 404)) {
        return { outcome: 'deleted' };
      }
      if (hasStatus(error, 422)) {
        // The server removes an upload that stays unattached for a day.
        uploadIds.clear();
      }
      throw cause;
    }
  };
}
