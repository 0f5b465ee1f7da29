import { join } from 'node:path';

export const projectDirectory = join(__dirname, '..', '..');

/** Git-ignored state of this checkout: builds, caches, uploads and logs. */
export const localDirectory = join(projectDirectory, '.local');
