import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../../components/SwitchRow';
import { useContainer } from '../../../hooks/useContainer';
import { useWasteReminderTime } from '../useWasteReminderTime';

export function ReminderRow(): ReactElement {
  const { t } = useTranslation();
  const { notifications, toasts } = useContainer();
  const time = useWasteReminderTime();

  async function setEnabled(isEnabled: boolean): Promise<void> {
    await notifications.setTopicEnabled('waste', isEnabled);
    if (isEnabled && notifications.preferences.getState().permission !== 'granted') {
      toasts.getState().showInfo(t('waste.reminder.denied'));
    }
  }

  return (
    <SwitchRow
      icon="bell-outline"
      title={t('waste.reminder.title')}
      subtitle={
        time ? t('waste.reminder.eveningBeforeAt', { time }) : t('waste.reminder.eveningBefore')
      }
      value={time !== undefined}
      onChange={setEnabled}
    />
  );
}
