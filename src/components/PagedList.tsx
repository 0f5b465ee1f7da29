import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import type { PagedListState } from '../stores/collection/pagedList';
import { spacing, useTheme } from '../theme';
import { FailureState } from './FailureState';
import { Text } from './Text';
import { TextButton } from './TextButton';

type ListProps<Row> = Omit<
  FlashListProps<Row>,
  'ListEmptyComponent' | 'ListFooterComponent' | 'onEndReached' | 'onRefresh' | 'refreshControl'
>;

interface PagedListProps<Row> extends ListProps<Row> {
  list: PagedListState;
  /** The pull indicator shows until the promise resolves. */
  onRefresh: () => Promise<unknown>;
  onLoadMore: () => unknown;
  /** Shown without rows, until the first page has arrived. */
  skeleton: ReactElement;
  /** Shown without rows, once the first page has arrived. */
  emptyState: ReactElement;
  offlineMessage?: string;
  ref?: Ref<FlashListRef<Row>>;
}

/** A list of a collection, with pull to refresh, endless paging and every state without rows. */
export function PagedList<Row>({
  list,
  onRefresh,
  onLoadMore,
  skeleton,
  emptyState,
  offlineMessage,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Row>): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isPulled, setIsPulled] = useState(false);

  function refreshOnPull(): void {
    setIsPulled(true);
    void onRefresh().finally(() => setIsPulled(false));
  }

  function renderPlaceholder(): ReactElement {
    if (list.syncedAt) {
      return emptyState;
    }
    // Offline, the state appears at once instead of after the request's retries.
    const error = list.error ?? (isOnline ? undefined : ({ kind: 'unavailable' } as const));
    return error ? (
      <FailureState error={error} offlineMessage={offlineMessage} onRetry={onRefresh} />
    ) : (
      skeleton
    );
  }

  const isEmpty = !listProps.data?.length;

  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={1}
      onEndReached={() => onLoadMore()}
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          onRefresh={refreshOnPull}
          tintColor={colors.textMuted}
        />
      }
      contentContainerStyle={StyleSheet.flatten([isEmpty && styles.filled, contentContainerStyle])}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={isEmpty ? null : <PagingFooter list={list} onLoadMore={onLoadMore} />}
      {...listProps}
    />
  );
}

function PagingFooter({
  list,
  onLoadMore,
}: Pick<PagedListProps<unknown>, 'list' | 'onLoadMore'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasFailed = list.error !== undefined && list.activity === 'idle';

  return (
    <View style={styles.footer}>
      {list.activity === 'loadingMore' && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.textMuted} />
      )}
      {list.nextCursor !== null && hasFailed && (
        <Text variant="secondary" color="textMuted" align="center">
          {t('status.loadMoreFailed')}
        </Text>
      )}
      {/* The end is also reached during a refresh, when paging has to wait. */}
      {list.nextCursor !== null && list.activity === 'idle' && (
        <TextButton
          label={t(hasFailed ? 'common.tryAgain' : 'status.loadMore')}
          onPress={onLoadMore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filled: { flexGrow: 1 },
  footer: { alignItems: 'center', padding: spacing.lg },
});
