import { buildSlots } from '../../../test/builders/directory';
import { getOpeningStatus, type Schedule } from '../../domain/openingHours';
import { createTimeZone } from '../../domain/wallClock';
import { createDateFormat } from '../../i18n/createDateFormat';
import { createI18n } from '../../i18n/createI18n';
import { describeOpeningStatus } from './describeOpeningStatus';

const { t } = createI18n('en');
const WORKDAYS = [1, 2, 3, 4, 5];
const ALL_DAYS = [0, ...WORKDAYS, 6];

function getBadgeText(schedule: Partial<Schedule>, instant: string, zoneName = 'Europe/Berlin') {
  const timeZone = createTimeZone(zoneName);
  const now = timeZone.toWallClock(instant);
  const status = getOpeningStatus({ openingHours: [], closedPeriods: [], ...schedule }, now);
  const dateFormat = createDateFormat({ t, language: 'en', timeZone, now: new Date(instant) });
  return status && describeOpeningStatus(status, { t, now, ...dateFormat });
}

const shopHours = [
  ...buildSlots(WORKDAYS, '14:00', '18:00'),
  ...buildSlots(WORKDAYS, '08:00', '12:00'),
];

it.each([
  ['Europe/Berlin', 'Open now · until 12:00'],
  ['Pacific/Auckland', 'Closed · opens Tuesday 08:00'],
  ['America/Los_Angeles', 'Closed · opens 08:00'],
])('reads one instant in the zone %s', (zoneName, expected) => {
  expect(getBadgeText({ openingHours: shopHours }, '2027-01-11T08:00Z', zoneName)).toBe(expected);
});

it.each([
  ['at the opening minute', '2027-01-11T08:00+01:00', 'Open now · until 12:00'],
  ['at the start of the lunch break', '2027-01-11T12:00+01:00', 'Closed · opens 14:00'],
  ['in the last minute', '2027-01-11T17:59+01:00', 'Open now · until 18:00'],
  ['on Friday evening', '2027-01-15T18:00+01:00', 'Closed · opens Monday 08:00'],
])('describes a shop %s', (_, instant, expected) => {
  expect(getBadgeText({ openingHours: shopHours }, instant)).toBe(expected);
});

it.each([
  ['before midnight', '2027-01-16T23:00+01:00', 'Open now · until 04:00'],
  ['after midnight', '2027-01-17T03:59+01:00', 'Open now · until 04:00'],
  ['after closing', '2027-01-17T04:00+01:00', 'Closed · opens Saturday 20:00'],
  ['before closing in the spring change', '2027-03-28T03:59+02:00', 'Open now · until 04:00'],
  ['after closing in the spring change', '2027-03-28T04:00+02:00', 'Closed · opens Saturday 20:00'],
  ['before closing in the autumn change', '2027-10-31T03:59+01:00', 'Open now · until 04:00'],
  ['after closing in the autumn change', '2027-10-31T04:00+01:00', 'Closed · opens Saturday 20:00'],
])('describes a Saturday night slot %s', (_, instant, expected) => {
  expect(getBadgeText({ openingHours: buildSlots([6], '20:00', '04:00') }, instant)).toBe(expected);
});

it('closes when the spring change skips the closing time', () => {
  const actual = getBadgeText(
    { openingHours: buildSlots([6], '20:00', '02:30') },
    '2027-03-28T03:00+02:00',
  );
  expect(actual).toBe('Closed · opens Saturday 20:00');
});

it.each([
  ['every day', ALL_DAYS, 'Open now · 24 hours'],
  ['on workdays', WORKDAYS, 'Open now · until Saturday 00:00'],
  ['on one day', [1], 'Open now · until midnight'],
])('joins all-day slots %s', (_, weekdays, expected) => {
  const openingHours = buildSlots(weekdays, '00:00', '00:00');
  expect(getBadgeText({ openingHours }, '2027-01-11T09:00+01:00')).toBe(expected);
});

it('names the date of an opening that is a week away', () => {
  const actual = getBadgeText(
    { openingHours: buildSlots([1], '08:00', '12:00') },
    '2027-01-11T13:00+01:00',
  );
  expect(actual).toBe('Closed · opens Mon 18 Jan 08:00');
});

describe('a closed period', () => {
  const closedPeriods = [{ from: '2027-01-11', to: '2027-01-22', note: 'Holiday' }];

  it('postpones the opening until after its last day', () => {
    const actual = getBadgeText(
      { openingHours: shopHours, closedPeriods },
      '2027-01-11T09:00+01:00',
    );
    expect(actual).toBe('Closed · opens Mon 25 Jan 08:00');
  });

  it('lets the slot of the evening before run to its end', () => {
    const openingHours = buildSlots([0], '20:00', '02:00');
    expect(getBadgeText({ openingHours, closedPeriods }, '2027-01-11T01:00+01:00')).toBe(
      'Open now · until 02:00',
    );
  });

  it('closes an entry without slots', () => {
    expect(getBadgeText({ closedPeriods }, '2027-01-11T09:00+01:00')).toBe('Closed');
  });
});

it('has no status without opening hours', () => {
  expect(getBadgeText({}, '2027-01-11T09:00+01:00')).toBeUndefined();
});
