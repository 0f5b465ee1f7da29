import type { TFunction } from 'i18next';

import { countDays, type WallClock } from '../../domain/wallClock';
import type { Time } from '../../hooks/useTime';
import type { EventTime } from '../../services/api/generated';

type Context = Pick<Time, 'timeZone' | 'formatDate'> & { t: TFunction };

interface EventTimeDescription {
  /** For a list, beside a tile with the first date: "Thu 19:00" or "Until Sat 16 Jan". */
  summary: string;
  /** "Thursday 14 January". */
  days: string;
  /** "19:00–21:00" or "All day". Undefined if `days` includes the times. */
  hours?: string;
}

export function describeEventTime(event: EventTime, context: Context): EventTimeDescription {
  const { t, timeZone, formatDate } = context;
  const start = timeZone.toWallClock(event.start);
  const end = timeZone.toWallClock(event.end ?? event.start);
  const formatDay = ({ date }: WallClock): string => formatDate(date, 'weekdayAndDate');
  const allDayText = event.allDay ? t('service.events.allDay') : undefined;

  // An evening that ends after midnight is still one day's event.
  const isOvernight = !event.allDay && end.time < start.time;
  if (countDays(start.date, end.date) > (isOvernight ? 1 : 0)) {
    return {
      summary: t('service.events.until', { day: formatDate(end.date, 'day') }),
      days: [start, end]
        .map(bound => (event.allDay ? formatDay(bound) : `${formatDay(bound)}, ${bound.time}`))
        .join(' – '),
      hours: allDayText,
    };
  }

  const weekday = formatDate(start.date, 'shortWeekday');
  return {
    summary: allDayText ? `${weekday} · ${allDayText}` : `${weekday} ${start.time}`,
    days: formatDay(start),
    hours: allDayText ?? (event.end ? `${start.time}–${end.time}` : start.time),
  };
}
