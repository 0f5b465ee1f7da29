import BlobUtil from 'react-native-blob-util';

const FILE_SCHEME = 'file://';

export function getRootDirectory(): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/files`;
}

/** The absolute path for a name of `Files`. Throws if `name` would leave the root directory. */
export function getPath(name: string): string {
  if (name.split('/').some(segment => ['', '.', '..'].includes(segment))) {
    throw new Error(`File name "${name}" has an empty or relative segment`);
  }
  return `${getRootDirectory()}/${name}`;
}

export function getFileUri(name: string): string {
  return FILE_SCHEME + getPath(name).split('/').map(encodeURIComponent).join('/');
}

export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(FILE_SCHEME, ''));
}
