import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useContainer } from '../../hooks/useContainer';
import type { ScreenProps } from '../../navigation/types';
import { pickItems } from '../../stores/collection/pickItems';
import { spacing } from '../../theme';
import { NewsRow } from './NewsRow';

export function SavedNewsScreen({ navigation }: ScreenProps<'SavedNews'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const savedItems = useStore(
    useContainer().news.store,
    useShallow(({ items, savedIds }) => pickItems(items, savedIds)),
  );

  return (
    <Screen testID="saved-news">
      <ScreenHeader title={t('news.savedTitle')} />
      {savedItems.length > 0 ? (
        <FlashList
          data={savedItems}
          keyExtractor={item => item.id}
          renderItem={({ item }) => <NewsRow item={item} prominence="regular" />}
          contentContainerStyle={{ paddingTop: spacing.lg, paddingBottom: insets.bottom }}
        />
      ) : (
        <ScreenContent>
          <EmptyState
            icon="bookmark-outline"
            title={t('news.nothingSaved.title')}
            message={t('news.nothingSaved.message')}
            action={{ label: t('news.nothingSaved.action'), onPress: () => navigation.goBack() }}
          />
        </ScreenContent>
      )}
    </Screen>
  );
}
