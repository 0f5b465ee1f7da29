import { dequal } from 'dequal';

import type { OpeningSlot } from '../services/api/generated';
import { findClosedPeriod, listSlots, type Schedule } from './openingHours';
import { addDays, getWeekStart } from './wallClock';

/** Consecutive days of the current week that have the same hours. */
export interface HoursRow {
  firstDate: string;
  lastDate: string;
  /** Empty for closed days. */
  slots: Omit<OpeningSlot, 'weekday'>[];
}

/** Monday to Sunday. `today` has a row of its own, which is empty during a closed period. */
export function listHoursRows(schedule: Schedule, today: string): HoursRow[] {
  const rows: HoursRow[] = [];
  for (let dayIndex = 0; dayIndex < 7; dayIndex++) {
    const date = addDays(getWeekStart(today), dayIndex);
    const slots =
      date === today && findClosedPeriod(schedule, today)
        ? []
        : listSlots(schedule, date).map(({ open, close }) => ({ open, close }));
    const previousRow = rows.at(-1);
    if (
      previousRow &&
      ![previousRow.lastDate, date].includes(today) &&
      dequal(previousRow.slots, slots)
    ) {
      previousRow.lastDate = date;
    } else {
      rows.push({ firstDate: date, lastDate: date, slots });
    }
  }
  return rows;
}
