import { getCalendarStatus } from './wasteSchedule';

describe('getCalendarStatus', () => {
  it.each([
    ['2027-01-10', 'expired'],
    ['2027-01-11', 'expiring'],
    ['2027-02-10', 'expiring'],
    ['2027-02-11', 'current'],
  ])('on 2027-01-11, classifies the last date %s as %s', (lastDate, expected) => {
    expect(getCalendarStatus(lastDate, '2027-01-11')).toBe(expected);
  });
});
