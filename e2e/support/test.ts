import { rm } from 'node:fs/promises';
import { test as base } from 'playwright/test';

import { dropDatabase } from '../../dev/backend/postgres';
import { App } from './App';
import { cloneDemo } from './demoTemplate';
import { cloneStorage, startTestBackend, type TestBackend } from './testBackend';
import { TestData } from './TestData';
import { createUniqueName, getStorage } from './testRun';

export { expect } from 'playwright/test';

export interface AppOptions {
  /** What the test's database holds at the start. */
  content: 'empty' | 'demo';
  textScale: number;
}

interface Fixtures {
  backend: TestBackend;
  data: TestData;
  app: App;
  /** Another phone, with storage of its own, on the same server. */
  secondApp: App;
}

/** Covers the seed, which the first test that uses the demo waits for. */
const backendTimeoutMs = 180_000;

export const test = base.extend<AppOptions & Fixtures>({
  content: ['empty', { option: true }],
  textScale: [1, { option: true }],

  backend: [
    async ({ content }, use, testInfo): Promise<void> => {
      const storage = getStorage(createUniqueName());
      const logPath = testInfo.outputPath('server.log');
      await (content === 'demo'
        ? cloneDemo(storage, logPath)
        : cloneStorage(getStorage('empty'), storage));
      const backend = await startTestBackend(storage, logPath);
      await use(backend);
      await backend.stop();
      await dropDatabase(storage.databaseUrl);
      await rm(storage.mediaDirectory, { recursive: true });
    },
    { timeout: backendTimeoutMs },
  ],

  data: async ({ backend }, use) => {
    await use(new TestData(backend));
  },

  app: async ({ backend, page, locale, textScale }, use) => {
    const app = await App.create(page, backend, { locale, textScale });
    await use(app);
    app.checkNoUncaughtError();
  },

  secondApp: async ({ backend, browser, locale, textScale }, use) => {
    const context = await browser.newContext();
    const app = await App.create(await context.newPage(), backend, { locale, textScale });
    await use(app);
    await context.close();
    app.checkNoUncaughtError();
  },
});
