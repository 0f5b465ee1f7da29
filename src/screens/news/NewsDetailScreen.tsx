import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { FailureState } from '../../components/FailureState';
import { NotFoundState } from '../../components/NotFoundState';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../components/Skeleton';
import { useContainer } from '../../hooks/useContainer';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsScrolled } from '../../hooks/useIsScrolled';
import { useRemoteData } from '../../hooks/useRemoteData';
import type { ScreenProps } from '../../navigation/types';
import { hasStatus } from '../../services/api/ApiError';
import type { NewsItem } from '../../services/api/generated';
import { radii, spacing, useTheme } from '../../theme';
import { LEAD_PICTURE_RATIO, NewsArticle } from './NewsArticle';
import { NewsOfflineBanner } from './NewsOfflineBanner';
import { NewsToolbar, TOOLBAR_HEIGHT } from './NewsToolbar';

export function NewsDetailScreen({ route }: ScreenProps<'NewsDetail'>): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation();
  const { store } = useContainer().news;
  const item = useStore(store, state => state.items[id]);
  const { data, error, reload } = useRemoteData(
    useCallback(() => store.getState().loadItem(id), [store, id]),
  );

  function renderPlaceholder(): ReactElement {
    // A sync has removed the item since it was loaded, or a cut-off link holds a malformed id.
    if (data || hasStatus(error, 422)) {
      return <NotFoundState />;
    }
    return error ? <FailureState error={error} onRetry={reload} /> : <ArticleSkeleton />;
  }

  return (
    <Screen background="surface" testID="news-detail">
      {item ? (
        <LoadedArticle item={item} />
      ) : (
        <>
          <ScreenHeader title={t('news.title')} />
          <ScreenContent>{renderPlaceholder()}</ScreenContent>
        </>
      )}
    </Screen>
  );
}

function LoadedArticle({ item }: { item: NewsItem }): ReactElement {
  const { adapters, news } = useContainer();
  const { Gradient } = adapters.components;
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const toolbarBottom = insets.top + TOOLBAR_HEIGHT;
  const { isScrolled, scrollProps } = useIsScrolled(
    width / LEAD_PICTURE_RATIO - radii.sheet - toolbarBottom,
  );
  const hasPicture = item.images.length > 0;
  const isOverPicture = hasPicture && !isScrolled;

  useEffect(() => news.store.getState().markRead(item.id), [news, item.id]);

  return (
    <>
      <NewsToolbar item={item} isOverPicture={isOverPicture} />
      <ScreenContent
        isFlush
        contentContainerStyle={!hasPicture && { paddingTop: toolbarBottom }}
        {...scrollProps}
      >
        <NewsArticle item={item} notice={!isOnline && <NewsOfflineBanner />} />
      </ScreenContent>
      {isOverPicture && isFocused && <StatusBar barStyle="light-content" />}
      {isOverPicture && (
        <Gradient
          colors={[colors.backdrop, colors.mediaScrimClear]}
          style={[styles.statusBarScrim, { height: 1.6 * insets.top }]}
        />
      )}
    </>
  );
}

function ArticleSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock aspectRatio={LEAD_PICTURE_RATIO} />
      <SkeletonLine variant="caption" width="45%" />
      <SkeletonLine variant="display" width="85%" />
      <SkeletonLine />
      <SkeletonLine />
      <SkeletonLine width="60%" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0 },
  skeleton: { gap: spacing.sm },
});
