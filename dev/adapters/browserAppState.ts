import { createStore } from 'zustand/vanilla';

import type { AppState } from '../../src/platform/Device';

export interface BrowserAppState extends AppState {
  /** Keeps the app in the background until `task` settles, as another app on a phone does. */
  runInOtherApp: (task: () => Promise<void>) => Promise<void>;
}

export function createBrowserAppState(): BrowserAppState {
  const foreground = createStore(() => !document.hidden);
  document.addEventListener('visibilitychange', () => foreground.setState(!document.hidden));

  return {
    isForeground: foreground.getState,
    subscribe: listener => foreground.subscribe(isForeground => listener(isForeground)),
    runInOtherApp(task) {
      foreground.setState(false);
      return task().finally(() => foreground.setState(true));
    },
  };
}
