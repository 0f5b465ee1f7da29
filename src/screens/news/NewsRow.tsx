import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Prominence } from '../../domain/news';
import type { NewsItem } from '../../services/api/generated';
import { spacing } from '../../theme';
import { AlertCard } from './AlertCard';
import { NewsCard } from './NewsCard';
import { PinnedNewsCard } from './PinnedNewsCard';

const cardsByProminence = { alert: AlertCard, pinned: PinnedNewsCard, regular: NewsCard };

interface NewsRowProps {
  item: NewsItem;
  prominence: Prominence;
}

/** The card of one item in a list, which opens the item. */
export const NewsRow = memo(function NewsRow({ item, prominence }: NewsRowProps): ReactElement {
  const navigation = useNavigation();
  const ItemCard = cardsByProminence[prominence];

  return (
    <View style={styles.row}>
      <ItemCard item={item} onPress={() => navigation.navigate('NewsDetail', { id: item.id })} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
