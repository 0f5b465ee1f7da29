import { defineConfig } from 'playwright/test';

import { findChromium } from './e2e/support/findChromium';
import type { SceneOptions } from './e2e/support/scene';
import { getScreenshotVariant } from './e2e/support/screenshotVariant';

const variant = getScreenshotVariant();

export default defineConfig<SceneOptions>({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    reducedMotion: 'reduce',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    // Phones do not hint fonts; hinting would narrow the spaces between words.
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.ts' },
    { name: 'accessibility', testMatch: 'scenes/*.ts', use: { sceneAction: 'audit' } },
    {
      name: 'screenshots',
      testMatch: 'scenes/*.ts',
      use: {
        sceneAction: 'capture',
        deviceScaleFactor: 2,
        viewport: variant.viewport,
        locale: variant.locale,
        textScale: variant.textScale,
      },
    },
  ],
});
