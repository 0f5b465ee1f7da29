import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useContainer } from './useContainer';

/**
 * Receives the board's events while the screen is focused. Calls the memoized `load` whenever
 * events may have been missed: on focus, on each sync and after each reconnect.
 */
export function useBoardSync(load: () => unknown): void {
  const { lifecycle, realtime } = useContainer();
  useFocusEffect(
    useCallback(() => {
      const subscriptions = [
        realtime.subscribeToBoard(),
        realtime.onConnect(load),
        lifecycle.sync.subscribe(load),
      ];
      load();
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    }, [lifecycle, realtime, load]),
  );
}
