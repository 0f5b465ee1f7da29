import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme';
import { ListGroup } from './ListGroup';
import { Skeleton, SkeletonBlock, SkeletonLine } from './Skeleton';

/** The first-load state of a `ListGroup`. */
export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={40} height={40} radius={radii.pill} />
            <View style={styles.texts}>
              <SkeletonLine variant="label" width="55%" />
              <SkeletonLine variant="caption" width="80%" />
            </View>
          </View>
        ))}
      </ListGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
});
