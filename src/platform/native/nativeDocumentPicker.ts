import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { DocumentPicker, DocumentType, PickedFile } from '../Pickers';
import { convertUriToPath } from './filePaths';

/** iOS filters by uniform type identifier, Android by MIME type. */
const systemTypes: Record<DocumentType, { ios: string[]; android: string[] }> = {
  pdf: { ios: ['com.adobe.pdf'], android: ['application/pdf'] },
  ics: { ios: ['com.apple.ical.ics'], android: ['text/calendar'] },
  csv: {
    ios: ['public.comma-separated-values-text'],
    android: ['text/csv', 'text/comma-separated-values'],
  },
  xlsx: {
    ios: ['org.openxmlformats.spreadsheetml.sheet'],
    android: ['application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
  },
};

async function pickLocalCopy(types: DocumentType[]): Promise<PickedFile> {
  const system = Platform.OS === 'ios' ? 'ios' : 'android';
  const [document] = await pick({ type: types.flatMap(type => systemTypes[type][system]) });
  const fileName = document.name ?? 'document';

  // Android answers with a content:// URI whose access grant is temporary.
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying ${fileName} failed: ${copy.copyError}`);
  }

  // Cloud providers may omit the size.
  const { size } = await BlobUtil.fs.stat(convertUriToPath(copy.localUri));
  const mimeType = document.type ?? 'application/octet-stream';
  return { uri: copy.localUri, fileName, mimeType, sizeBytes: size };
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument(types) {
    try {
      return { status: 'picked', file: await pickLocalCopy(types) };
    } catch (error) {
      const isCancelled = isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
      return { status: isCancelled ? 'cancelled' : 'unavailable' };
    }
  },
};
