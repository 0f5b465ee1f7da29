import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '../../components/Card';
import { CategoryBadge } from '../../components/Post/CategoryBadge';
import { HeartButton } from '../../components/Post/HeartButton';
import { PostByline } from '../../components/Post/PostByline';
import { PostThumbnail } from '../../components/Post/PostThumbnail';
import { StatusBadge } from '../../components/Post/StatusBadge';
import { Text } from '../../components/Text';
import { acceptsReactions } from '../../domain/posts';
import { useContainer } from '../../hooks/useContainer';
import { useTime } from '../../hooks/useTime';
import { sizes, spacing } from '../../theme';

/** Selects its own post, so that a change to one post renders one card. */
export const PostCard = memo(function PostCard({ id }: { id: string }): ReactElement | null {
  const { t } = useTranslation();
  const { formatAge } = useTime();
  const navigation = useNavigation();
  const post = useStore(useContainer().board.posts, state => state.items[id]);
  if (!post) {
    return null;
  }

  return (
    <View role="article" style={styles.item}>
      <Card
        isFlush
        onPress={() => navigation.navigate('PostDetail', { id })}
        footer={
          <View style={styles.footer}>
            <View style={styles.category}>
              <CategoryBadge category={post.category} />
            </View>
            {acceptsReactions(post) && <HeartButton post={post} />}
          </View>
        }
      >
        <PostByline
          post={post}
          time={formatAge(post.createdAt)}
          badge={<StatusBadge post={post} />}
          style={styles.byline}
        />
        {post.media && <PostThumbnail media={post.media} />}
        <Text
          numberOfLines={3}
          color={post.report?.withdrawn ? 'textMuted' : 'text'}
          style={[styles.text, post.media && styles.textBelowPicture]}
        >
          {post.report?.withdrawn ? t('post.withdrawn.title') : post.text.replace(/\s+/g, ' ')}
        </Text>
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  item: { paddingTop: spacing.md },
  byline: { paddingVertical: spacing.md, paddingHorizontal: 14 },
  text: { paddingHorizontal: 14 },
  textBelowPicture: { marginTop: spacing.md },
  footer: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: 14,
  },
  category: { flexGrow: 1, maxWidth: '100%' },
});
