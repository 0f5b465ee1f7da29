import { expect } from 'playwright/test';

import type { App } from './App';
import type { TestData } from './TestData';

/** Waits until the phone has stored every published item and every file of theirs. */
export async function waitForOfflineNews(app: App, data: TestData): Promise<void> {
  const { items: versions } = (await data.publicApi.getNewsManifest()).data;
  const items = await Promise.all(
    versions.map(async ({ id }) => (await data.publicApi.getNews({ path: { id } })).data),
  );
  const expectedFileCount = items.reduce(
    (count, { images, attachments }) => count + 3 * images.length + attachments.length,
    0,
  );

  await expect.poll(() => countStoredItems(app), { timeout: 30_000 }).toBe(items.length);
  await expect.poll(() => countStoredFiles(app), { timeout: 30_000 }).toBe(expectedFileCount);
}

function countStoredItems(app: App): Promise<number> {
  return app.page.evaluate(
    () => Object.keys(localStorage).filter(key => key.startsWith('storage:news/')).length,
  );
}

/** Reads the database of dev/adapters/browserFiles.ts. */
function countStoredFiles(app: App): Promise<number> {
  return app.page.evaluate(
    () =>
      new Promise<number>(resolve => {
        const opening = indexedDB.open('belfry-files');
        opening.onsuccess = () => {
          const files = opening.result.transaction('files').objectStore('files');
          const counting = files.count(IDBKeyRange.bound('news/', 'news0'));
          counting.onsuccess = () => resolve(counting.result);
        };
      }),
  );
}
