import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { SEARCH_DEBOUNCE_MS } from '../../config/network';
import { useContainer } from '../../hooks/useContainer';
import { zSearchText } from '../../services/api/generated/zod.gen';
import type { PeopleQuery } from '../../stores/manage/createPeople';
import { spacing } from '../../theme';
import { FilterChips } from './FilterChips';
import { ManagedList } from './ManagedList';
import { PersonCard } from './people/PersonCard';

const filters: PeopleQuery['filter'][] = ['all', 'staff', 'blocked'];

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const { people } = useContainer().manage;
  const [filter, setFilter] = useState<PeopleQuery['filter']>('all');
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const query = useMemo(() => ({ search, filter }), [search, filter]);
  const emptyKey = filter === 'blocked' && !search ? 'noneBlocked' : 'noMatch';

  return (
    <Screen testID="people">
      <ScreenHeader title={t('manage.people.title')} />
      <View style={styles.search}>
        <SearchField
          variant="inline"
          label={t('manage.people.search')}
          value={searchText}
          maxLength={zSearchText.maxLength ?? undefined}
          onChangeText={setSearchText}
        />
      </View>
      <FilterChips
        label={t('manage.people.filter')}
        options={filters.map(value => ({ value, label: t(`manage.people.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <ManagedList
        store={people.list}
        query={query}
        getId={user => user.id}
        renderItem={user => <PersonCard user={user} />}
        emptyState={
          <EmptyState
            icon="account-search-outline"
            tone="slate"
            title={t(`manage.people.${emptyKey}.title`)}
            message={t(`manage.people.${emptyKey}.message`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
});
