import fc from 'fast-check';

import { getOpeningStatus, type Schedule } from './openingHours';
import { addDays, createTimeZone, getWeekday, type WallClock } from './wallClock';

const STEP_MS = 30 * 60_000;
const STEPS_PER_DAY = 48;
const parameters = { seed: 20270111, numRuns: 200 };
const berlin = createTimeZone('Europe/Berlin');

const timeArbitrary = fc
  .nat(STEPS_PER_DAY - 1)
  .map(stepIndex => new Date(stepIndex * STEP_MS).toISOString().slice(11, 16));
const slotArbitrary = fc.record({ weekday: fc.nat(6), open: timeArbitrary, close: timeArbitrary });

/** A schedule and a moment in a week of winter, or in the week of a daylight-saving change. */
const caseArbitrary = fc.constantFrom('2027-01-11', '2027-03-25', '2027-10-28').chain(firstDate =>
  fc.record({
    openingHours: fc.array(slotArbitrary, { minLength: 1, maxLength: 12 }),
    closedPeriods: fc.array(
      fc.tuple(fc.nat(10), fc.nat(5)).map(([startOffset, dayCount]) => ({
        from: addDays(firstDate, startOffset),
        to: addDays(firstDate, startOffset + dayCount),
        note: '',
      })),
      { maxLength: 2 },
    ),
    now: fc
      .nat(7 * STEPS_PER_DAY)
      .map(stepIndex => berlin.toWallClock(new Date(Date.parse(firstDate) + stepIndex * STEP_MS))),
  }),
);

/** The definition of "open", checked slot by slot. */
function isInSlot({ openingHours, closedPeriods }: Schedule, { date, time }: WallClock): boolean {
  const startsOn = (weekday: number, day: string) =>
    weekday === getWeekday(day) && !closedPeriods.some(({ from, to }) => from <= day && day <= to);
  return openingHours.some(
    ({ weekday, open, close }) =>
      (startsOn(weekday, date) && open <= time && (time < close || close <= open)) ||
      (startsOn(weekday, addDays(date, -1)) && close <= open && time < close),
  );
}

function findNextChange(schedule: Schedule, now: WallClock): WallClock | undefined {
  for (let stepIndex = 1; stepIndex < 30 * STEPS_PER_DAY; stepIndex++) {
    const text = new Date(
      Date.parse(`${now.date}T${now.time}Z`) + stepIndex * STEP_MS,
    ).toISOString();
    const wallClock = { date: text.slice(0, 10), time: text.slice(11, 16) };
    if (isInSlot(schedule, wallClock) !== isInSlot(schedule, now)) {
      return wallClock;
    }
  }
  return undefined;
}

it('is open exactly while the wall clock is in a slot', () => {
  fc.assert(
    fc.property(caseArbitrary, ({ now, ...schedule }) => {
      expect(getOpeningStatus(schedule, now)?.isOpen).toBe(isInSlot(schedule, now));
    }),
    parameters,
  );
});

it('names the first moment at which the status changes', () => {
  fc.assert(
    fc.property(caseArbitrary, ({ now, ...schedule }) => {
      const status = getOpeningStatus(schedule, now);
      const actual = status?.isOpen ? status.closesAt : status?.opensAt;
      expect(actual).toEqual(findNextChange(schedule, now));
    }),
    parameters,
  );
});
