import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundState } from '../../components/NotFoundState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { CollectionDay } from '../../domain/waste';
import { ListHeader } from './list/ListHeader';
import { PortalList, type PortalRow } from './list/PortalList';
import { PortalOfflineBanner } from './PortalOfflineBanner';
import { useWasteCalendar } from './waste/useWasteCalendar';

/** Every coming date of the resident's village, by month. */
export function WasteCalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const { status, village, days } = useWasteCalendar();

  return (
    <Screen testID="waste-calendar">
      <ScreenHeader title={t('waste.calendar')} subtitle={village?.name} />
      <PortalList
        rows={buildMonthRows(days)}
        header={
          <ListHeader>
            <PortalOfflineBanner status={status} />
          </ListHeader>
        }
        placeholder={<NotFoundState />}
      />
    </Screen>
  );
}

function buildMonthRows(days: CollectionDay[]): PortalRow[] {
  const months = new Set(days.map(({ date }) => date.slice(0, 7)));
  return [...months].map(month => ({
    type: 'month',
    id: month,
    days: days.filter(({ date }) => date.startsWith(month)),
  }));
}
