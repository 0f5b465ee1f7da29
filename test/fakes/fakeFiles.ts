import type { Network } from '../../src/platform/Device';
import type { Files, StoredFile } from '../../src/platform/Files';
import { getBaseName } from '../../src/platform/getBaseName';
import type { Mocked } from './Mocked';

const DEFAULT_DOWNLOAD_BYTES = 1000;

export interface FakeFiles extends Mocked<Files> {
  /** The size of each stored file, by name. */
  storedSizes: Map<string, number>;
  /** The size of a download, by URL. Default: the expected size, or 1,000 bytes. */
  remoteSizes: Map<string, number>;
}

/** Every download succeeds while `network` is connected and the sizes agree. */
export function createFakeFiles(network: Network): FakeFiles {
  const storedSizes = new Map<string, number>();
  const remoteSizes = new Map<string, number>();

  function storeFile(name: string, sizeBytes: number): Promise<StoredFile> {
    storedSizes.set(name, sizeBytes);
    return Promise.resolve({ name, sizeBytes });
  }

  function getUri(name: string): string {
    return `file:///files/${name}`;
  }

  return {
    storedSizes,
    remoteSizes,
    download: jest.fn(async (url, name, expectedSizeBytes) => {
      const { isConnected } = await network.getState();
      const sizeBytes = remoteSizes.get(url) ?? expectedSizeBytes ?? DEFAULT_DOWNLOAD_BYTES;
      if (!isConnected || sizeBytes !== (expectedSizeBytes ?? sizeBytes)) {
        throw new Error(`Download of ${url} failed`);
      }
      return storeFile(name, sizeBytes);
    }),
    importFile: jest.fn((file, name) => storeFile(name, file.sizeBytes)),
    writeText: jest.fn((name, text) => storeFile(name, text.length)),
    list: jest.fn(directory =>
      Promise.resolve(
        [...storedSizes]
          .filter(([name]) => name.startsWith(`${directory}/`))
          .map(([name, sizeBytes]) => ({ name, sizeBytes })),
      ),
    ),
    remove: jest.fn(name => {
      storedSizes.delete(name);
      return Promise.resolve();
    }),
    getUri: jest.fn(getUri),
    getUploadPart: jest.fn((name, mimeType) =>
      storedSizes.has(name)
        ? Promise.resolve({ uri: getUri(name), name: getBaseName(name), type: mimeType })
        : Promise.reject(new Error(`File ${name} does not exist`)),
    ),
  };
}
