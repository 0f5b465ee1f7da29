import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { SnapshotCache, SyncStatus } from '../stores/directory/createSnapshotCache';

/** The state of `container.directory` or `container.waste`, which it restores on first use. */
export function useSnapshot<Data>(cache: SnapshotCache<Data>): Data & SyncStatus {
  useEffect(() => void cache.restore(), [cache]);
  return useStore(cache.store);
}
