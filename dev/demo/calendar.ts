// The demo's dates are relative to the moment of seeding, in Ammerbrook's time zone.

const timeZone = 'Europe/Berlin';
const hourMs = 3_600_000;
const dayMs = 24 * hourMs;
const weekdays = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

/** Midnight UTC of the local calendar day that is `dayOffset` days from today. */
function getCalendarDay(dayOffset: number): Date {
  const today = new Date().toLocaleDateString('sv-SE', { timeZone });
  return new Date(Date.parse(today) + dayOffset * dayMs);
}

/** Returns YYYY-MM-DD. */
export function getDate(dayOffset: number): string {
  return getCalendarDay(dayOffset).toISOString().slice(0, 10);
}

/** Returns the RFC 3339 time of the local `clockTime` (HH:MM), `dayOffset` days from today. */
export function getTime(dayOffset: number, clockTime: string): string {
  const localTime = `${getDate(dayOffset)}T${clockTime}:00`;
  const utcOffset = new Date(`${localTime}Z`)
    .toLocaleString('en', { timeZone, timeZoneName: 'longOffset' })
    .slice(-'+00:00'.length);
  return new Date(localTime + utcOffset).toISOString();
}

export function getTimeHoursAgo(hours: number): string {
  return new Date(Date.now() - hours * hourMs).toISOString();
}

/** The day offset of the first `weekday` that is at least `minimumOffset` days from today. */
export function findWeekday(weekday: (typeof weekdays)[number], minimumOffset = 1): number {
  const firstIndex = getCalendarDay(minimumOffset).getUTCDay();
  return minimumOffset + ((weekdays.indexOf(weekday) - firstIndex + 7) % 7);
}

/** For example "Friday". */
export function formatWeekday(dayOffset: number): string {
  return getCalendarDay(dayOffset).toLocaleDateString('en-GB', {
    timeZone: 'UTC',
    weekday: 'long',
  });
}

/** For example "Friday 15 January". */
export function formatDay(dayOffset: number): string {
  const dayAndMonth = getCalendarDay(dayOffset).toLocaleDateString('en-GB', {
    timeZone: 'UTC',
    day: 'numeric',
    month: 'long',
  });
  return `${formatWeekday(dayOffset)} ${dayAndMonth}`;
}
