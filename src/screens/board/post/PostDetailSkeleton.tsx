import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock, SkeletonLine } from '../../../components/Skeleton';
import { radii, spacing } from '../../../theme';

export function PostDetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock aspectRatio={3 / 2} radius={0} />
      <View style={styles.body}>
        <View style={styles.byline}>
          <SkeletonBlock width={40} height={40} radius={radii.pill} />
          <View>
            <SkeletonLine variant="label" width={120} />
            <SkeletonLine variant="caption" width={90} />
          </View>
        </View>
        <SkeletonLine />
        <SkeletonLine />
        <SkeletonLine width="60%" />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.gutter },
  byline: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.lg },
});
