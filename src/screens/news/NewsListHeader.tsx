import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BannerHeader } from '../../components/BannerHeader';
import { NotificationBell } from '../../components/NotificationBell';
import { NotificationOffer } from '../../components/NotificationOffer';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SearchField } from '../../components/SearchField';
import { useContainer } from '../../hooks/useContainer';
import { useMunicipality } from '../../hooks/useMunicipality';
import { zSearchText } from '../../services/api/generated/zod.gen';
import { spacing } from '../../theme';
import { NewsOfflineBanner } from './NewsOfflineBanner';
import { VillageFilter } from './VillageFilter';

interface NewsListHeaderProps {
  searchText: string;
  onSearchTextChange: (text: string) => void;
  showsSearch: boolean;
  showsOfflineBanner: boolean;
}

export function NewsListHeader({
  searchText,
  onSearchTextChange,
  showsSearch,
  showsOfflineBanner,
}: NewsListHeaderProps): ReactElement {
  const { t } = useTranslation();
  const municipality = useMunicipality();
  const hasReadNews = useStore(useContainer().news.store, state => state.readIds.length > 0);
  const isSearching = searchText.trim() !== '';

  return (
    <View>
      <BannerHeader
        title={municipality?.name ?? t('news.title')}
        subtitle={t('news.subtitle')}
        action={<NotificationBell />}
      >
        {showsSearch && (
          <SearchField
            label={t('news.search')}
            value={searchText}
            onChangeText={onSearchTextChange}
            maxLength={zSearchText.maxLength ?? undefined}
          />
        )}
      </BannerHeader>
      <View style={styles.notices}>
        {/* Takes no space, so that `gap` separates each notice from the banner. */}
        <View />
        {showsOfflineBanner &&
          (isSearching ? (
            <OfflineBanner message={t('news.offlineSearch')} />
          ) : (
            <NewsOfflineBanner />
          ))}
        {!isSearching && hasReadNews && (
          <NotificationOffer message={t('notifications.offer.message')} />
        )}
        {!isSearching && <VillageFilter />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
