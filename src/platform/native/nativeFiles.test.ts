import { Platform } from 'react-native';

import { blobUtilMock, clearDisk, diskFiles } from '../../../test/native/blobUtilMock';
import { createNativeFiles } from './nativeFiles';

jest.mock(
  'react-native-blob-util',
  () =>
    jest.requireActual<{ blobUtilMock: unknown }>('../../../test/native/blobUtilMock').blobUtilMock,
);

const url = 'https://belfry.example/media/a.jpg';

/** Writes `sizeBytes` to the requested path and leaves the request open until the test ends it. */
function mockTransfer(sizeBytes: number) {
  const transfer = {
    reportProgress: () => {},
    finish: (_status: number, _headers: Record<string, string>) => {},
  };
  blobUtilMock.config.mockImplementationOnce(({ path }: { path: string }) => ({
    fetch() {
      diskFiles.set(path, sizeBytes);
      let cancel = () => {};
      const request = new Promise((resolve, reject) => {
        transfer.finish = (status, headers) => resolve({ info: () => ({ status, headers }) });
        cancel = () => reject(new Error('canceled'));
      });
      function progress(listener: () => void) {
        transfer.reportProgress = listener;
        return request;
      }
      return { cancel, progress };
    },
  }));
  return transfer;
}

beforeEach(clearDisk);
afterEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

describe('download', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('stores a complete response under its name', async () => {
    const transfer = mockTransfer(500);

    const download = createNativeFiles().download(url, 'news/a.jpg');
    transfer.finish(200, { 'Content-Length': '500' });

    await expect(download).resolves.toEqual({ name: 'news/a.jpg', sizeBytes: 500 });
    expect([...diskFiles.keys()]).toEqual(['/documents/files/news/a.jpg']);
  });

  it.each<[string, number, Record<string, string>]>([
    ['status 404', 404, {}],
    ['content type text/html', 200, { 'content-type': 'text/html; charset=utf-8' }],
    ['500 bytes, expected 900', 200, { 'Content-Length': '900' }],
  ])('stores nothing for %s', async (expectedMessage, status, headers) => {
    const transfer = mockTransfer(500);

    const download = createNativeFiles().download(url, 'news/a.jpg');
    transfer.finish(status, headers);

    await expect(download).rejects.toThrow(expectedMessage);
    expect(diskFiles.size).toBe(0);
  });

  it('keeps the previous file when the size is not the expected one', async () => {
    const files = createNativeFiles();
    await files.writeText('news/a.jpg', 'old');
    const transfer = mockTransfer(500);

    const download = files.download(url, 'news/a.jpg', 501);
    transfer.finish(200, { 'Content-Length': '500' });

    await expect(download).rejects.toThrow('expected 501');
    expect(await files.list('news')).toEqual([{ name: 'news/a.jpg', sizeBytes: 3 }]);
  });

  it('cancels after 15 s without progress', async () => {
    mockTransfer(100);

    const download = createNativeFiles().download(url, 'news/a.jpg');
    jest.advanceTimersByTime(15_000);

    await expect(download).rejects.toThrow('canceled');
    expect(diskFiles.size).toBe(0);
  });

  it('continues past 15 s while it makes progress', async () => {
    const transfer = mockTransfer(500);

    const download = createNativeFiles().download(url, 'news/a.jpg');
    jest.advanceTimersByTime(10_000);
    transfer.reportProgress();
    jest.advanceTimersByTime(10_000);
    transfer.finish(200, {});

    await expect(download).resolves.toMatchObject({ sizeBytes: 500 });
  });
});

describe.each(['ios', 'android'] as const)('on %s', system => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', system));

  it('replaces a file of the same name', async () => {
    const files = createNativeFiles();

    await files.writeText('export/data.json', '{}');
    await files.writeText('export/data.json', '{"a":1}');

    expect(await files.list('export')).toEqual([{ name: 'export/data.json', sizeBytes: 7 }]);
  });

  it('resolves when removing a missing file', async () => {
    await expect(createNativeFiles().remove('news/a.jpg')).resolves.toBeUndefined();
  });
});

it('lists a missing directory as empty', async () => {
  expect(await createNativeFiles().list('news')).toEqual([]);
});

it('writes in parallel into a new directory', async () => {
  const files = createNativeFiles();

  await Promise.all([files.writeText('a/1.txt', 'x'), files.writeText('a/2.txt', 'y')]);

  expect(await files.list('a')).toHaveLength(2);
});

it('excludes its files from the iCloud backup', async () => {
  await createNativeFiles().writeText('a/1.txt', 'x');

  expect(blobUtilMock.ios.excludeFromBackupKey).toHaveBeenCalledWith('/documents/files');
});

it('moves a picked file with a percent-encoded URI out of the cache', async () => {
  diskFiles.set('/cache/Müll plan.pdf', 42);
  const uri = 'file:///cache/M%C3%BCll%20plan.pdf';

  await createNativeFiles().importFile(
    { uri, fileName: 'Müll plan.pdf', mimeType: 'application/pdf', sizeBytes: 42 },
    'drafts/1.pdf',
  );

  expect([...diskFiles]).toEqual([['/documents/files/drafts/1.pdf', 42]]);
});

it('describes an upload in the form that FormData takes on a phone', async () => {
  const files = createNativeFiles();
  await files.writeText('drafts/a #1.jpg', 'x');

  const actual = await files.getUploadPart('drafts/a #1.jpg', 'image/jpeg');

  expect(actual).toEqual({
    uri: 'file:///documents/files/drafts/a%20%231.jpg',
    name: 'a #1.jpg',
    type: 'image/jpeg',
  });
});

it('rejects an upload of a missing file', async () => {
  const uploadPart = createNativeFiles().getUploadPart('drafts/a.jpg', 'image/jpeg');

  await expect(uploadPart).rejects.toThrow('does not exist');
});

it('rejects a name that leaves its root directory', async () => {
  await expect(createNativeFiles().remove('news/../../a')).rejects.toThrow('relative segment');
});
