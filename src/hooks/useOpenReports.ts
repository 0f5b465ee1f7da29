import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { openReportsQuery } from '../domain/postQuery';
import type { Post } from '../services/api/generated';
import { listPosts } from '../stores/board/postLists';
import { useBoardSync } from './useBoardSync';
import { useContainer } from './useContainer';

/** The cached open reports, newest first, kept up to date while the screen is focused. */
export function useOpenReports(): Post[] {
  const { board } = useContainer();
  useBoardSync(useCallback(() => board.refreshList(openReportsQuery), [board]));
  return useStore(
    board.posts,
    useShallow(state => listPosts(state, openReportsQuery)),
  );
}
