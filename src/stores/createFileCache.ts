import { createStore, type StoreApi } from 'zustand';

import type { Files } from '../platform/Files';
import { createSerialTask } from '../utils/createSerialTask';

/** Reserved for a file of unknown size, so that one which does not fit is not downloaded. */
const ESTIMATED_SIZE_BYTES = 2 * 1024 * 1024;
const MAX_CONSECUTIVE_FAILURES = 3;

export interface RemoteFile {
  url: string;
  sizeBytes?: number;
}

export interface RetainedFile extends RemoteFile {
  /** False keeps the file only if it is stored already. */
  shouldDownload: boolean;
}

export interface FileCacheState {
  sizesByName: Record<string, number>;
  /** The `Files` name of the stored copy of `url`, if there is one. */
  findName: (url: string) => string | undefined;
  /** The URI of the stored copy of `url`, or else `url`. */
  resolveUri: (url: string) => string;
  restore: () => Promise<void>;
  /** Downloads the file unless it is stored, and resolves to its `Files` name. */
  fetchFile: (file: RemoteFile) => Promise<string>;
  /** Makes the directory match `getRetainedFiles`, as far as `maxBytes` allows. */
  sync: () => Promise<void>;
}

export type FileCache = StoreApi<FileCacheState>;

interface FileCacheOptions {
  files: Files;
  directory: string;
  maxBytes: number;
  /** The files to keep, most important first. All others are removed. */
  getRetainedFiles: () => RetainedFile[];
}

/** The app's own copies of media files. The system's image cache guarantees nothing offline. */
export function createFileCache({
  files,
  directory,
  maxBytes,
  getRetainedFiles,
}: FileCacheOptions): FileCache {
  /** The server never reuses a file name; a signed URL differs only in its query. */
  function getName(url: string): string {
    return `${directory}/${url.split('?')[0]?.split('/').at(-1)}`;
  }

  return createStore<FileCacheState>((set, get) => {
    async function fetchFile({ url, sizeBytes }: RemoteFile): Promise<string> {
      const name = getName(url);
      if (!(name in get().sizesByName)) {
        const storedFile = await files.download(url, name, sizeBytes);
        set({ sizesByName: { ...get().sizesByName, [name]: storedFile.sizeBytes } });
      }
      return name;
    }

    async function removeFile(name: string): Promise<void> {
      if (name in get().sizesByName) {
        const { [name]: _, ...sizesByName } = get().sizesByName;
        set({ sizesByName });
        await files.remove(name);
      }
    }

    async function sync(): Promise<void> {
      const retainedFiles = getRetainedFiles();
      const retainedNames = new Set(retainedFiles.map(file => getName(file.url)));
      const obsoleteNames = Object.keys(get().sizesByName).filter(name => !retainedNames.has(name));
      await Promise.all(obsoleteNames.map(removeFile));

      let usedBytes = 0;
      let failureCount = 0;
      for (const file of retainedFiles) {
        const name = getName(file.url);
        if (
          usedBytes + (get().sizesByName[name] ?? file.sizeBytes ?? ESTIMATED_SIZE_BYTES) >
          maxBytes
        ) {
          await removeFile(name);
        } else if (file.shouldDownload && failureCount < MAX_CONSECUTIVE_FAILURES) {
          // A failed download is attempted again by the next sync.
          failureCount = await fetchFile(file).then(
            () => 0,
            () => failureCount + 1,
          );
        }
        usedBytes += get().sizesByName[name] ?? 0;
      }
    }

    return {
      sizesByName: {},
      findName: url => (getName(url) in get().sizesByName ? getName(url) : undefined),
      resolveUri: url => (get().findName(url) ? files.getUri(getName(url)) : url),
      async restore() {
        const storedFiles = await files.list(directory);
        set({
          sizesByName: Object.fromEntries(storedFiles.map(file => [file.name, file.sizeBytes])),
        });
      },
      fetchFile,
      sync: createSerialTask(sync),
    };
  });
}
