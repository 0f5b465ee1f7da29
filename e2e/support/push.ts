import { expect, type Locator } from 'playwright/test';

import type { PushTopic } from '../../src/services/api/generated';
import type { App } from './App';
import type { TestData } from './TestData';

/** Waits until the server knows the test's one device with `topics`. */
export async function waitForTopics(data: TestData, topics: PushTopic[]): Promise<void> {
  await expect.poll(() => data.runSql('SELECT topics FROM devices')).toEqual([{ topics }]);
}

/** Launches with the permission granted, and waits until a push would reach the phone. */
export async function launchWithNotifications(
  app: App,
  data: TestData,
  options: Parameters<App['launch']>[0] = {},
): Promise<void> {
  await app.launch({ ...options, permissions: { notifications: 'granted' } });
  await waitForTopics(data, ['news', 'waste', 'replies']);
}

/** The notifications that the system is showing. */
export function getBanners(app: App): Locator {
  return app.getByRole('region', 'System banners').getByRole('button');
}
