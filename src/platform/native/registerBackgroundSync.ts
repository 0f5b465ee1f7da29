import BackgroundFetch from 'react-native-background-fetch';

/** The shortest interval that both systems accept. */
const FETCH_INTERVAL_MINUTES = 15;

/** Lets the system call `runSync` periodically. Call once while the bundle loads. */
export function registerBackgroundSync(runSync: () => Promise<void>): void {
  async function runTask(taskId: string): Promise<void> {
    try {
      await runSync();
    } catch (error) {
      console.warn('Background sync failed', error);
    }
    // The system throttles an app that leaves a task unfinished.
    BackgroundFetch.finish(taskId);
  }

  // Android starts this task when the app has no activity.
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );

  BackgroundFetch.configure(
    {
      minimumFetchInterval: FETCH_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    taskId => void runTask(taskId),
    taskId => BackgroundFetch.finish(taskId),
  ).catch((error: unknown) => {
    // iOS rejects when the resident has turned background refresh off.
    console.warn('Background fetch is unavailable', error);
  });
}
