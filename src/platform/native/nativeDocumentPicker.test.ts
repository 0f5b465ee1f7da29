import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { diskFiles } from '../../../test/native/blobUtilMock';
import { nativeDocumentPicker } from './nativeDocumentPicker';

jest.mock(
  'react-native-blob-util',
  () =>
    jest.requireActual<{ blobUtilMock: unknown }>('../../../test/native/blobUtilMock').blobUtilMock,
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

const sourceUri = 'content://drive/7';
const localUri = 'file:///cache/waste%20dates.ics';

beforeEach(() => {
  diskFiles.set('/cache/waste dates.ics', 1234);
  (pick as jest.Mock).mockResolvedValue([
    { uri: sourceUri, name: 'waste dates.ics', type: 'text/calendar', size: null },
  ]);
  jest.mocked(keepLocalCopy).mockResolvedValue([{ status: 'success', sourceUri, localUri }]);
});
afterEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

it('returns a local copy with its measured size', async () => {
  const actual = await nativeDocumentPicker.pickDocument(['ics']);

  expect(actual).toEqual({
    status: 'picked',
    file: {
      uri: localUri,
      fileName: 'waste dates.ics',
      mimeType: 'text/calendar',
      sizeBytes: 1234,
    },
  });
});

it.each([
  ['ios', ['com.adobe.pdf']],
  ['android', ['application/pdf']],
] as const)('filters by the type identifiers of %s', async (system, expected) => {
  jest.replaceProperty(Platform, 'OS', system);

  await nativeDocumentPicker.pickDocument(['pdf']);

  expect(pick).toHaveBeenCalledWith({ type: expected });
});

it('reports a cancellation', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await nativeDocumentPicker.pickDocument(['pdf'])).toEqual({ status: 'cancelled' });
});

it('reports a failed copy as unavailable', async () => {
  jest.mocked(keepLocalCopy).mockResolvedValue([{ status: 'error', sourceUri, copyError: 'EIO' }]);

  expect(await nativeDocumentPicker.pickDocument(['pdf'])).toEqual({ status: 'unavailable' });
});
