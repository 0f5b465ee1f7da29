import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListRow } from '../../components/ListRow';
import { ownPostsQuery } from '../../domain/postQuery';
import { useContainer } from '../../hooks/useContainer';

export function MyPostsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { posts, refreshList } = useContainer().board;
  const count = useStore(posts, state => state.ownPostCount);
  useFocusEffect(useCallback(() => void refreshList(ownPostsQuery), [refreshList]));

  return (
    <ListRow
      icon="bulletin-board"
      tone="violet"
      title={t('board.myPosts.title')}
      subtitle={count === undefined ? undefined : t('profile.postCount', { count })}
      onPress={() => navigation.navigate('MyPosts')}
    />
  );
}
