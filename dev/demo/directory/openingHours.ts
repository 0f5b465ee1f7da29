import type { OpeningSlot } from '../../../src/services/api/generated';

const weekdayNames = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'] as const;

type WeekdayName = (typeof weekdayNames)[number];

export const weekdays: WeekdayName[] = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri'];
export const everyDay: WeekdayName[] = [...weekdayNames];

/** One slot on each of `days`. `open` and `close` are HH:MM. */
export function buildSlots(days: WeekdayName[], open: string, close: string): OpeningSlot[] {
  return days.map(day => ({ weekday: weekdayNames.indexOf(day), open, close }));
}
