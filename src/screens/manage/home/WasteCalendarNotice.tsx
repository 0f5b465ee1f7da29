import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { TextButton } from '../../../components/TextButton';
import { getCalendarStatus } from '../../../domain/wasteSchedule';
import { useTime } from '../../../hooks/useTime';

/** Renders nothing while `lastDate` is far enough ahead. */
export function WasteCalendarNotice({ lastDate }: { lastDate: string }): ReactElement | null {
  const { t } = useTranslation();
  const { now, timeZone, formatDate } = useTime();
  const navigation = useNavigation();
  const status = getCalendarStatus(lastDate, timeZone.toWallClock(now).date);

  if (status === 'current') {
    return null;
  }
  const tone = status === 'expired' ? 'red' : 'amber';
  return (
    <Notice
      tone={tone}
      icon="calendar-alert"
      title={t(`wasteEditor.home.${status}`)}
      message={t('wasteEditor.home.lastDate', { date: formatDate(lastDate, 'dayAndMonth') })}
    >
      <TextButton
        icon="plus"
        color={tone}
        label={t('wasteEditor.home.addDates')}
        onPress={() => navigation.navigate('ManagedWaste')}
      />
    </Notice>
  );
}
