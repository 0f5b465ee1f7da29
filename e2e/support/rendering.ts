import type { Page } from 'playwright/test';

const quietFrameCount = 6;

/** Resolves when fonts and pictures have loaded and the DOM has not changed for a few frames. */
export async function waitForRendering(page: Page): Promise<void> {
  await page.evaluate(async requiredFrameCount => {
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, characterData: true });
    while (frameCount < requiredFrameCount) {
      await document.fonts.ready;
      await Promise.allSettled([...document.images].map(image => image.decode()));
      await new Promise(requestAnimationFrame);
      frameCount += 1;
    }
    observer.disconnect();
  }, quietFrameCount);
}

export async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await waitForRendering(page);
}
