import { createStore, type StoreApi } from 'zustand';

import { toApiError, type ApiError } from '../../services/api/ApiError';
import type { Clock } from '../../utils/Clock';
import { createSerialTask } from '../../utils/createSerialTask';

export interface SyncStatus {
  /** False until the persisted copy has been read. */
  isRestored: boolean;
  /** Undefined until this phone has synced once. */
  syncedAt?: string;
  /** The failure of the latest refresh. */
  error?: ApiError;
}

/** Data that the server sends whole, with its offline copy. */
export interface SnapshotCache<Data> {
  store: StoreApi<Data & SyncStatus>;
  /** Reads the persisted copy on the first call. A launch does not wait for it. Never rejects. */
  restore: () => Promise<void>;
  /** Resolves once restored, after a request that started no earlier than the call. Never rejects. */
  refresh: () => Promise<void>;
}

interface SnapshotCacheOptions<Data> {
  clock: Clock;
  emptyData: Data;
  fetchData: () => Promise<Data>;
  /** Returns `fetchedData` with the references of `cachedData` wherever both are equal. */
  mergeData: (cachedData: Data, fetchedData: Data) => Data;
  /** Restores `store`, and persists its later changes. */
  persistData: (store: StoreApi<Data & SyncStatus>) => Promise<void>;
}

export function createSnapshotCache<Data extends object>({
  clock,
  emptyData,
  fetchData,
  mergeData,
  persistData,
}: SnapshotCacheOptions<Data>): SnapshotCache<Data> {
  const store = createStore<Data & SyncStatus>(() => ({ ...emptyData, isRestored: false }));
  let restoration: Promise<void> | undefined;

  function restore(): Promise<void> {
    restoration ??= Promise.allSettled([persistData(store)]).then(() =>
      store.setState(state => ({ ...state, isRestored: true })),
    );
    return restoration;
  }

  const refresh = createSerialTask(async () => {
    const [result] = await Promise.allSettled([fetchData()]);
    // After the request, so that parsing the persisted copy does not compete with the first screen.
    await restore();
    store.setState(state =>
      result.status === 'fulfilled'
        ? {
            ...state,
            ...mergeData(state, result.value),
            syncedAt: clock.now().toISOString(),
            error: undefined,
          }
        : { ...state, error: toApiError(result.reason) },
    );
  });

  return { store, restore, refresh };
}
