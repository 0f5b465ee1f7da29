export interface PreviewOptions {
  apiUrl: string;
  /** Adds a phone's safe-area insets, status bar and home indicator. */
  simulatesPhone: boolean;
}

declare global {
  interface Window {
    /** Set by Playwright before the page loads, so that one build serves every test's server. */
    previewOptions?: PreviewOptions;
  }
}
