import { createTimeZone } from '../domain/wallClock';
import { createDateFormat } from './createDateFormat';
import { createI18n } from './createI18n';

function buildFormat(language: 'en' | 'de') {
  const timeZone = createTimeZone('Europe/Berlin');
  return createDateFormat({
    t: createI18n(language).t,
    language,
    timeZone,
    now: new Date('2027-01-11T08:00:00Z'),
  });
}

it.each([
  ['2027-01-10T23:30:00Z', 'Today, 00:30'],
  ['2027-01-10T22:30:00Z', 'Yesterday, 23:30'],
  ['2027-01-08T06:42:00Z', 'Fri 8 Jan, 07:42'],
  ['2026-12-24T17:00:00Z', '24 Dec 2026, 18:00'],
])("shows %s as %s in the municipality's zone", (instant, expected) => {
  expect(buildFormat('en').formatDayAndTime(instant)).toBe(expected);
});

it.each([
  ['2027-01-11T08:00:30Z', 'Just now'],
  ['2027-01-11T07:48:00Z', '12 min ago'],
  ['2027-01-11T05:30:00Z', '2 h ago'],
  ['2027-01-10T07:00:00Z', '1 day ago'],
  ['2027-01-02T07:00:00Z', 'Sat 2 Jan'],
])('gives the age of %s as %s', (instant, expected) => {
  expect(buildFormat('en').formatAge(instant)).toBe(expected);
});

it('writes German dates', () => {
  expect(buildFormat('de').formatDate('2027-03-20', 'weekdayAndDate')).toBe('Samstag, 20. März');
});
