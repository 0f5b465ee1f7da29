import { createAccount, type Backend } from '../backend/accounts';
import type { DemoContext } from './DemoContext';
import { seedDirectory } from './directory/seedDirectory';
import { seedNews } from './news/seedNews';
import { people } from './people';
import { seedPosts } from './posts/seedPosts';

async function createAccounts(backend: Backend): Promise<DemoContext['accounts']> {
  const entries = await Promise.all(
    Object.entries(people).map(async ([id, profile]) => [
      id,
      await createAccount(backend, profile),
    ]),
  );
  return Object.fromEntries(entries) as DemoContext['accounts'];
}

/** Fills an empty, migrated database with Ammerbrook as it is this week. */
export async function seedDemo(backend: Backend): Promise<void> {
  const context: DemoContext = {
    accounts: await createAccounts(backend),
    databaseUrl: backend.environment.DATABASE_URL,
  };
  await Promise.all([seedNews(context), seedPosts(context), seedDirectory(context)]);
}
