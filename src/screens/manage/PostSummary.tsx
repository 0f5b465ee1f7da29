import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SquareThumbnail } from '../../components/Post/SquareThumbnail';
import { Text } from '../../components/Text';
import type { Post } from '../../services/api/generated';
import { spacing, useTheme } from '../../theme';

interface PostSummaryProps {
  post: Post;
  /** Joined into one line below the text. */
  facts: string[];
  badge?: ReactNode;
}

export function PostSummary({ post, facts, badge }: PostSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();

  return (
    <View style={styles.row}>
      {post.media && !isLargeText && <SquareThumbnail media={post.media} />}
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={3}>
          {post.report?.withdrawn ? t('post.withdrawn.title') : post.text.replace(/\s+/g, ' ')}
        </Text>
        <Text variant="caption" color="textMuted">
          {facts.join(' · ')}
        </Text>
        {badge}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: 14 },
  texts: { flex: 1, gap: spacing.xs },
});
