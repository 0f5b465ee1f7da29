import type { Account } from '../backend/accounts';
import type { PersonId } from './people';

/** What each part of the seed works with. */
export interface DemoContext {
  accounts: Record<PersonId, Account>;
  databaseUrl: string;
}
