import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BannerHeader } from '../../components/BannerHeader';
import { EmptyState } from '../../components/EmptyState';
import { NotificationBell } from '../../components/NotificationBell';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SectionTitle } from '../../components/SectionTitle';
import { StatusBarCover } from '../../components/StatusBarCover';
import { useIsScrolled } from '../../hooks/useIsScrolled';
import { zSearchText } from '../../services/api/generated/zod.gen';
import { spacing, useTheme } from '../../theme';
import { CategoryGrid, CategoryGridSkeleton } from './home/CategoryGrid';
import { NextCollectionRow } from './home/NextCollectionRow';
import { useSearchRows } from './home/useSearchRows';
import { ListHeader } from './list/ListHeader';
import { PortalList, type PortalRow } from './list/PortalList';
import { PortalOfflineBanner } from './PortalOfflineBanner';
import { SyncPlaceholder } from './SyncPlaceholder';
import { useDirectory } from './useDirectory';
import { useRefreshPortal } from './useRefreshPortal';

export function ServiceScreen(): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const directory = useDirectory();
  const refreshPortal = useRefreshPortal();
  const { isScrolled, scrollProps } = useIsScrolled(spacing.lg);
  const listRef = useRef<FlashListRef<PortalRow>>(null);
  useScrollToTop(listRef);

  const [searchText, setSearchText] = useState('');
  // The typed letter is painted before its results.
  const search = useDeferredValue(searchText.trim());
  const rows = useSearchRows(search);

  function renderOverview(): ReactElement {
    if (!directory.syncedAt) {
      return <SyncPlaceholder status={directory} skeleton={<CategoryGridSkeleton />} />;
    }
    if (search) {
      return (
        <EmptyState
          icon="magnify"
          title={t('service.noResults.title')}
          message={t('service.noResults.message', { search })}
          action={{ label: t('service.noResults.action'), onPress: () => setSearchText('') }}
        />
      );
    }
    return (
      <>
        {directory.categories.length > 0 ? (
          <CategoryGrid categories={directory.categories} />
        ) : (
          <EmptyState
            icon="view-grid-outline"
            title={t('service.noCategories.title')}
            message={t('service.noCategories.message')}
            action={{ label: t('service.noCategories.action'), onPress: refreshPortal }}
          />
        )}
        <NextCollectionRow />
      </>
    );
  }

  const header = (
    <View>
      <BannerHeader
        title={t('service.title')}
        subtitle={t('service.subtitle')}
        action={<NotificationBell />}
      >
        <SearchField
          label={t('service.search')}
          placeholder={t(
            isLargeText ? 'service.shortSearchPlaceholder' : 'service.searchPlaceholder',
          )}
          value={searchText}
          onChangeText={setSearchText}
          maxLength={zSearchText.maxLength ?? undefined}
        />
      </BannerHeader>
      <ListHeader>
        <PortalOfflineBanner status={directory} />
        {rows.length > 0 && (
          <SectionTitle title={t('service.resultCount', { count: rows.length })} />
        )}
      </ListHeader>
    </View>
  );

  return (
    <Screen testID="service">
      <PortalList
        ref={listRef}
        rows={rows}
        header={header}
        placeholder={renderOverview()}
        {...scrollProps}
      />
      {isScrolled && <StatusBarCover />}
    </Screen>
  );
}
