import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../components/Skeleton';
import { radii, spacing } from '../../theme';
import { THUMBNAIL_SIZE } from './NewsCard';
import { PINNED_CARD_HEIGHT } from './PinnedNewsCard';

export function NewsListSkeleton({ hasPinnedCard }: { hasPinnedCard: boolean }): ReactElement {
  return (
    <Skeleton style={styles.list}>
      {hasPinnedCard && <SkeletonBlock height={PINNED_CARD_HEIGHT} radius={radii.card} />}
      <SkeletonLine variant="title" width="30%" />
      {[0, 1, 2].map(index => (
        <Card key={index} contentStyle={styles.card}>
          <View style={styles.texts}>
            <SkeletonLine variant="caption" width="40%" />
            <SkeletonLine variant="heading" />
            <SkeletonLine variant="secondary" />
            <SkeletonLine variant="secondary" width="70%" />
          </View>
          <SkeletonBlock width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  card: { flexDirection: 'row', gap: spacing.md, padding: 14 },
  texts: { flex: 1, gap: spacing.xs },
});
