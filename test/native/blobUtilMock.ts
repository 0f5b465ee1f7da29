import { Platform } from 'react-native';

/** The size of each file on the simulated disk, by path. */
export const diskFiles = new Map<string, number>();
const directories = new Set<string>();

function resolveIfValid<Result>(isValid: boolean, getResult: () => Result): Promise<Result> {
  return isValid ? Promise.resolve(getResult()) : Promise.reject(new Error('File system error'));
}

function getParent(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function clearDisk(): void {
  diskFiles.clear();
  directories.clear();
}

/** react-native-blob-util in memory, with the refusals of its Android and iOS sources. */
export const blobUtilMock = {
  config: jest.fn(),
  ios: { excludeFromBackupKey: jest.fn(), openDocument: jest.fn() },
  android: { actionViewIntent: jest.fn() },
  fs: {
    dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
    exists: (path: string) => Promise.resolve(diskFiles.has(path)),
    isDir: (path: string) => Promise.resolve(directories.has(path)),
    mkdir: (path: string) => resolveIfValid(!directories.has(path), () => directories.add(path)),
    stat: (path: string) =>
      resolveIfValid(diskFiles.has(path), () => ({ size: diskFiles.get(path) })),
    writeFile: (path: string, text: string) => Promise.resolve(diskFiles.set(path, text.length)),
    unlink: (path: string) =>
      resolveIfValid(Platform.OS === 'ios' || diskFiles.has(path), () => diskFiles.delete(path)),
    mv: (source: string, target: string) =>
      resolveIfValid(
        directories.has(getParent(target)) && !(Platform.OS === 'ios' && diskFiles.has(target)),
        () => diskFiles.set(target, diskFiles.get(source) ?? 0).delete(source),
      ),
    lstat: (directory: string) =>
      resolveIfValid(directories.has(directory), () =>
        [...diskFiles]
          .filter(([path]) => getParent(path) === directory)
          .map(([path, size]) => ({
            type: 'file',
            filename: path.slice(directory.length + 1),
            size: String(size),
          })),
      ),
  },
};
