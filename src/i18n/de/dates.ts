import type { dates as english } from '../en/dates';

export const dates: typeof english = {
  today: 'Heute',
  yesterday: 'Gestern',
  tomorrow: 'Morgen',
  justNow: 'Gerade eben',
  minutesAgo: 'vor {{count}} Min.',
  hoursAgo: 'vor {{count}} Std.',
  daysAgo_one: 'vor {{count}} Tag',
  daysAgo_other: 'vor {{count}} Tagen',
  dayAndTime: '{{day}}, {{time}}',
  todayAt: 'heute um {{time}}',
  yesterdayAt: 'gestern um {{time}}',
  onDayAt: 'am {{day}} um {{time}}',
  patterns: {
    day: 'EEE d. MMM',
    dayWithYear: 'd. MMM yyyy',
    longDate: 'd. MMMM yyyy',
    dayAndMonth: 'd. MMMM',
    weekdayAndDate: 'EEEE, d. MMMM',
    weekday: 'EEEE',
    shortWeekday: 'EEE',
    shortMonth: 'MMM',
    monthAndYear: 'MMMM yyyy',
  },
};
