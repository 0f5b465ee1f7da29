import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const programNames = ['chromium', 'chromium-browser'];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const path =
    CHROMIUM_PATH ??
    PATH.split(delimiter)
      .flatMap(directory => programNames.map(name => join(directory, name)))
      .find(existsSync);
  if (!path) {
    throw new Error('Chromium is missing: put `chromium` on your PATH, or set CHROMIUM_PATH.');
  }
  return path;
}
