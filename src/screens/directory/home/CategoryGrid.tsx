import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconCircle } from '../../../components/IconCircle';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Category } from '../../../services/api/generated';
import { radii, spacing, useTheme } from '../../../theme';
import { useOpenCategory } from '../useOpenCategory';
import { countGridColumns } from './countGridColumns';

const ICON_SIZE = 56;
/** The titles are centred, so the grid can use part of the gutter. */
const GRID_MARGIN = spacing.sm;
const SKELETON_TILE_COUNT = 12;

export function CategoryGrid({ categories }: { categories: Category[] }): ReactElement {
  const openCategory = useOpenCategory();
  const { typography } = useTheme();
  const columnCount = countGridColumns(
    categories.map(({ title }) => title),
    useWindowDimensions().width - 2 * GRID_MARGIN,
    typography.captionBold.fontSize,
  );

  if (columnCount === 1) {
    return (
      <ListGroup>
        {categories.map(category => (
          <ListRow
            key={category.id}
            leading={<IconCircle icon={category.icon} tone={category.color} />}
            title={category.title}
            trailing={null}
            onPress={() => openCategory(category)}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <View style={styles.grid}>
      {categories.map(category => (
        <Touchable
          key={category.id}
          onPress={() => openCategory(category)}
          // Rounded down, so that three thirds never exceed the row.
          style={[styles.tile, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
        >
          <IconCircle icon={category.icon} tone={category.color} size={ICON_SIZE} />
          <Text variant="captionBold" align="center" style={styles.title}>
            {category.title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function CategoryGridSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.grid}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <View key={index} style={styles.tile}>
          <SkeletonBlock width={ICON_SIZE} height={ICON_SIZE} radius={radii.pill} />
          <SkeletonLine variant="caption" width={ICON_SIZE} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginTop: spacing.xs,
    marginHorizontal: GRID_MARGIN - spacing.gutter,
  },
  tile: { width: '25%', alignItems: 'center', gap: spacing.xs },
  title: { maxWidth: '100%', paddingHorizontal: 2 },
});
