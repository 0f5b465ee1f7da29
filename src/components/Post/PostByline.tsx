import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Post } from '../../services/api/generated';
import { spacing } from '../../theme';
import { Avatar } from '../Avatar';
import { IconCircle } from '../IconCircle';
import { Text } from '../Text';

interface PostBylineProps {
  post: Post;
  time: string;
  /** Moves to a line of its own when the name needs the width. */
  badge: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function PostByline({ post, time, badge, style }: PostBylineProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.row, style]}>
      <View style={styles.author}>
        {post.authorName ? (
          <Avatar name={post.authorName} />
        ) : (
          <IconCircle icon="account-outline" tone="slate" />
        )}
        <View style={styles.texts}>
          <Text variant="label">{post.authorName ?? t('post.formerAuthor')}</Text>
          <Text variant="caption" color="textMuted">
            {post.editedAt ? t('post.edited', { time }) : time}
          </Text>
        </View>
      </View>
      {badge}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  author: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flexShrink: 1 },
});
