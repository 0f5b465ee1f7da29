import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { Files, StoredFile } from '../Files';
import { getBaseName } from '../getBaseName';
import { verifyDownload } from '../verifyDownload';
import { downloadToPath } from './downloadToPath';
import { convertUriToPath, getFileUri, getPath, getRootDirectory } from './filePaths';

const { fs } = BlobUtil;

async function createDirectory(path: string): Promise<void> {
  try {
    await fs.mkdir(path);
  } catch (error) {
    // mkdir rejects if the directory exists, also when a parallel write has just created it.
    if (!(await fs.isDir(path))) {
      throw error;
    }
    return;
  }
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.excludeFromBackupKey(getRootDirectory());
  }
}

async function removePath(path: string): Promise<void> {
  // On Android, unlink rejects if the file does not exist.
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

async function moveToStorage(sourcePath: string, name: string): Promise<StoredFile> {
  const path = getPath(name);
  const { size } = await fs.stat(sourcePath);
  await createDirectory(path.slice(0, path.lastIndexOf('/')));
  // On iOS, mv does not overwrite.
  await removePath(path);
  await fs.mv(sourcePath, path);
  return { name, sizeBytes: size };
}

async function listDirectory(directory: string): Promise<StoredFile[]> {
  const path = getPath(directory);
  const entries = (await fs.isDir(path)) ? await fs.lstat(path) : [];
  return entries
    .filter(({ type }) => type === 'file')
    .map(({ filename, size }) => ({
      name: `${directory}/${filename}`,
      // Despite its declared type, lstat reports the size as a string.
      sizeBytes: Number(size),
    }));
}

export function createNativeFiles(): Files {
  let temporaryFileCount = 0;

  /** Lets `writeFile` fill a temporary file first, so that `name` is never incomplete. */
  async function storeFile(
    name: string,
    writeFile: (temporaryPath: string) => Promise<void>,
  ): Promise<StoredFile> {
    temporaryFileCount += 1;
    const temporaryPath = `${fs.dirs.CacheDir}/incomplete-${temporaryFileCount}`;
    try {
      await writeFile(temporaryPath);
      return await moveToStorage(temporaryPath, name);
    } finally {
      await removePath(temporaryPath);
    }
  }

  return {
    download: (url, name, expectedSizeBytes) =>
      storeFile(name, async temporaryPath => {
        const { status, contentType, contentLength } = await downloadToPath(url, temporaryPath);
        verifyDownload(name, {
          status,
          contentType,
          sizeBytes: (await fs.stat(temporaryPath)).size,
          expectedSizeBytes: expectedSizeBytes ?? contentLength,
        });
      }),
    importFile: (file, name) => moveToStorage(convertUriToPath(file.uri), name),
    writeText: (name, text) => storeFile(name, path => fs.writeFile(path, text, 'utf8')),
    list: listDirectory,
    remove: async name => removePath(getPath(name)),
    getUri: getFileUri,
    async getUploadPart(name, mimeType) {
      if (!(await fs.exists(getPath(name)))) {
        throw new Error(`File ${name} does not exist`);
      }
      return { uri: getFileUri(name), name: getBaseName(name), type: mimeType };
    },
  };
}
