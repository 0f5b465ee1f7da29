import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';

import {
  createDatabase,
  databaseExists,
  dropDatabase,
  getDatabaseName,
  runSql,
} from '../backend/postgres';
import type { ServerEnvironment } from '../backend/server';
import { SetupError } from './SetupError';

export type DatabaseLocation = Pick<ServerEnvironment, 'DATABASE_URL' | 'MEDIA_DIRECTORY'>;

/**
 * The table `demo_seed` marks a database as the demo's, and gets its row when the seed is
 * complete. A database with other tables but without the marker is `foreign` and is never dropped.
 */
type DatabaseState = 'missing' | 'empty' | 'foreign' | 'incomplete' | 'seeded';

async function getDatabaseState({
  DATABASE_URL,
  MEDIA_DIRECTORY,
}: DatabaseLocation): Promise<DatabaseState> {
  if (!(await databaseExists(DATABASE_URL))) {
    return 'missing';
  }
  const tables = await runSql<{ relname: string }>(
    DATABASE_URL,
    'SELECT relname FROM pg_stat_user_tables',
  );
  if (!tables.some(table => table.relname === 'demo_seed')) {
    return tables.length === 0 ? 'empty' : 'foreign';
  }
  // A demo whose pictures are in another checkout, or were deleted, is as unusable as half a seed.
  const seeds = await runSql(DATABASE_URL, 'SELECT FROM demo_seed WHERE media_directory = $1', [
    MEDIA_DIRECTORY,
  ]);
  return seeds.length > 0 && existsSync(MEDIA_DIRECTORY) ? 'seeded' : 'incomplete';
}

/** Makes sure that the database exists, and returns whether it is now empty and needs the seed. */
export async function prepareDatabase(
  location: DatabaseLocation,
  { shouldReset }: { shouldReset: boolean },
): Promise<boolean> {
  const { DATABASE_URL, MEDIA_DIRECTORY } = location;
  const state = await getDatabaseState(location);
  if (state === 'foreign' && shouldReset) {
    throw new SetupError(
      `The database ${getDatabaseName(DATABASE_URL)} does not hold the demo, so --reset leaves it alone.`,
    );
  }
  if (state === 'foreign' || (state === 'seeded' && !shouldReset)) {
    return false;
  }
  if (state !== 'empty') {
    await dropDatabase(DATABASE_URL);
    await createDatabase(DATABASE_URL);
  }
  await runSql(DATABASE_URL, 'CREATE TABLE demo_seed (media_directory text NOT NULL)');
  await mkdir(MEDIA_DIRECTORY, { recursive: true });
  return true;
}

export async function markSeedComplete(location: DatabaseLocation): Promise<void> {
  await runSql(location.DATABASE_URL, 'INSERT INTO demo_seed VALUES ($1)', [
    location.MEDIA_DIRECTORY,
  ]);
}
