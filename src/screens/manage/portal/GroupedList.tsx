import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PagedList } from '../../../components/PagedList';
import { SectionTitle } from '../../../components/SectionTitle';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { unloadedList } from '../../../stores/collection/pagedList';
import type { SyncStatus } from '../../../stores/directory/createSnapshotCache';
import { createStyles, radii, spacing } from '../../../theme';
import { StaleDataNotice } from '../StaleDataNotice';

interface GroupedListProps<Item> {
  sections: { title: string; items: Item[] }[];
  renderRow: (item: Item) => ReactElement;
  status: SyncStatus;
  onRefresh: () => Promise<unknown>;
  header?: ReactElement;
  emptyState: ReactElement;
}

type Row<Item> =
  | { type: 'title'; key: string; title: string }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** A virtualized list whose sections look like titled `ListGroup`s. */
export function GroupedList<Item extends { id: string }>({
  sections,
  renderRow,
  status: { syncedAt, error },
  onRefresh,
  header,
  emptyState,
}: GroupedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const rows = sections.flatMap(({ title, items }): Row<Item>[] => [
    { type: 'title', key: `title:${items[0]?.id}`, title },
    ...items.map((item, index) => ({
      type: 'item' as const,
      key: item.id,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ]);

  return (
    <PagedList
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      // A changed filter must show the start of its result, not the previous first row.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: row }) =>
        row.type === 'title' ? (
          <SectionTitle title={row.title} style={styles.title} />
        ) : (
          <View style={[styles.row, row.isFirst && styles.first, row.isLast && styles.last]}>
            {renderRow(row.item)}
          </View>
        )
      }
      list={{ ...unloadedList, syncedAt, error }}
      onRefresh={onRefresh}
      onLoadMore={() => undefined}
      ListHeaderComponent={
        <View style={styles.header}>
          <StaleDataNotice syncedAt={syncedAt} error={error} />
          {header}
        </View>
      }
      skeleton={
        <View style={styles.title}>
          <SkeletonRows rowCount={6} />
        </View>
      }
      emptyState={emptyState}
      offlineMessage={t('manage.offline')}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { paddingHorizontal: spacing.gutter },
  header: { gap: spacing.md, paddingTop: spacing.xs },
  title: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
