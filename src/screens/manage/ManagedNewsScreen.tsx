import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { BottomBar } from '../../components/BottomBar';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useContainer } from '../../hooks/useContainer';
import type { ScreenProps } from '../../navigation/types';
import { zNewsStatus } from '../../services/api/generated/zod.gen';
import { FilterChips } from './FilterChips';
import { ManagedList } from './ManagedList';
import { ManagedNewsCard } from './news/ManagedNewsCard';
import { UnsavedNews } from './news/UnsavedNews';
import { WriteNewsButton } from './news/WriteNewsButton';

export function ManagedNewsScreen({ route, navigation }: ScreenProps<'ManagedNews'>): ReactElement {
  const { t } = useTranslation();
  const { manage } = useContainer();
  const summary = useStore(manage.summary, state => state.summary);
  const counts = { draft: summary?.draftCount, scheduled: summary?.scheduledCount, published: 0 };
  const status = route.params?.status ?? 'draft';

  return (
    <Screen testID="managed-news">
      <ScreenHeader title={t('manage.news.title')} />
      <FilterChips
        label={t('manage.news.filter')}
        options={zNewsStatus.options.map(value => ({
          value,
          label: t(`manage.news.statuses.${value}`),
          count: counts[value],
        }))}
        value={status}
        onChange={value => navigation.setParams({ status: value })}
      />
      <ManagedList
        store={manage.news.list}
        query={status}
        getId={item => item.id}
        header={<UnsavedNews />}
        renderItem={item => <ManagedNewsCard item={item} />}
        emptyState={
          <EmptyState
            icon={status === 'scheduled' ? 'clock-outline' : 'newspaper-variant-outline'}
            title={t(`manage.news.empty.${status}.title`)}
            message={t(`manage.news.empty.${status}.message`)}
          />
        }
      />
      <BottomBar>
        <WriteNewsButton />
      </BottomBar>
    </Screen>
  );
}
