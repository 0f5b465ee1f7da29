import { buildEntry, buildSlots } from '../../test/builders/directory';
import { listHoursRows } from './weeklyHours';

const WEDNESDAY = '2027-01-13';
const openingHours = buildSlots([1, 2, 3, 4, 5], '08:00', '18:00');

it('joins days with equal hours, except today', () => {
  const rows = listHoursRows(buildEntry({ openingHours }), WEDNESDAY);
  expect(rows.map(({ firstDate, lastDate }) => [firstDate, lastDate])).toEqual([
    ['2027-01-11', '2027-01-12'],
    [WEDNESDAY, WEDNESDAY],
    ['2027-01-14', '2027-01-15'],
    ['2027-01-16', '2027-01-17'],
  ]);
});

it('has no slots today during a closed period', () => {
  const closedPeriods = [{ from: WEDNESDAY, to: WEDNESDAY, note: '' }];
  const rows = listHoursRows(buildEntry({ openingHours, closedPeriods }), WEDNESDAY);
  expect(rows.find(row => row.firstDate === WEDNESDAY)?.slots).toEqual([]);
});
