import { rm } from 'node:fs/promises';
import { expect, test as base } from 'playwright/test';

import { createDatabase, runSql } from '../dev/backend/postgres';
import {
  markSeedComplete,
  prepareDatabase,
  type DatabaseLocation,
} from '../dev/runner/developmentDatabase';
import { createUniqueName, getStorage } from './support/testRun';

const test = base.extend<{ location: DatabaseLocation }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies here.
  location: async ({}, use) => {
    const { databaseUrl, mediaDirectory } = getStorage(createUniqueName());
    await use({ DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory });
  },
});

async function createNotesTable({ DATABASE_URL }: DatabaseLocation): Promise<void> {
  await runSql(DATABASE_URL, 'CREATE TABLE notes ()');
}

async function hasNotesTable({ DATABASE_URL }: DatabaseLocation): Promise<boolean> {
  const rows = await runSql(DATABASE_URL, "SELECT FROM pg_tables WHERE tablename = 'notes'");
  return rows.length > 0;
}

async function completeSeed(location: DatabaseLocation): Promise<void> {
  await prepareDatabase(location, { shouldReset: false });
  await createNotesTable(location);
  await markSeedComplete(location);
}

test('a complete demo is kept on the next run', async ({ location }) => {
  await completeSeed(location);

  const needsSeed = await prepareDatabase(location, { shouldReset: false });

  expect(needsSeed).toBe(false);
  expect(await hasNotesTable(location)).toBe(true);
});

test('an interrupted seed starts again from an empty database', async ({ location }) => {
  await prepareDatabase(location, { shouldReset: false });
  await createNotesTable(location);

  const needsSeed = await prepareDatabase(location, { shouldReset: false });

  expect(needsSeed).toBe(true);
  expect(await hasNotesTable(location)).toBe(false);
});

test('a demo without its media directory is seeded again', async ({ location }) => {
  await completeSeed(location);
  await rm(location.MEDIA_DIRECTORY, { recursive: true });

  expect(await prepareDatabase(location, { shouldReset: false })).toBe(true);
});

test('a reset empties a complete demo', async ({ location }) => {
  await completeSeed(location);

  await prepareDatabase(location, { shouldReset: true });

  expect(await hasNotesTable(location)).toBe(false);
});

test('a reset refuses a database that does not hold the demo', async ({ location }) => {
  await createDatabase(location.DATABASE_URL);
  await createNotesTable(location);

  await expect(prepareDatabase(location, { shouldReset: true })).rejects.toThrow(
    'not hold the demo',
  );

  expect(await hasNotesTable(location)).toBe(true);
});
