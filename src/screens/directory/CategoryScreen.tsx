import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { NotFoundState } from '../../components/NotFoundState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/types';
import { EntryFilterChips } from './list/EntryFilterChips';
import { ListHeader } from './list/ListHeader';
import { NoneOpenState } from './list/NoneOpenState';
import { PortalList } from './list/PortalList';
import { useCategoryRows, type EntryFilter } from './list/useCategoryRows';
import { PortalOfflineBanner } from './PortalOfflineBanner';
import { SyncPlaceholder } from './SyncPlaceholder';
import { useDirectory } from './useDirectory';

export function CategoryScreen({ route, navigation }: ScreenProps<'Category'>): ReactElement {
  const { t } = useTranslation();
  const directory = useDirectory();
  const category = directory.categories.find(({ id }) => id === route.params.id);
  const [filter, setFilter] = useState<EntryFilter>('all');
  const { rows, hasOpeningHours } = useCategoryRows(category, filter);

  function renderPlaceholder(): ReactElement {
    if (!directory.syncedAt) {
      return <SyncPlaceholder status={directory} />;
    }
    if (!category) {
      return <NotFoundState />;
    }
    if (filter === 'openNow') {
      return <NoneOpenState onShowAll={() => setFilter('all')} />;
    }
    return (
      <EmptyState
        icon={category.icon}
        tone={category.color}
        title={t('service.list.empty.title')}
        message={t('service.list.empty.message')}
        action={{ label: t('service.list.empty.action'), onPress: () => navigation.goBack() }}
      />
    );
  }

  return (
    <Screen testID="category">
      <ScreenHeader title={category?.title ?? t('service.title')} />
      <PortalList
        rows={rows}
        header={
          <ListHeader>
            <PortalOfflineBanner status={directory} />
            {hasOpeningHours && <EntryFilterChips value={filter} onChange={setFilter} />}
          </ListHeader>
        }
        placeholder={renderPlaceholder()}
      />
    </Screen>
  );
}
