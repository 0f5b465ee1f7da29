import { createStore, type StoreApi } from 'zustand';

import { IMPORT_TIMEOUT_MS, MAX_IMPORT_MEGABYTES } from '../../config/importLimits';
import type { Files } from '../../platform/Files';
import type { DocumentType, PickedFile } from '../../platform/Pickers';
import { toApiError, type ApiError } from '../../services/api/ApiError';
import type { UploadRequest } from '../../services/api/createUploads';
import type { ImportEncoding } from '../../services/api/generated';
import type { Core } from '../createCore';

const STORED_FILE_NAME = 'imports/picked.bin';

type ImportRequest<Options> = UploadRequest & {
  body: { options: Options };
  query: { encoding: ImportEncoding };
};

interface ImportDefinition<Options, Report> {
  documentTypes: DocumentType[];
  initialOptions: Options;
  /** Returns `options` without the parts that refer to the content of one file. */
  clearMapping: (options: Options) => Options;
  preview: (request: ImportRequest<Options>) => Promise<{ data: Report }>;
  apply: (request: ImportRequest<Options>) => Promise<{ data: Report }>;
}

export interface ImportState<Options, Report> {
  file?: Omit<PickedFile, 'uri'>;
  encoding: ImportEncoding;
  options: Options;
  /** The latest preview of `file`. It matches `options` only while `isPreviewing` is false. */
  preview?: Report;
  isPreviewing: boolean;
  previewError?: ApiError;
  /** Set once the import has been applied. */
  result?: Report;
  /** A cancelled or refused pick keeps the current file. Never rejects. */
  pickFile: () => Promise<void>;
  /** Requests a new preview with `changes`, and cancels the pending one. Never rejects. */
  updatePreview: (changes?: { options?: Options; encoding?: ImportEncoding }) => Promise<void>;
  apply: () => Promise<void>;
  /** Cancels the pending preview and removes the file from the phone. */
  dispose: () => Promise<void>;
}

export type ImportStore<Options, Report> = StoreApi<ImportState<Options, Report>>;

/** One import, from picking the file to its result. */
export function createImportStore<Options, Report>(
  { adapters: { documentPicker, files }, uploads, toasts, i18n }: Core,
  definition: ImportDefinition<Options, Report>,
): ImportStore<Options, Report> {
  let previewController: AbortController | undefined;

  return createStore<ImportState<Options, Report>>((set, get) => {
    async function prepareRequest(signal?: AbortSignal): Promise<ImportRequest<Options>> {
      const { file, options, encoding } = get();
      const request = await uploads.prepareRequest({
        fileName: STORED_FILE_NAME,
        mimeType: file?.mimeType ?? 'application/octet-stream',
        stallTimeoutMs: IMPORT_TIMEOUT_MS,
        signal,
      });
      return { ...request, body: { ...request.body, options }, query: { encoding } };
    }

    async function replaceFile(file: PickedFile): Promise<void> {
      previewController?.abort();
      const options = definition.clearMapping(get().options);
      set({ file: undefined, preview: undefined, result: undefined, encoding: 'utf-8', options });
      try {
        await files.importFile(file, STORED_FILE_NAME);
      } catch {
        toasts.getState().showError(i18n.t('imports.unreadable'));
        return;
      }
      set({ file });
      await get().updatePreview();
    }

    return {
      encoding: 'utf-8',
      options: definition.initialOptions,
      isPreviewing: false,

      async pickFile() {
        const { showError } = toasts.getState();
        const pick = await documentPicker.pickDocument(definition.documentTypes);
        if (pick.status === 'cancelled') {
          return;
        }
        if (pick.status === 'unavailable') {
          showError(i18n.t('imports.unreadable'));
        } else if (pick.file.sizeBytes > MAX_IMPORT_MEGABYTES * 2 ** 20) {
          showError(i18n.t('imports.tooLarge', { limit: MAX_IMPORT_MEGABYTES }));
        } else {
          await replaceFile(pick.file);
        }
      },

      async updatePreview(changes) {
        previewController?.abort();
        previewController = new AbortController();
        const { signal } = previewController;
        set({ ...changes, isPreviewing: true, previewError: undefined });
        const outcome = await prepareRequest(signal)
          .then(definition.preview)
          .then(
            ({ data }) => ({ preview: data }),
            (cause: unknown) => ({ previewError: toApiError(cause) }),
          );
        if (!signal.aborted) {
          set({ ...outcome, isPreviewing: false });
        }
      },

      async apply() {
        const { data } = await definition.apply(await prepareRequest());
        await removeImportFile(files);
        set({ file: undefined, preview: undefined, result: data });
      },

      dispose() {
        previewController?.abort();
        return removeImportFile(files);
      },
    };
  });
}

/** Never rejects: a file that remains is removed at the next launch. */
export async function removeImportFile(files: Files): Promise<void> {
  await Promise.allSettled([files.remove(STORED_FILE_NAME)]);
}
