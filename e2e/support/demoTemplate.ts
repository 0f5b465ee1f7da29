import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';

import { dropDatabase } from '../../dev/backend/postgres';
import { seedDemo } from '../../dev/demo/seedDemo';
import { cloneStorage, startTestBackend } from './testBackend';
import { getStorage, type Storage } from './testRun';

/**
 * Seeds the demo when a test first needs it. Each `parallelIndex` has its own template, so
 * workers need no lock, and a worker that replaces a failed one finds the template ready.
 */
export async function getDemoTemplate(parallelIndex: number): Promise<Storage> {
  const template = getStorage(`demo_${parallelIndex}`);
  const completionMarkerPath = `${template.mediaDirectory}.seeded`;
  if (!existsSync(completionMarkerPath)) {
    await dropDatabase(template.databaseUrl);
    await cloneStorage(getStorage('empty'), template);
    const backend = await startTestBackend(template, `${template.mediaDirectory}.log`);
    await seedDemo(backend).finally(() => backend.stop());
    await writeFile(completionMarkerPath, '');
  }
  return template;
}
