import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { ChipRow } from '../../../components/ChipRow';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SearchField } from '../../../components/SearchField';
import { listEntrySections } from '../../../domain/entrySections';
import { useContainer } from '../../../hooks/useContainer';
import { useSyncEffect } from '../../../hooks/useSyncEffect';
import type { ScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { GroupedList } from '../portal/GroupedList';
import { toCategoryOption } from '../portal/toCategoryOption';
import { useFullDirectory } from '../portal/useFullDirectory';
import { DirectoryActions } from './DirectoryActions';
import { ManagedEntryRow } from './ManagedEntryRow';
import { useMatchingEntries } from './useMatchingEntries';

export function ManagedDirectoryScreen({
  navigation,
}: ScreenProps<'ManagedDirectory'>): ReactElement {
  const { t } = useTranslation();
  const { refresh } = useContainer().portalEditing.fullDirectory;
  const { categories, entries, ...status } = useFullDirectory();
  const [search, setSearch] = useState('');
  const [selectedId, setSelectedId] = useState<string>();
  useSyncEffect(refresh);

  // The selected category may have been deleted.
  const category = categories.find(({ id }) => id === selectedId);
  const matches = useMatchingEntries({ categories, entries }, search);
  const sections = useMemo(
    () =>
      listEntrySections(category ? [category] : categories, matches).map(section => ({
        title: section.category.title,
        items: section.entries,
      })),
    [category, categories, matches],
  );
  const isLoaded = status.syncedAt !== undefined;

  return (
    <Screen testID="managed-directory">
      <ScreenHeader title={t('directoryEditor.directory.title')} />
      {isLoaded && (
        <View style={styles.filters}>
          <View style={styles.search}>
            <SearchField
              variant="inline"
              label={t('directoryEditor.directory.search')}
              value={search}
              onChangeText={setSearch}
            />
          </View>
          <ChipRow
            label={t('directoryEditor.categories.title')}
            options={[
              { value: undefined, label: t('directoryEditor.all') },
              ...categories.map(toCategoryOption),
            ]}
            value={category?.id}
            onChange={setSelectedId}
          />
        </View>
      )}
      <GroupedList
        key={category?.id}
        sections={sections}
        status={status}
        onRefresh={refresh}
        header={isLoaded && search === '' ? <DirectoryActions /> : undefined}
        renderRow={entry => (
          <ManagedEntryRow
            entry={entry}
            category={categories.find(({ id }) => id === entry.categoryId)}
            onPress={() => navigation.navigate('EntryEditor', { entry })}
          />
        )}
        emptyState={
          search === '' ? (
            <EmptyState
              icon="view-grid-outline"
              tone="teal"
              title={t('directoryEditor.directory.empty.title')}
              message={t('directoryEditor.directory.empty.message')}
            />
          ) : (
            <EmptyState
              icon="magnify"
              tone="slate"
              title={t('directoryEditor.directory.noResults.title')}
              message={t('directoryEditor.directory.noResults.message')}
            />
          )
        }
      />
      {isLoaded && (
        <BottomBar>
          <Button
            icon="plus"
            label={t('directoryEditor.entry.new')}
            onPress={() => navigation.navigate('EntryEditor', { categoryId: category?.id })}
          />
        </BottomBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.xs, paddingTop: spacing.md },
  search: { paddingHorizontal: spacing.gutter },
});
