import type { ViewportSize } from 'playwright/test';

interface ScreenshotVariant {
  viewport: ViewportSize;
  locale: string;
  textScale: number;
  /** The parts of a file name that tell this variant from the default one. */
  labels: string[];
}

/** Reads the options that scripts/captureScreenshots.ts passes in `SCREENSHOT_VARIANT`. */
export function getScreenshotVariant(): ScreenshotVariant {
  const labels = process.env.SCREENSHOT_VARIANT?.split(',').filter(Boolean) ?? [];
  return {
    viewport: labels.includes('narrow') ? { width: 320, height: 640 } : { width: 390, height: 844 },
    locale: labels.includes('german') ? 'de-DE' : 'en-GB',
    textScale: labels.includes('large-text') ? 2 : 1,
    labels,
  };
}
