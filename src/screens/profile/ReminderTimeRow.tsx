import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListRow } from '../../components/ListRow';
import { useContainer } from '../../hooks/useContainer';
import { useOwnVillageName } from '../../hooks/useOwnVillageName';
import { VillageSheet } from './VillageSheet';

/** The time of the waste reminders. Until a village is chosen, it asks for one instead. */
export function ReminderTimeRow(): ReactElement {
  const { t, i18n } = useTranslation();
  const { adapters, notifications } = useContainer();
  const { DatePicker } = adapters.components;
  const reminderTime = useStore(notifications.preferences, state => state.reminderTime);
  const hasVillage = useOwnVillageName() !== '';
  const [openPicker, setOpenPicker] = useState<'time' | 'village'>();
  const closePicker = (): void => setOpenPicker(undefined);

  function confirmTime(time: string): void {
    closePicker();
    notifications.preferences.setState({ reminderTime: time });
  }

  return (
    <>
      {hasVillage ? (
        <ListRow
          icon="clock-outline"
          tone="green"
          title={t('profile.reminder.title')}
          subtitle={t('profile.reminder.time', { time: reminderTime })}
          onPress={() => setOpenPicker('time')}
        />
      ) : (
        <ListRow
          icon="map-marker-question-outline"
          tone="green"
          title={t('profile.reminder.chooseVillage')}
          subtitle={t('profile.reminder.needsVillage')}
          onPress={() => setOpenPicker('village')}
        />
      )}
      <VillageSheet isOpen={openPicker === 'village'} onClose={closePicker} />
      {openPicker === 'time' && (
        <DatePicker
          mode="time"
          value={reminderTime}
          language={i18n.language}
          title={t('profile.reminder.title')}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={confirmTime}
          onCancel={closePicker}
        />
      )}
    </>
  );
}
