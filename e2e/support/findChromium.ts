import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** In order of preference. The headless shell opens a page with a fraction of the browser's work. */
const programNames = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const path =
    CHROMIUM_PATH ??
    programNames
      .flatMap(name => PATH.split(delimiter).map(directory => join(directory, name)))
      .find(existsSync);
  if (!path) {
    throw new Error('Chromium is missing: put `chromium` on your PATH, or set CHROMIUM_PATH.');
  }
  return path;
}
