import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { LinkedText } from '../../../components/LinkedText';
import { Notice } from '../../../components/Notice';
import { NotificationOffer } from '../../../components/NotificationOffer';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { CategoryBadge } from '../../../components/Post/CategoryBadge';
import { PostByline } from '../../../components/Post/PostByline';
import { ScreenContent } from '../../../components/ScreenContent';
import { acceptsReactions, isAuthor, isOpenReport } from '../../../domain/posts';
import { useContainer } from '../../../hooks/useContainer';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { useTime } from '../../../hooks/useTime';
import { useUserId } from '../../../hooks/useUserId';
import type { Post } from '../../../services/api/generated';
import { selectIsEditor } from '../../../stores/createSessionStore';
import { spacing } from '../../../theme';
import { EditorActions } from '../../manage/EditorActions';
import { AuthorActions } from './AuthorActions';
import { HiddenNotice } from './HiddenNotice';
import { PostLocation } from './PostLocation';
import { PostPhoto } from './PostPhoto';
import { PostVideo } from './PostVideo';
import { ReaderActions } from './ReaderActions';
import { ReportTimeline } from './ReportTimeline';

export function PostContent({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTime();
  const isOnline = useIsOnline();
  const openLink = useOpenLink();
  const isOwnPost = isAuthor(post, useUserId());
  const isEditor = useStore(useContainer().session, selectIsEditor);
  const { media, location, report } = post;

  return (
    <ScreenContent isFlush>
      {media?.type === 'image' && <PostPhoto media={media} />}
      {media?.type === 'video' && <PostVideo media={media} />}
      <View style={styles.body}>
        {!isOnline && <OfflineBanner message={t('post.offline')} />}
        {post.visibility === 'hidden' && <HiddenNotice hiding={post.hiding} />}
        <PostByline
          post={post}
          time={formatDayAndTime(post.createdAt)}
          badge={<CategoryBadge category={post.category} />}
        />
        {report?.withdrawn ? (
          <Notice
            tone="slate"
            icon="undo-variant"
            title={t('post.withdrawn.title')}
            message={t('post.withdrawn.message')}
          />
        ) : (
          <LinkedText text={post.text} onOpenLink={openLink} />
        )}
        {report && <ReportTimeline report={report} />}
        {isOwnPost && isOpenReport(post) && (
          <NotificationOffer message={t('notifications.offer.reportMessage')} />
        )}
        {isEditor && <EditorActions post={post} />}
        {location && <PostLocation location={location} />}
        {isOwnPost && <AuthorActions post={post} />}
        {!isOwnPost && acceptsReactions(post) && <ReaderActions post={post} />}
      </View>
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.lg, paddingTop: spacing.lg, paddingHorizontal: spacing.gutter },
});
