import { useStore } from 'zustand';

import { useContainer } from './useContainer';

/** Undefined while signed out. */
export function useUserId(): string | undefined {
  return useStore(useContainer().session, state => state.user?.id);
}
