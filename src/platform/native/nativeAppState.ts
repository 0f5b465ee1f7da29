import { AppState as SystemAppState } from 'react-native';

import type { AppState } from '../Device';

// iOS reports `inactive` under a system prompt or the app switcher, with the app still visible.
function isForeground(): boolean {
  return SystemAppState.currentState !== 'background';
}

export const nativeAppState: AppState = {
  isForeground,
  subscribe(listener) {
    let wasForeground = isForeground();
    const subscription = SystemAppState.addEventListener('change', () => {
      if (isForeground() !== wasForeground) {
        wasForeground = isForeground();
        listener(wasForeground);
      }
    });
    return () => subscription.remove();
  },
};
