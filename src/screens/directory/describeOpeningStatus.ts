import type { TFunction } from 'i18next';

import type { OpeningStatus } from '../../domain/openingHours';
import { countDays, type WallClock } from '../../domain/wallClock';
import type { DateFormat } from '../../i18n/createDateFormat';

interface Context extends Pick<DateFormat, 'formatDate' | 'formatDay'> {
  t: TFunction;
  now: WallClock;
}

/** "Open now · until 18:00" or "Closed · opens Monday 08:00". */
export function describeOpeningStatus(status: OpeningStatus, context: Context): string {
  const { t } = context;
  if (status.isOpen) {
    return status.closesAt
      ? t('service.status.openUntil', { moment: formatClosing(status.closesAt, context) })
      : t('service.status.alwaysOpen');
  }
  return status.opensAt
    ? t('service.status.opensAt', { moment: formatWallClock(status.opensAt, context) })
    : t('service.status.closed');
}

/** Within the next 24 hours, the time alone is unambiguous. */
function formatClosing(closesAt: WallClock, context: Context): string {
  const { t, now } = context;
  if (countDays(now.date, closesAt.date) === 1 && closesAt.time <= now.time) {
    return closesAt.time === '00:00' ? t('service.status.midnight') : closesAt.time;
  }
  return formatWallClock(closesAt, context);
}

function formatWallClock(
  { date, time }: WallClock,
  { now, formatDate, formatDay }: Context,
): string {
  const dayCount = countDays(now.date, date);
  if (dayCount === 0) {
    return time;
  }
  return `${dayCount < 7 ? formatDate(date, 'weekday') : formatDay(date)} ${time}`;
}
