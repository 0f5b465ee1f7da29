import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { localDirectory, projectDirectory } from '../../dev/backend/paths';
import {
  databaseExists,
  dropDatabase,
  replaceDatabaseName,
  withAdvisoryLock,
} from '../../dev/backend/postgres';
import { serverBinaryPath } from '../../dev/backend/server';
import { seedDemo } from '../../dev/demo/seedDemo';
import { cloneStorage, startTestBackend } from './testBackend';
import { getRunVariable, getStorage, postgresUrl, type Storage } from './testRun';

// Seeding takes far longer than a test, so each checkout keeps one seeded template between runs.

const templateName = `belfry_e2e_demo_${computeHash([projectDirectory])}`;
const template: Storage = {
  databaseUrl: replaceDatabaseName(postgresUrl, templateName),
  mediaDirectory: join(localDirectory, 'e2e', 'demo'),
};
/** Holds the version of the template, and exists only once its seed is complete. */
const versionPath = `${template.mediaDirectory}.version`;

function computeHash(parts: (string | Buffer)[]): string {
  const hash = createHash('sha256');
  parts.forEach(part => hash.update(part));
  return hash.digest('hex').slice(0, 12);
}

/** Changes with the server, with the demo's source, and every hour, because its dates are relative. */
export function computeDemoVersion(): string {
  const sourcePaths = readdirSync(join(projectDirectory, 'dev/demo'), {
    recursive: true,
    withFileTypes: true,
  }).flatMap(entry => (entry.isFile() ? [join(entry.parentPath, entry.name)] : []));
  const currentHour = new Date().toISOString().slice(0, 'YYYY-MM-DDTHH'.length);
  return computeHash([
    currentHour,
    ...[serverBinaryPath, ...sourcePaths].map(path => readFileSync(path)),
  ]);
}

async function isTemplateCurrent(): Promise<boolean> {
  return (
    existsSync(versionPath) &&
    readFileSync(versionPath, 'utf8') === getRunVariable('E2E_DEMO_VERSION') &&
    (await databaseExists(template.databaseUrl))
  );
}

async function seedTemplate(logPath: string): Promise<void> {
  await rm(versionPath, { force: true });
  await rm(template.mediaDirectory, { recursive: true, force: true });
  await dropDatabase(template.databaseUrl);
  await cloneStorage(getStorage('empty'), template);
  const backend = await startTestBackend(template, logPath);
  await seedDemo(backend).finally(() => backend.stop());
  await writeFile(versionPath, getRunVariable('E2E_DEMO_VERSION'));
}

/** Copies the demo to `clone`. If it must be seeded first, the server's log goes to `logPath`. */
export function cloneDemo(clone: Storage, logPath: string): Promise<void> {
  return withAdvisoryLock(postgresUrl, templateName, async () => {
    if (!(await isTemplateCurrent())) {
      await seedTemplate(logPath);
    }
    await cloneStorage(template, clone);
  });
}
