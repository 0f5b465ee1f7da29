import { findWeekday, getDate } from '../calendar';

const daysPerWeek = 7;
const lastDayOffset = 365;

/** The working day on which each village's round starts, counted from the next working day. */
export const villageRounds = { millfield: 0, ammerbrook: 1, ashgrove: 2, 'upper-linden': 2 };

const collections = [
  { summary: 'Paper', firstWeek: 0, intervalWeeks: 4 },
  { summary: 'Organic waste', firstWeek: 1, intervalWeeks: 2 },
  { summary: 'Residual waste', firstWeek: 0, intervalWeeks: 2, isOnSecondDay: true },
  { summary: 'Packaging', firstWeek: 2, intervalWeeks: 4 },
  { summary: 'Glass', firstWeek: 3, intervalWeeks: 8, isOnSecondDay: true },
  { summary: 'Garden waste', firstWeek: 5, intervalWeeks: 8, isOnSecondDay: true },
  { summary: 'Bulky waste', firstWeek: 7, intervalWeeks: 26, isOnSecondDay: true },
  { summary: 'Hazardous waste', firstWeek: 11, intervalWeeks: 26 },
];

function findWorkingDay(index: number): number {
  const dayOffsets = (['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'] as const)
    .map(weekday => findWeekday(weekday))
    .sort((left, right) => left - right);
  return Math.min(...dayOffsets.slice(index));
}

function formatDate(dayOffset: number): string {
  return getDate(dayOffset).replaceAll('-', '');
}

/** A provider's iCalendar file for the coming year. `round` is a value of `villageRounds`. */
export function buildWasteCalendar(round: number): string {
  const events = collections.flatMap(({ summary, firstWeek, intervalWeeks, isOnSecondDay }) => {
    const weekdayOffset = findWorkingDay(isOnSecondDay ? round + 2 : round);
    return [
      'BEGIN:VEVENT',
      `SUMMARY:${summary}`,
      `DTSTART;VALUE=DATE:${formatDate(weekdayOffset + firstWeek * daysPerWeek)}`,
      `RRULE:FREQ=WEEKLY;INTERVAL=${String(intervalWeeks)};UNTIL=${formatDate(lastDayOffset)}`,
      'END:VEVENT',
    ];
  });
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...events, 'END:VCALENDAR', ''].join('\r\n');
}
