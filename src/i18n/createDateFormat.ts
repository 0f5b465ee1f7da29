import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import type { TFunction } from 'i18next';

import { countDays, type TimeZone } from '../domain/wallClock';
import type { dates } from './en/dates';

type Instant = Date | string;

/** Every `date` is `YYYY-MM-DD`. Every instant is shown in the municipality's time zone. */
export interface DateFormat {
  formatDate: (date: string, pattern: keyof typeof dates.patterns) => string;
  /** "Today", "Yesterday", "Tomorrow", "Fri 8 Jan", or "8 Jan 2025" in another year. */
  formatDay: (date: string) => string;
  /** "Today, 08:15". */
  formatDayAndTime: (instant: Instant) => string;
  /** "today at 08:15", for use inside a sentence. */
  formatMoment: (instant: Instant) => string;
  /** "12 min ago", "2 h ago", "3 days ago", and the day after a week. */
  formatAge: (instant: Instant) => string;
}

interface DateFormatOptions {
  t: TFunction;
  language: string;
  timeZone: TimeZone;
  now: Date;
}

export function createDateFormat({ t, language, timeZone, now }: DateFormatOptions): DateFormat {
  const locale = language === 'de' ? de : enGB;
  const today = timeZone.toWallClock(now).date;

  const formatDate: DateFormat['formatDate'] = (date, pattern) =>
    // No daylight-saving change in the phone's zone moves noon to another day.
    format(new Date(`${date}T12:00:00`), t(`dates.patterns.${pattern}`), { locale });

  function formatCalendarDay(date: string): string {
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'day' : 'dayWithYear');
  }

  function formatDay(date: string): string {
    const key = (['yesterday', 'today', 'tomorrow'] as const)[countDays(today, date) + 1];
    return key ? t(`dates.${key}`) : formatCalendarDay(date);
  }

  return {
    formatDate,
    formatDay,
    formatDayAndTime(instant) {
      const { date, time } = timeZone.toWallClock(instant);
      return t('dates.dayAndTime', { day: formatDay(date), time });
    },
    formatMoment(instant) {
      const { date, time } = timeZone.toWallClock(instant);
      const key = (['todayAt', 'yesterdayAt'] as const)[countDays(date, today)];
      return key
        ? t(`dates.${key}`, { time })
        : t('dates.onDayAt', { day: formatCalendarDay(date), time });
    },
    formatAge(instant) {
      const minuteCount = differenceInMinutes(now, instant);
      if (minuteCount < 1) {
        return t('dates.justNow');
      }
      if (minuteCount < 60) {
        return t('dates.minutesAgo', { count: minuteCount });
      }
      if (minuteCount < 24 * 60) {
        return t('dates.hoursAgo', { count: Math.floor(minuteCount / 60) });
      }
      const { date } = timeZone.toWallClock(instant);
      const dayCount = countDays(date, today);
      return dayCount < 7 ? t('dates.daysAgo', { count: dayCount }) : formatCalendarDay(date);
    },
  };
}
