import type { OpeningSlot } from '../services/api/generated';
import { copyToWeekdays, createNextSlot, hasOverlappingSlots, listDaySlots } from './openingSlots';

function buildSlot(weekday: number, open: string, close: string): OpeningSlot {
  return { weekday, open, close };
}

describe('copyToWeekdays', () => {
  const slots = [
    buildSlot(1, '08:00', '12:00'),
    buildSlot(1, '14:00', '18:00'),
    buildSlot(5, '10:00', '11:00'),
    buildSlot(6, '09:00', '13:00'),
  ];

  it.each([1, 2, 3, 4, 5])('replaces the slots of weekday %i', weekday => {
    const expected = [buildSlot(weekday, '08:00', '12:00'), buildSlot(weekday, '14:00', '18:00')];

    expect(listDaySlots(copyToWeekdays(slots, 1), weekday)).toEqual(expected);
  });

  it('keeps the weekend', () => {
    expect(listDaySlots(copyToWeekdays(slots, 1), 6)).toEqual([buildSlot(6, '09:00', '13:00')]);
  });
});

describe('createNextSlot', () => {
  it('starts an hour after the last slot and wraps at midnight', () => {
    const actual = createNextSlot([buildSlot(1, '17:00', '20:30')], 1);

    expect(actual).toEqual(buildSlot(1, '21:30', '01:30'));
  });
});

describe('hasOverlappingSlots', () => {
  it.each([
    ['adjacent slots', buildSlot(1, '08:00', '20:00'), false],
    ['equal times on another day', buildSlot(2, '20:00', '02:00'), false],
    ['a slot that closes too late', buildSlot(1, '08:00', '20:30'), true],
    ['a slot inside one that runs past midnight', buildSlot(1, '22:00', '23:00'), true],
    ['a duplicate', buildSlot(1, '20:00', '02:00'), true],
  ])('classifies %s', (_description, slot, expected) => {
    expect(hasOverlappingSlots([buildSlot(1, '20:00', '02:00'), slot])).toBe(expected);
  });
});
