import { useStore } from 'zustand';

import type { Draft } from '../../domain/draft';
import { useContainer } from '../../hooks/useContainer';
import { useUserId } from '../../hooks/useUserId';

/** The signed-in user's draft. */
export function useDraft(): Draft | undefined {
  const userId = useUserId();
  const { drafts } = useContainer().compose;
  return useStore(drafts, state => (userId ? state.drafts[userId] : undefined));
}
