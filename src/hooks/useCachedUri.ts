import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { FileCache } from '../stores/createFileCache';
import { useIsOnline } from './useIsOnline';

/**
 * The URI of the stored copy of `url`, or else `url`. A picture that is already shown from the
 * network keeps that source while online, because changing it makes the picture flash.
 */
export function useCachedUri(cache: FileCache, url: string): string {
  const isOnline = useIsOnline();
  const wasStored = useMemo(() => cache.getState().findName(url) !== undefined, [cache, url]);
  return useStore(cache, state => (wasStored || !isOnline ? state.resolveUri(url) : url));
}
