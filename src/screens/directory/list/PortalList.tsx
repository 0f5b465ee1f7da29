import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type Ref } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SectionTitle } from '../../../components/SectionTitle';
import type { CollectionDay } from '../../../domain/waste';
import type { Category, DirectoryEntry } from '../../../services/api/generated';
import { spacing, useTheme } from '../../../theme';
import { useRefreshPortal } from '../useRefreshPortal';
import { CollectionMonth } from '../waste/CollectionMonth';
import { CategoryCard } from './CategoryCard';
import { EntryCard } from './EntryCard';

export type PortalRow = { id: string } & (
  | { type: 'heading'; title: string }
  | { type: 'category'; category: Category }
  | { type: 'entry'; entry: DirectoryEntry; category?: Category }
  | { type: 'month'; days: CollectionDay[] }
);

interface PortalListProps extends Pick<
  FlashListProps<PortalRow>,
  'onScroll' | 'scrollEventThrottle'
> {
  rows: PortalRow[];
  header: ReactElement;
  /** Shown below the header while there are no rows. */
  placeholder?: ReactElement;
  ref?: Ref<FlashListRef<PortalRow>>;
}

/** A virtualized list of the portal, with pull to refresh. */
export function PortalList({ rows, header, placeholder, ...props }: PortalListProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshPortal = useRefreshPortal();
  const [isPulled, setIsPulled] = useState(false);

  function refreshOnPull(): void {
    setIsPulled(true);
    void refreshPortal().finally(() => setIsPulled(false));
  }

  return (
    <FlashList
      // A hardware keyboard can scroll only what it can focus, and the waste dates hold no control.
      tabIndex={0}
      data={rows}
      keyExtractor={row => row.id}
      getItemType={row => row.type}
      renderItem={renderRow}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // A search or a filter replaces the rows, and must not move the header with them.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          onRefresh={refreshOnPull}
          tintColor={colors.textMuted}
        />
      }
      contentContainerStyle={{ flexGrow: rows.length > 0 ? 0 : 1, paddingBottom: insets.bottom }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        placeholder && <View style={[styles.row, styles.filled]}>{placeholder}</View>
      }
      {...props}
    />
  );
}

function renderRow({ item }: { item: PortalRow }): ReactElement {
  return <View style={styles.row}>{renderRowContent(item)}</View>;
}

function renderRowContent(row: PortalRow): ReactElement {
  switch (row.type) {
    case 'heading':
      return <SectionTitle title={row.title} />;
    case 'category':
      return <CategoryCard category={row.category} />;
    case 'entry':
      return <EntryCard entry={row.entry} category={row.category} />;
    case 'month':
      return <CollectionMonth month={row.id} days={row.days} />;
  }
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  filled: { flexGrow: 1 },
});
