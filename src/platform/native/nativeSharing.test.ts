import { Linking, Platform } from 'react-native';
import SystemShare from 'react-native-share';

import { blobUtilMock } from '../../../test/native/blobUtilMock';
import { createNativeFileViewer, nativeLinks, nativeShare } from './nativeSharing';

jest.mock(
  'react-native-blob-util',
  () =>
    jest.requireActual<{ blobUtilMock: unknown }>('../../../test/native/blobUtilMock').blobUtilMock,
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

afterEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

describe('a cancelled share sheet', () => {
  beforeEach(() => {
    jest
      .mocked(SystemShare.open)
      .mockImplementation(({ failOnCancel = true }) =>
        failOnCancel
          ? Promise.reject(new Error('User did not share'))
          : Promise.resolve({ success: false, message: '' }),
      );
  });

  it('resolves for text', async () => {
    await expect(nativeShare.shareText({ title: 'A', message: 'B' })).resolves.toBeUndefined();
  });

  it('resolves for a file', async () => {
    await expect(nativeShare.shareFile('export/a.csv', 'text/csv')).resolves.toBeUndefined();
  });
});

it('previews a file by its path on iOS', async () => {
  blobUtilMock.ios.openDocument.mockResolvedValue(null);

  expect(await createNativeFileViewer().open('events/a.ics', 'text/calendar')).toBe('opened');
  expect(blobUtilMock.ios.openDocument).toHaveBeenCalledWith('/documents/files/events/a.ics');
});

it('reports a missing PDF viewer on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  blobUtilMock.android.actionViewIntent.mockRejectedValue({ code: 'ENOAPP' });

  expect(await createNativeFileViewer().open('news/a.pdf', 'application/pdf')).toBe('unavailable');
});

it('reports a link that no app handles', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));

  expect(await nativeLinks.open('tel:+4930123456')).toBe('unavailable');
});

it('does not open a link with another scheme', async () => {
  expect(await nativeLinks.open('sms:+4930123456')).toBe('unavailable');
  expect(Linking.openURL).not.toHaveBeenCalled();
});
