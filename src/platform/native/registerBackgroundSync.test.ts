import BackgroundFetch from 'react-native-background-fetch';

import { registerBackgroundSync } from './registerBackgroundSync';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(() => Promise.resolve(2)),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

const runSync = jest.fn(() => Promise.resolve());
const warn = jest.spyOn(console, 'warn').mockImplementation();

async function runHeadlessTask(timeout: boolean): Promise<void> {
  registerBackgroundSync(runSync);
  const task = jest.mocked(BackgroundFetch.registerHeadlessTask).mock.lastCall?.[0];
  await task?.({ taskId: 'fetch', timeout });
}

afterEach(() => jest.clearAllMocks());

it('finishes a task after its sync', async () => {
  await runHeadlessTask(false);

  expect(runSync).toHaveBeenCalledTimes(1);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

it('finishes a task whose sync fails', async () => {
  runSync.mockRejectedValueOnce(new Error('Network Error'));

  await runHeadlessTask(false);

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

it('finishes a timed-out task without another sync', async () => {
  await runHeadlessTask(true);

  expect(runSync).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

it('only warns when background refresh is turned off', async () => {
  jest.mocked(BackgroundFetch.configure).mockRejectedValueOnce(1);

  registerBackgroundSync(runSync);
  await Promise.resolve();

  expect(warn).toHaveBeenCalledWith('Background fetch is unavailable', 1);
});
