import type { OpeningSlot } from '../services/api/generated';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const DEFAULT_HOURS = { open: '08:00', close: '18:00' };
const DEFAULT_BREAK_HOURS = 1;
const DEFAULT_DURATION_HOURS = 4;

export function listDaySlots(slots: OpeningSlot[], weekday: number): OpeningSlot[] {
  return slots.filter(slot => slot.weekday === weekday);
}

/** Replaces the slots of each of `weekdays` with the times of `daySlots`. */
export function replaceDaySlots(
  slots: OpeningSlot[],
  weekdays: number[],
  daySlots: OpeningSlot[],
): OpeningSlot[] {
  return [
    ...slots.filter(slot => !weekdays.includes(slot.weekday)),
    ...weekdays.flatMap(weekday => daySlots.map(slot => ({ ...slot, weekday }))),
  ];
}

export function copyToWeekdays(slots: OpeningSlot[], sourceWeekday: number): OpeningSlot[] {
  return replaceDaySlots(slots, MONDAY_TO_FRIDAY, listDaySlots(slots, sourceWeekday));
}

/** The default times of a further slot on `weekday`: it opens an hour after the last one closes. */
export function createNextSlot(slots: OpeningSlot[], weekday: number): OpeningSlot {
  const lastSlot = listDaySlots(slots, weekday).at(-1);
  if (!lastSlot) {
    return { weekday, ...DEFAULT_HOURS };
  }
  const open = addHours(lastSlot.close, DEFAULT_BREAK_HOURS);
  return { weekday, open, close: addHours(open, DEFAULT_DURATION_HOURS) };
}

export function closesNextDay({ open, close }: OpeningSlot): boolean {
  return close <= open;
}

/** Whether a slot opens before another slot of the same weekday has closed. */
export function hasOverlappingSlots(slots: OpeningSlot[]): boolean {
  return slots.some((slot, index) =>
    slots.some(
      (other, otherIndex) =>
        index !== otherIndex &&
        slot.weekday === other.weekday &&
        slot.open >= other.open &&
        (closesNextDay(other) || slot.open < other.close),
    ),
  );
}

function addHours(time: string, hourCount: number): string {
  const hour = (Number(time.slice(0, 2)) + hourCount) % 24;
  return String(hour).padStart(2, '0') + time.slice(2);
}
