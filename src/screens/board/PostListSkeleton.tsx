import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { THUMBNAIL_ASPECT_RATIO } from '../../components/Post/PostThumbnail';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../components/Skeleton';
import { radii, spacing } from '../../theme';

export function PostListSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.list}>
      <PostCardSkeleton />
      <PostCardSkeleton />
    </Skeleton>
  );
}

function PostCardSkeleton(): ReactElement {
  return (
    <Card isFlush>
      <View style={styles.byline}>
        <SkeletonBlock width={40} height={40} radius={radii.pill} />
        <View>
          <SkeletonLine variant="label" width={120} />
          <SkeletonLine variant="caption" width={70} />
        </View>
      </View>
      <SkeletonBlock aspectRatio={THUMBNAIL_ASPECT_RATIO} radius={0} />
      <View style={styles.text}>
        <SkeletonLine />
        <SkeletonLine width="70%" />
      </View>
      <View style={styles.footer}>
        <SkeletonBlock width={110} height={24} radius={radii.badge} />
        <SkeletonBlock width={72} height={48} radius={radii.pill} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingTop: spacing.md },
  byline: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
  },
  text: { paddingTop: spacing.md, paddingHorizontal: 14 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: 14,
  },
});
