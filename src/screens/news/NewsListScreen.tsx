import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { StatusBarCover } from '../../components/StatusBarCover';
import { getProminence, type Prominence } from '../../domain/news';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsScrolled } from '../../hooks/useIsScrolled';
import { useTime } from '../../hooks/useTime';
import type { NewsItem } from '../../services/api/generated';
import { spacing } from '../../theme';
import { FeedHeading } from './FeedHeading';
import { NewsListHeader } from './NewsListHeader';
import { NewsListSkeleton } from './NewsListSkeleton';
import { NewsRow } from './NewsRow';
import { useNewsFeed, useNewsSearch } from './useNewsList';

type Row = { type: Prominence; item: NewsItem } | { type: 'heading' };

export function NewsListScreen(): ReactElement {
  const { t } = useTranslation();
  const { now } = useTime();
  const isOnline = useIsOnline();
  const { isScrolled, scrollProps } = useIsScrolled(spacing.lg);
  const listRef = useRef<FlashListRef<Row>>(null);
  useScrollToTop(listRef);

  const [searchText, setSearchText] = useState('');
  const search = searchText.trim();
  const feed = useNewsFeed();
  const results = useNewsSearch(search);
  const { items, list, refresh, loadMore } = search ? results : feed;
  const rows = useMemo(
    () =>
      search ? items.map((item): Row => ({ type: 'regular', item })) : buildFeedRows(items, now),
    [search, items, now],
  );

  const hasNews = feed.items.length > 0;
  const isLoading = !feed.list.syncedAt && !feed.list.error && isOnline;
  const emptyState = search ? (
    <EmptyState
      icon="magnify"
      title={t('news.noResults.title')}
      message={t('news.noResults.message', { search })}
      action={{ label: t('news.noResults.action'), onPress: () => setSearchText('') }}
    />
  ) : (
    <EmptyState
      icon="newspaper-variant-outline"
      title={t('news.empty.title')}
      message={t('news.empty.message')}
      action={{
        label: t('news.empty.action'),
        icon: 'refresh',
        isBusy: list.activity === 'refreshing',
        onPress: refresh,
      }}
    />
  );

  return (
    <Screen testID="news-list">
      <PagedList
        ref={listRef}
        list={list}
        data={rows}
        keyExtractor={getRowKey}
        getItemType={row => row.type}
        renderItem={renderRow}
        onRefresh={refresh}
        onLoadMore={loadMore}
        skeleton={<NewsListSkeleton hasPinnedCard={!search} />}
        emptyState={emptyState}
        offlineMessage={t('news.notCached')}
        ListHeaderComponent={
          <NewsListHeader
            searchText={searchText}
            onSearchTextChange={setSearchText}
            showsSearch={hasNews || isLoading || searchText !== ''}
            showsOfflineBanner={hasNews && (!isOnline || list.error !== undefined)}
          />
        }
        {...scrollProps}
      />
      {isScrolled && <StatusBarCover />}
    </Screen>
  );
}

/** The heading stands between the alerts and pinned items, and the rest. */
function buildFeedRows(items: NewsItem[], now: Date): Row[] {
  const rows = items.map(item => ({ type: getProminence(item, now), item }));
  const leadCount = rows.filter(row => row.type !== 'regular').length;
  return rows.length === 0
    ? []
    : [...rows.slice(0, leadCount), { type: 'heading' }, ...rows.slice(leadCount)];
}

/**
 * FlashList holds the first visible key in place. The first row has a key of its own, so that new
 * items come into view at the top. Toggling `maintainVisibleContentPosition` instead would make iOS
 * scroll by the offset of a stale anchor.
 */
function getRowKey(row: Row, index: number): string {
  const id = row.type === 'heading' ? row.type : row.item.id;
  return index === 0 ? `first:${id}` : id;
}

function renderRow({ item: row }: { item: Row }): ReactElement {
  return row.type === 'heading' ? (
    <FeedHeading />
  ) : (
    <NewsRow item={row.item} prominence={row.type} />
  );
}
