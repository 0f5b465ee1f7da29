import type { AxiosProgressEvent } from 'axios';

import { buildUser } from '../../../test/builders/account';
import { createDeferred } from '../../../test/createDeferred';
import { createPhone } from '../../../test/createPhone';
import { toApiError } from './ApiError';

async function startUpload(signal?: AbortSignal) {
  jest.useFakeTimers();
  const { adapters, server, buildContainer } = createPhone();
  const { api, uploads } = buildContainer();
  adapters.files.storedSizes.set('drafts/photo.jpg', 1000);
  server.on('GET /me', buildUser());
  server.on('POST /media', () => createDeferred().promise);

  const request = await uploads.prepareRequest({
    fileName: 'drafts/photo.jpg',
    mimeType: 'image/jpeg',
    signal,
  });
  const result = api.uploadMedia(request).catch(toApiError);
  await jest.advanceTimersByTimeAsync(0);
  return { adapters, result, getAttempts: () => server.getRequests('POST /media') };
}

afterEach(() => jest.useRealTimers());

it("sends React Native's file value as a file part", async () => {
  const { getAttempts } = await startUpload();
  const actual = (getAttempts()[0]?.body as FormData).getParts();
  expect(actual).toMatchObject([{ fieldName: 'file', uri: 'file:///files/drafts/photo.jpg' }]);
});

it('gives up after three retries that stall for 15 seconds each', async () => {
  const { result, getAttempts } = await startUpload();
  await jest.advanceTimersByTimeAsync(61_000);
  expect(await result).toEqual({ kind: 'unavailable' });
  expect(getAttempts()).toHaveLength(4);
});

it('retries in the background', async () => {
  const { adapters, getAttempts } = await startUpload();
  adapters.appState.setForeground(false);
  await jest.advanceTimersByTimeAsync(16_000);
  expect(getAttempts()).toHaveLength(2);
});

it('continues beyond 15 seconds while it makes progress', async () => {
  const { getAttempts } = await startUpload();
  await jest.advanceTimersByTimeAsync(10_000);
  getAttempts()[0]?.config.onUploadProgress?.({ progress: 0.5 } as AxiosProgressEvent);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(getAttempts()).toHaveLength(1);
});

it('does not retry a cancelled upload', async () => {
  const controller = new AbortController();
  const { result, getAttempts } = await startUpload(controller.signal);
  controller.abort();
  expect(await result).toEqual({ kind: 'cancelled' });
  expect(getAttempts()).toHaveLength(1);
});
