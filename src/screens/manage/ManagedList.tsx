import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { PagedList } from '../../components/PagedList';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useContainer } from '../../hooks/useContainer';
import { pickItems } from '../../stores/collection/pickItems';
import type { ManagedListStore } from '../../stores/manage/createManagedList';
import { spacing } from '../../theme';
import { StaleDataNotice } from './StaleDataNotice';

interface ManagedListProps<Item, Query> {
  store: ManagedListStore<Item, Query>;
  /** Must keep its identity between renders. */
  query: Query;
  getId: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  header?: ReactNode;
}

/** A list of cards that reloads, with the summary's counts, on focus and on each sync. */
export function ManagedList<Item, Query>({
  store,
  query,
  getId,
  renderItem,
  emptyState,
  header,
}: ManagedListProps<Item, Query>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { lifecycle, manage } = useContainer();
  const { items, getList, loadMore } = useStore(store);
  const list = useStore(store, () => getList(query));

  const refresh = useCallback(() => {
    void manage.summary.getState().refresh();
    return store.getState().refresh(query);
  }, [manage, store, query]);

  useFocusEffect(
    useCallback(() => {
      void refresh();
      return lifecycle.sync.subscribe(refresh);
    }, [lifecycle, refresh]),
  );

  return (
    <PagedList
      // Another query starts at the top.
      key={JSON.stringify(query)}
      list={list}
      data={pickItems(items, list.ids)}
      keyExtractor={getId}
      renderItem={({ item }) => (
        // The key keeps a recycled cell from showing the state of its previous item.
        <View key={getId(item)} style={styles.item}>
          {renderItem(item)}
        </View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      onRefresh={refresh}
      onLoadMore={() => loadMore(query)}
      skeleton={<SkeletonRows rowCount={5} />}
      emptyState={emptyState}
      offlineMessage={t('manage.offline')}
      ListHeaderComponent={
        <>
          <StaleDataNotice syncedAt={list.syncedAt} error={list.error} style={styles.item} />
          {header}
        </>
      }
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
  item: { marginBottom: spacing.md },
});
