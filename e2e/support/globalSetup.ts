import { mkdir, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { build, preview, type PreviewServer } from 'vite';

import { projectDirectory } from '../../dev/backend/paths';
import { loopbackHost } from '../../dev/backend/ports';
import {
  createDatabase,
  dropDatabase,
  listDatabaseNames,
  replaceDatabaseName,
} from '../../dev/backend/postgres';
import { buildServer, runServerCommand } from '../../dev/backend/server';
import { computeDemoVersion } from './demoTemplate';
import {
  createUniqueName,
  getDatabasePrefix,
  getRunDirectory,
  getStorage,
  postgresUrl,
} from './testRun';

async function serveProductionPreview(): Promise<PreviewServer> {
  const config = {
    configFile: join(projectDirectory, 'vite.config.mts'),
    logLevel: 'error',
    build: { outDir: join(getRunDirectory(), 'preview') },
    preview: { port: 0 },
  } as const;
  await build(config);
  return preview(config);
}

async function createEmptyTemplate(): Promise<void> {
  const { databaseUrl, mediaDirectory } = getStorage('empty');
  await createDatabase(databaseUrl);
  await runServerCommand(databaseUrl, ['migrate']);
  await mkdir(mediaDirectory, { recursive: true });
}

async function removeRunStorage(): Promise<void> {
  const names = await listDatabaseNames(postgresUrl);
  for (const name of names.filter(candidate => candidate.startsWith(getDatabasePrefix()))) {
    await dropDatabase(replaceDatabaseName(postgresUrl, name));
  }
  await rm(getRunDirectory(), { recursive: true, force: true });
}

/** Builds the server and the preview once for all tests, and returns the teardown. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  process.env.E2E_RUN_ID = createUniqueName();
  const [previewServer] = await Promise.all([serveProductionPreview(), buildServer()]);
  const { port } = previewServer.httpServer.address() as AddressInfo;
  process.env.E2E_PREVIEW_URL = `http://${loopbackHost}:${port}`;
  process.env.E2E_DEMO_VERSION = computeDemoVersion();
  await createEmptyTemplate();

  return async () => {
    await previewServer.close();
    await removeRunStorage();
  };
}
