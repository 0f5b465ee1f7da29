import { useCallback, useRef, useState } from 'react';

import { toApiError, type ApiError } from '../services/api/ApiError';
import { useSyncEffect } from './useSyncEffect';

interface RemoteData<Data> {
  /** The latest result. It stays through later loads and their failures. */
  data?: Data;
  error?: ApiError;
  reload: () => Promise<void>;
}

/** Runs the memoized `load` of a store like `useSyncEffect`, and ignores all but the latest run. */
export function useRemoteData<Data>(load: () => Promise<Data>): RemoteData<Data> {
  const [result, setResult] = useState<{ data?: Data; error?: ApiError }>({});
  const latestRunId = useRef(0);

  const reload = useCallback(async () => {
    const runId = ++latestRunId.current;
    const outcome = await load().then(
      data => ({ data, error: undefined }),
      (cause: unknown) => ({ error: toApiError(cause) }),
    );
    if (runId === latestRunId.current) {
      setResult(previousResult => ({ ...previousResult, ...outcome }));
    }
  }, [load]);

  useSyncEffect(reload);
  return { ...result, reload };
}
