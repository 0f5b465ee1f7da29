import { useEffect } from 'react';

import { useContainer } from './useContainer';

/** Calls the memoized `load` on mount, when it changes, and on each `lifecycle.sync`. */
export function useSyncEffect(load: () => unknown): void {
  const { lifecycle } = useContainer();

  useEffect(() => {
    load();
    return lifecycle.sync.subscribe(load);
  }, [lifecycle, load]);
}
