import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ChipRow } from '../../../components/ChipRow';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { wasteStyles } from '../../../components/wasteStyles';
import { listCollectionMonths } from '../../../domain/wasteSchedule';
import { useContainer } from '../../../hooks/useContainer';
import { useMunicipality } from '../../../hooks/useMunicipality';
import { useSnapshot } from '../../../hooks/useSnapshot';
import { useSyncEffect } from '../../../hooks/useSyncEffect';
import { useTime } from '../../../hooks/useTime';
import type { ScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { GroupedList } from '../portal/GroupedList';
import { CollectionSheet, type EditedCollection } from './CollectionSheet';

export function ManagedWasteScreen({ navigation }: ScreenProps<'ManagedWaste'>): ReactElement {
  const { t } = useTranslation();
  const { now, timeZone, formatDate } = useTime();
  const { waste } = useContainer();
  const { collections, ...status } = useSnapshot(waste);
  const villages = useMunicipality()?.villages ?? [];
  const [selectedId, setSelectedId] = useState<string>();
  const [editedCollection, setEditedCollection] = useState<EditedCollection>();
  useSyncEffect(waste.refresh);

  const villageId = selectedId ?? villages[0]?.id;
  const months = listCollectionMonths(collections, villageId, timeZone.toWallClock(now).date);

  return (
    <Screen testID="managed-waste">
      <ScreenHeader title={t('wasteEditor.title')} />
      {villages.length > 1 && (
        <View style={styles.villages}>
          <ChipRow
            label={t('wasteEditor.villages')}
            options={villages.map(({ id, name }) => ({ value: id, label: name }))}
            value={villageId}
            onChange={setSelectedId}
          />
        </View>
      )}
      <GroupedList
        key={villageId}
        sections={months.map(month => ({
          title: formatDate(month.firstDate, 'monthAndYear'),
          items: month.collections,
        }))}
        status={status}
        onRefresh={waste.refresh}
        renderRow={collection => (
          <ListRow
            {...wasteStyles[collection.type]}
            title={formatDate(collection.date, 'weekdayAndDate')}
            subtitle={t(`waste.types.${collection.type}`)}
            onPress={() => setEditedCollection(collection)}
          />
        )}
        emptyState={
          <EmptyState
            icon="calendar-blank-outline"
            tone="green"
            title={t('wasteEditor.empty.title')}
            message={t('wasteEditor.empty.message')}
          />
        }
      />
      {villageId && (
        <BottomBar>
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('imports.open')}
              onPress={() => navigation.navigate('WasteImport', { villageId })}
            />
            <Button
              icon="plus"
              label={t('wasteEditor.add')}
              onPress={() => setEditedCollection({ villageId })}
            />
          </ButtonRow>
        </BottomBar>
      )}
      {editedCollection && (
        <CollectionSheet
          collection={editedCollection}
          onClose={() => setEditedCollection(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  villages: { paddingTop: spacing.sm },
});
