import { addDays, countDays, createTimeZone, getWeekday } from './wallClock';

const berlin = createTimeZone('Europe/Berlin');

it("reads midnight as 00:00 of the zone's next day", () => {
  expect(berlin.toWallClock('2027-01-10T23:00:00Z')).toEqual({ date: '2027-01-11', time: '00:00' });
});

it('reads the hour 24 as 00 of the same day', () => {
  const formatter = { format: () => '11/01/2027, 24:30' } as Intl.DateTimeFormat;
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValueOnce(formatter);

  const actual = createTimeZone('Europe/Berlin').toWallClock('2027-01-10T23:30:00Z');

  expect(actual).toEqual({ date: '2027-01-11', time: '00:30' });
});

it.each([
  ['a winter time', '2027-01-11', '09:00', '2027-01-11T08:00:00.000Z'],
  ['a summer time', '2027-07-01', '09:00', '2027-07-01T07:00:00.000Z'],
  ['a skipped time forward', '2027-03-28', '02:30', '2027-03-28T01:30:00.000Z'],
  ['the first time after the spring change', '2027-03-28', '03:00', '2027-03-28T01:00:00.000Z'],
  ['a repeated time to its first occurrence', '2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
])('converts %s', (_, date, time, expected) => {
  expect(berlin.toInstant({ date, time }).toISOString()).toBe(expected);
});

it('adds days across a year', () => {
  expect(addDays('2026-12-31', 2)).toBe('2027-01-02');
});

it('counts whole days across a daylight-saving change', () => {
  expect(countDays('2027-03-27', '2027-03-29')).toBe(2);
});

it('numbers Sunday 0', () => {
  expect(getWeekday('2027-01-10')).toBe(0);
});
