import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { projectDirectory } from '../backend/paths';
import { loopbackHost } from '../backend/ports';
import { getDatabaseName } from '../backend/postgres';
import type { ServerEnvironment } from '../backend/server';
import { SetupError } from './SetupError';

export interface Settings {
  environment: ServerEnvironment;
  serverPort: number;
  inboxPort: number;
  previewPort: number;
  /** Absent with `--no-metro`. */
  metroPort?: number;
  shouldReset: boolean;
}

const portSchema = z.coerce.number().int().min(1).max(65_535);

const variablesSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  REDIS_URL: z.url({ protocol: /^rediss?$/ }),
  LISTEN_ADDRESS: z.string().regex(/^.+:\d+$/, 'Expected HOST:PORT'),
  PUBLIC_URL: z.url().optional(),
  SMTP_URL: z.string().regex(/^smtp:\/\/127\.0\.0\.1:\d+$/, 'Expected smtp://127.0.0.1:PORT'),
  MEDIA_DIRECTORY: z.string().min(1),
  PREVIEW_PORT: portSchema,
  METRO_PORT: portSchema,
});

/** A variable keeps its first value, so the environment wins over .env, and .env over defaults. */
function loadEnvironmentFiles(): void {
  ['.env', 'dev/defaults.env']
    .map(path => join(projectDirectory, path))
    .filter(existsSync)
    .forEach(path => process.loadEnvFile(path));
}

function getPort(address: string): number {
  return Number(address.split(':').at(-1));
}

export function loadSettings(): Settings {
  const { values: flags } = parseArgs({
    options: { 'no-metro': { type: 'boolean' }, reset: { type: 'boolean', default: false } },
  });
  loadEnvironmentFiles();
  const { data: variables, error } = variablesSchema.safeParse(process.env);
  if (error) {
    throw new SetupError(`A setting is invalid:\n${z.prettifyError(error)}`);
  }

  return {
    environment: {
      CORS_ORIGINS: [loopbackHost, 'localhost']
        .map(host => `http://${host}:${variables.PREVIEW_PORT}`)
        .join(','),
      // Checkouts with databases of their own can then share one Redis.
      REDIS_NAMESPACE: getDatabaseName(variables.DATABASE_URL),
      ...process.env,
      DATABASE_URL: variables.DATABASE_URL,
      REDIS_URL: variables.REDIS_URL,
      LISTEN_ADDRESS: variables.LISTEN_ADDRESS,
      PUBLIC_URL: variables.PUBLIC_URL ?? `http://${variables.LISTEN_ADDRESS}`,
      SMTP_URL: variables.SMTP_URL,
      MEDIA_DIRECTORY: resolve(projectDirectory, variables.MEDIA_DIRECTORY),
    },
    serverPort: getPort(variables.LISTEN_ADDRESS),
    inboxPort: getPort(variables.SMTP_URL),
    previewPort: variables.PREVIEW_PORT,
    metroPort: flags['no-metro'] ? undefined : variables.METRO_PORT,
    shouldReset: flags.reset,
  };
}
