import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ownPostsQuery } from '../../domain/postQuery';
import { useBoardSync } from '../../hooks/useBoardSync';
import { useContainer } from '../../hooks/useContainer';
import { useOpenCompose } from '../../hooks/useOpenCompose';
import { PostList } from './PostList';

export function MyPostsScreen(): ReactElement {
  const { t } = useTranslation();
  const { posts, refreshList } = useContainer().board;
  const list = useStore(posts, state => state.getList(ownPostsQuery));
  const openCompose = useOpenCompose();
  useBoardSync(useCallback(() => refreshList(ownPostsQuery), [refreshList]));

  return (
    <Screen testID="my-posts">
      <ScreenHeader title={t('board.myPosts.title')} />
      <PostList
        query={ownPostsQuery}
        list={list}
        emptyState={
          <EmptyState
            icon="bulletin-board"
            tone="violet"
            title={t('board.myPosts.emptyTitle')}
            message={t('board.myPosts.emptyMessage')}
            action={{
              variant: 'primary',
              label: t('board.writePost'),
              onPress: () => openCompose(),
            }}
          />
        }
      />
    </Screen>
  );
}
