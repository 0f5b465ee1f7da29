import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../../components/SwitchRow';
import { useContainer } from '../../../hooks/useContainer';
import { useWasteReminderTime } from '../../../hooks/useWasteReminderTime';

export function ReminderRow(): ReactElement {
  const { t } = useTranslation();
  const { notifications } = useContainer();
  const time = useWasteReminderTime();
  return (
    <SwitchRow
      icon="bell-outline"
      title={t('waste.reminder.title')}
      subtitle={
        time ? t('waste.reminder.eveningBeforeAt', { time }) : t('waste.reminder.eveningBefore')
      }
      value={time !== undefined}
      onChange={isEnabled => notifications.setTopicEnabled('waste', isEnabled)}
    />
  );
}
