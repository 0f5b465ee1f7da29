import axios, { AxiosError, type AxiosAdapter, type AxiosProgressEvent } from 'axios';

import { REQUEST_TIMEOUT_MS } from '../../config/network';
import type { Files } from '../../platform/Files';
import type { BelfryApi, FileUpload } from './generated';

interface UploadOptions {
  /** A name of `Files`. */
  fileName: string;
  mimeType: string;
  /** `fraction` runs from 0 to 1, and starts again on a retry. */
  onProgress?: (fraction: number) => void;
  /** How long an attempt may go without progress, which includes waiting for the response. */
  stallTimeoutMs?: number;
  signal?: AbortSignal;
}

/** Options to spread into a multipart call such as `api.uploadMedia`. */
export interface UploadRequest {
  body: FileUpload;
  bodySerializer: (body: unknown) => FormData;
  adapter: AxiosAdapter;
  onUploadProgress: (event: AxiosProgressEvent) => void;
  signal?: AbortSignal;
}

export interface Uploads {
  prepareRequest: (options: UploadOptions) => Promise<UploadRequest>;
}

interface UploadsDependencies {
  api: BelfryApi;
  files: Files;
  httpAdapter?: AxiosAdapter;
}

export function createUploads({ api, files, httpAdapter }: UploadsDependencies): Uploads {
  return {
    async prepareRequest({ fileName, mimeType, onProgress, stallTimeoutMs, signal }) {
      // Renews an expired token first, so that the file is not transferred only to get a 401.
      await api.getMe({ signal });
      const file = await files.getUploadPart(fileName, mimeType);
      return {
        body: { file: file as unknown as FileUpload['file'] },
        bodySerializer: serializeParts,
        adapter: withStallTimeout(httpAdapter ?? axios.getAdapter('xhr'), stallTimeoutMs),
        onUploadProgress: event => onProgress?.(event.progress ?? 0),
        signal,
      };
    },
  };
}

/** The generated serializer would JSON-encode React Native's `{uri, name, type}` file value. */
function serializeParts(body: unknown): FormData {
  const { file, options } = body as FileUpload & { options?: object };
  const formData = new FormData();
  if (options) {
    formData.append('options', JSON.stringify(options));
  }
  formData.append('file', file);
  return formData;
}

/** Fails an attempt after `timeoutMs` without progress, however long it takes in total. */
function withStallTimeout(send: AxiosAdapter, timeoutMs = REQUEST_TIMEOUT_MS): AxiosAdapter {
  return async config => {
    const controller = new AbortController();
    const abortUpload = (): void => controller.abort();
    let timer = setTimeout(abortUpload, timeoutMs);
    config.signal?.addEventListener?.('abort', abortUpload);

    try {
      return await send({
        ...config,
        timeout: 0,
        signal: controller.signal,
        onUploadProgress(event) {
          clearTimeout(timer);
          timer = setTimeout(abortUpload, timeoutMs);
          config.onUploadProgress?.(event);
        },
      });
    } catch (error) {
      // A retry must start from `config`: the copy above holds this attempt's signal.
      // axios itself turns the error into a cancellation if the caller's signal has aborted.
      const { message, code, response } = error as AxiosError;
      throw new AxiosError(message, code, config, undefined, response);
    } finally {
      clearTimeout(timer);
      config.signal?.removeEventListener?.('abort', abortUpload);
    }
  };
}
