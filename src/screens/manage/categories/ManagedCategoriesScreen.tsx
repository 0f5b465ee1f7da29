import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScreenContent } from '../../../components/ScreenContent';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { countEntries } from '../../../domain/entrySections';
import type { ScreenProps } from '../../../navigation/types';
import { useFullDirectory } from '../portal/useFullDirectory';
import { StaleDataNotice } from '../StaleDataNotice';

export function ManagedCategoriesScreen({
  navigation,
}: ScreenProps<'ManagedCategories'>): ReactElement {
  const { t } = useTranslation();
  const { categories, entries, syncedAt, error } = useFullDirectory();

  return (
    <Screen testID="managed-categories">
      <ScreenHeader
        title={t('directoryEditor.categories.title')}
        actions={
          categories.length > 1 && (
            <IconButton
              showsLabel
              icon="swap-vertical"
              color="link"
              label={t('directoryEditor.categories.reorder')}
              onPress={() => navigation.navigate('CategoryOrder')}
            />
          )
        }
      />
      <ScreenContent>
        <StaleDataNotice syncedAt={syncedAt} error={error} />
        {categories.length === 0 ? (
          <EmptyState
            icon="shape-outline"
            tone="teal"
            title={t('directoryEditor.categories.empty.title')}
            message={t('directoryEditor.categories.empty.message')}
          />
        ) : (
          <ListGroup>
            {categories.map(category => (
              <ListRow
                key={category.id}
                icon={category.icon}
                tone={category.color}
                title={category.title}
                subtitle={t('directoryEditor.entryCount', {
                  count: countEntries(entries, category.id),
                })}
                onPress={() => navigation.navigate('CategoryEditor', { category })}
              />
            ))}
          </ListGroup>
        )}
      </ScreenContent>
      <BottomBar>
        <Button
          icon="plus"
          label={t('directoryEditor.categories.new')}
          onPress={() => navigation.navigate('CategoryEditor', {})}
        />
      </BottomBar>
    </Screen>
  );
}
