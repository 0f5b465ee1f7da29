import { createTimeZone } from '../../domain/wallClock';
import { createDateFormat } from '../../i18n/createDateFormat';
import { createI18n } from '../../i18n/createI18n';
import { describeEventTime } from './describeEventTime';

const { t } = createI18n('en');
const timeZone = createTimeZone('Europe/Berlin');
const start = '2027-01-16T20:00+01:00';
const { formatDate } = createDateFormat({ t, language: 'en', timeZone, now: new Date(start) });

it.each([
  [
    'without an end',
    { start },
    { summary: 'Sat 20:00', days: 'Saturday 16 January', hours: '20:00' },
  ],
  [
    'past midnight',
    { start, end: '2027-01-17T02:00+01:00' },
    { summary: 'Sat 20:00', days: 'Saturday 16 January', hours: '20:00–02:00' },
  ],
  [
    'of one whole day',
    { start, allDay: true },
    { summary: 'Sat · All day', days: 'Saturday 16 January', hours: 'All day' },
  ],
  [
    'of two whole days',
    { start, end: '2027-01-17T00:00+01:00', allDay: true },
    {
      summary: 'Until Sun 17 Jan',
      days: 'Saturday 16 January – Sunday 17 January',
      hours: 'All day',
    },
  ],
  [
    'of several days with times',
    { start, end: '2027-01-18T16:00+01:00' },
    { summary: 'Until Mon 18 Jan', days: 'Saturday 16 January, 20:00 – Monday 18 January, 16:00' },
  ],
])('describes an event %s', (_, event, expected) => {
  expect(describeEventTime(event, { t, timeZone, formatDate })).toEqual(expected);
});
