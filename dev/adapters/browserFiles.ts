import { createStore, del, entries, set } from 'idb-keyval';

import type { Files, StoredFile } from '../../src/platform/Files';
import { getBaseName } from '../../src/platform/getBaseName';
import { verifyDownload } from '../../src/platform/verifyDownload';

const DOWNLOAD_TIMEOUT_MS = 60_000;

/** A URI that fails to load, as that of a missing file does on a phone. */
const MISSING_FILE_URI = 'data:,';

/** Keeps files in IndexedDB, and their blobs at hand so that `getUri` is synchronous. */
export async function createBrowserFiles(): Promise<Files> {
  const database = createStore('belfry-files', 'files');
  const files = new Map<string, { blob: Blob; uri?: string }>();

  async function storeFile(name: string, blob: Blob): Promise<StoredFile> {
    await set(name, blob, database);
    files.set(name, { blob });
    return { name, sizeBytes: blob.size };
  }

  for (const [name, blob] of await entries<string, Blob>(database)) {
    files.set(name, { blob });
  }

  return {
    async download(url, name, expectedSizeBytes) {
      const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
      const blob = await response.blob();
      verifyDownload(name, {
        status: response.status,
        contentType: blob.type,
        sizeBytes: blob.size,
        expectedSizeBytes,
      });
      return storeFile(name, blob);
    },
    async importFile(file, name) {
      const blob = await (await fetch(file.uri)).blob();
      URL.revokeObjectURL(file.uri);
      return storeFile(name, blob);
    },
    writeText: (name, text) => storeFile(name, new Blob([text])),
    list: directory =>
      Promise.resolve(
        [...files]
          .filter(([name]) => name.startsWith(`${directory}/`))
          .map(([name, { blob }]) => ({ name, sizeBytes: blob.size })),
      ),
    async remove(name) {
      await del(name, database);
      URL.revokeObjectURL(files.get(name)?.uri ?? MISSING_FILE_URI);
      files.delete(name);
    },
    getUri(name) {
      const file = files.get(name);
      // On demand, because each call blocks on another process.
      return file ? (file.uri ??= URL.createObjectURL(file.blob)) : MISSING_FILE_URI;
    },
    getUploadPart(name, mimeType) {
      const file = files.get(name);
      return file
        ? Promise.resolve(new File([file.blob], getBaseName(name), { type: mimeType }))
        : Promise.reject(new Error(`File ${name} does not exist`));
    },
  };
}
