import { buildEntry } from '../../test/builders/directory';
import { groupEvents, hasEnded } from './events';
import { createTimeZone } from './wallClock';

const berlin = createTimeZone('Europe/Berlin');
const start = '2027-01-11T19:00+01:00';

it.each([
  ['at its end', { start, end: '2027-01-11T21:00+01:00' }, '2027-01-11T21:00+01:00'],
  ['without an end at midnight', { start }, '2027-01-12T00:00+01:00'],
  [
    'of whole days after its last day',
    { start, end: '2027-01-13T00:00+01:00', allDay: true },
    '2027-01-14T00:00+01:00',
  ],
])('ends an event %s', (_, event, expectedEnd) => {
  const endTimestamp = Date.parse(expectedEnd);
  expect(hasEnded(event, new Date(endTimestamp - 1), berlin)).toBe(false);
  expect(hasEnded(event, new Date(endTimestamp), berlin)).toBe(true);
});

it('groups events by their start in the municipality', () => {
  const entries = [
    '2027-01-25T00:00+01:00',
    '2027-01-18T00:00+01:00',
    '2027-01-17T23:59+01:00',
    '2027-01-09T10:00+01:00',
  ].map(eventStart => ({ ...buildEntry(), event: { start: eventStart } }));
  expect([...groupEvents(entries, '2027-01-13', berlin)]).toEqual([
    ['today', [entries[3]]],
    ['thisWeek', [entries[2]]],
    ['nextWeek', [entries[1]]],
    ['later', [entries[0]]],
  ]);
});
