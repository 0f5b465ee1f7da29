import { join } from 'node:path';
import type { Page } from 'playwright/test';

import { projectDirectory } from '../../dev/backend/paths';
import { auditAccessibility } from './auditAccessibility';
import { setColorScheme, waitForRendering } from './rendering';
import { getScreenshotVariant } from './screenshotVariant';
import { expect, test, type AppOptions } from './test';

export interface SceneOptions extends AppOptions {
  sceneAction: 'audit' | 'capture';
}

async function captureScreenshots(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await setColorScheme(page, colorScheme);
    const fileName = [name, ...getScreenshotVariant().labels, colorScheme, 'png'].join('.');
    await page.screenshot({
      path: join(projectDirectory, 'screenshots', fileName),
      animations: 'disabled',
    });
  }
}

/**
 * Declares a scene: a test whose body leads the app to one screen in one state. Afterwards the
 * screen is audited or captured, depending on the Playwright project. The title names the files.
 */
export const scene = test.extend<Pick<SceneOptions, 'sceneAction'> & { runSceneAction: void }>({
  sceneAction: ['audit', { option: true }],
  runSceneAction: [
    async ({ app, sceneAction }, use, testInfo): Promise<void> => {
      await use();
      if (testInfo.status !== 'passed') {
        return;
      }
      if (sceneAction === 'capture') {
        await captureScreenshots(app.page, testInfo.title);
      } else {
        await waitForRendering(app.page);
        expect(await auditAccessibility(app.page)).toEqual([]);
      }
    },
    { auto: true },
  ],
});
