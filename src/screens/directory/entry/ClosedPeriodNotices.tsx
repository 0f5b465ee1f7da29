import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { listRemainingClosedPeriods, type Schedule } from '../../../domain/openingHours';
import { useTime } from '../../../hooks/useTime';
import { useWallClock } from '../useWallClock';

const MAX_NOTICE_COUNT = 3;

/** The current closed period and the next ones. */
export function ClosedPeriodNotices({ schedule }: { schedule: Schedule }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useTime();
  const today = useWallClock().date;
  const periods = listRemainingClosedPeriods(schedule, today).slice(0, MAX_NOTICE_COUNT);

  function formatDay(date: string): string {
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayAndMonth' : 'longDate');
  }

  return (
    <>
      {periods.map(({ from, to, note }, index) => (
        <Notice
          key={index}
          icon="calendar-remove-outline"
          tone={from <= today ? 'amber' : 'slate'}
          title={
            from === to
              ? t('service.hours.closedOn', { day: formatDay(from) })
              : t('service.hours.closedBetween', {
                  firstDay: formatDay(from),
                  lastDay: formatDay(to),
                })
          }
          message={note}
        />
      ))}
    </>
  );
}
