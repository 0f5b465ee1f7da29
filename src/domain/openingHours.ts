import type { ClosedPeriod, DirectoryEntry } from '../services/api/generated';
import { addDays, countDays, getWeekday, type WallClock } from './wallClock';

const OPENING_SEARCH_DAY_COUNT = 366;
const CLOSING_SEARCH_DAY_COUNT = 7;

export type Schedule = Pick<DirectoryEntry, 'openingHours' | 'closedPeriods'>;

export type OpeningStatus =
  /** `closesAt` is undefined if the entry stays open for more than a week. */
  | { isOpen: true; closesAt?: WallClock }
  /** `opensAt` is undefined if the entry has no slot within a year. */
  | { isOpen: false; opensAt?: WallClock };

/** Includes `start` and excludes `end`. */
interface Interval {
  start: WallClock;
  end: WallClock;
}

/**
 * Undefined if the schedule says nothing about `now`, which is the municipality's wall clock.
 * Slots are compared with what that clock shows, so a daylight-saving change needs no special case.
 */
export function getOpeningStatus(schedule: Schedule, now: WallClock): OpeningStatus | undefined {
  if (schedule.openingHours.length === 0) {
    return findClosedPeriod(schedule, now.date) && { isOpen: false };
  }

  let closesAt: WallClock | undefined;
  // Yesterday's slots can run past midnight.
  for (const { start, end } of iterateIntervals(schedule, addDays(now.date, -1))) {
    const openUntil = closesAt ?? now;
    if (isBefore(openUntil, start)) {
      return closesAt ? { isOpen: true, closesAt } : { isOpen: false, opensAt: start };
    }
    if (isBefore(openUntil, end)) {
      closesAt = end;
      if (countDays(now.date, end.date) > CLOSING_SEARCH_DAY_COUNT) {
        return { isOpen: true };
      }
    }
  }
  return closesAt ? { isOpen: true, closesAt } : { isOpen: false };
}

export function findClosedPeriod(schedule: Schedule, date: string): ClosedPeriod | undefined {
  return schedule.closedPeriods.find(({ from, to }) => from <= date && date <= to);
}

/** The periods that include or follow `date`, earliest first. */
export function listRemainingClosedPeriods(schedule: Schedule, date: string): ClosedPeriod[] {
  return schedule.closedPeriods
    .filter(({ to }) => date <= to)
    .sort((first, second) => countDays(second.from, first.from));
}

/** The slots that start on `date` by the weekly hours, earliest first. */
export function listSlots(schedule: Schedule, date: string): Schedule['openingHours'] {
  const weekday = getWeekday(date);
  return schedule.openingHours
    .filter(slot => slot.weekday === weekday)
    .sort((first, second) => (first.open < second.open ? -1 : 1));
}

/** Yields in order of start. A closed day loses the slots that start on it. */
function* iterateIntervals(schedule: Schedule, startDate: string): Generator<Interval> {
  for (let dayIndex = 0; dayIndex <= OPENING_SEARCH_DAY_COUNT; dayIndex++) {
    const date = addDays(startDate, dayIndex);
    const slots = findClosedPeriod(schedule, date) ? [] : listSlots(schedule, date);
    for (const { open, close } of slots) {
      yield {
        start: { date, time: open },
        end: { date: close > open ? date : addDays(date, 1), time: close },
      };
    }
  }
}

function isBefore(first: WallClock, second: WallClock): boolean {
  return first.date + first.time < second.date + second.time;
}
