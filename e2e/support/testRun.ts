import { join } from 'node:path';

import { localDirectory } from '../../dev/backend/paths';
import { replaceDatabaseName } from '../../dev/backend/postgres';

// Every database and directory of a run carries the run's id, so that runs never collide.

/** A database and the media files that its rows refer to. */
export interface Storage {
  databaseUrl: string;
  mediaDirectory: string;
}

export const postgresUrl = process.env.TEST_DATABASE_URL ?? 'postgres:///postgres';

/** Reads a value that the global setup hands to the workers. */
export function getRunVariable(
  name: 'E2E_RUN_ID' | 'E2E_PREVIEW_URL' | 'E2E_DEMO_VERSION',
): string {
  const value = process.env[name];
  if (!value) {
    throw new Error(`${name} is not set; the global setup has not run`);
  }
  return value;
}

export function getRunDirectory(): string {
  return join(localDirectory, 'e2e', getRunVariable('E2E_RUN_ID'));
}

export function getDatabasePrefix(): string {
  return `belfry_e2e_${getRunVariable('E2E_RUN_ID')}_`;
}

export function getStorage(name: string): Storage {
  return {
    databaseUrl: replaceDatabaseName(postgresUrl, getDatabasePrefix() + name),
    mediaDirectory: join(getRunDirectory(), name),
  };
}

export function createUniqueName(): string {
  return crypto.randomUUID().slice(0, 8);
}
