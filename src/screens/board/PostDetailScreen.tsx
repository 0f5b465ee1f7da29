import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureState } from '../../components/FailureState';
import { NotFoundState } from '../../components/NotFoundState';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { acceptsReactions } from '../../domain/posts';
import type { ScreenProps } from '../../navigation/types';
import { PostActionBar } from './post/PostActionBar';
import { PostContent } from './post/PostContent';
import { PostDetailSkeleton } from './post/PostDetailSkeleton';
import { usePost } from './post/usePost';
import { getPostTitle } from './post/getPostTitle';

export function PostDetailScreen({ route }: ScreenProps<'PostDetail'>): ReactElement {
  const { t } = useTranslation();
  const { post, isRemoved, error, reload } = usePost(route.params.id);

  function renderPlaceholder(): ReactElement {
    if (!isRemoved && !error) {
      return <PostDetailSkeleton />;
    }
    return (
      <ScreenContent>
        {error && !isRemoved ? <FailureState error={error} onRetry={reload} /> : <NotFoundState />}
      </ScreenContent>
    );
  }

  return (
    <Screen testID="post-detail">
      <ScreenHeader title={post ? getPostTitle(t, post) : t('post.title')} />
      {post ? <PostContent post={post} /> : renderPlaceholder()}
      {post && acceptsReactions(post) && <PostActionBar post={post} />}
    </Screen>
  );
}
