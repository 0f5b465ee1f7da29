/** What a calendar and a clock show in one time zone. */
export interface WallClock {
  /** `YYYY-MM-DD`. */
  date: string;
  /** `HH:MM`, 24 hours. */
  time: string;
}

export interface TimeZone {
  toWallClock: (instant: Date | string) => WallClock;
  /**
   * A time that a daylight-saving change skips moves forward by the gap; a time that it repeats
   * means its first occurrence.
   */
  toInstant: (wallClock: WallClock) => Date;
}

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** `name` is an IANA name such as `Europe/Berlin`; undefined means the phone's own zone. */
export function createTimeZone(name: string | undefined): TimeZone {
  const formatter = new Intl.DateTimeFormat('en-GB', {
    timeZone: name,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });

  function toWallClock(instant: Date | string): WallClock {
    // Hermes' formatToParts is unreliable on iOS, so the digit groups are read from the string.
    const [day, month, year, hour, minute] = formatter.format(new Date(instant)).split(/\D+/);
    // On Android, Hermes asks ICU for hours from 1 to 24, whatever `hourCycle` says.
    return { date: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
  }

  function getOffsetMs(timestamp: number): number {
    return parseAsUtc(toWallClock(new Date(timestamp))) - timestamp;
  }

  function toInstant(wallClock: WallClock): Date {
    const utcTimestamp = parseAsUtc(wallClock);
    const offsetBefore = getOffsetMs(utcTimestamp - DAY_MS);
    const offsetAfter = getOffsetMs(utcTimestamp + DAY_MS);
    const offset = [offsetBefore, offsetAfter].find(
      candidate => getOffsetMs(utcTimestamp - candidate) === candidate,
    );
    return new Date(utcTimestamp - (offset ?? offsetBefore));
  }

  return { toWallClock, toInstant };
}

function parseAsUtc({ date, time }: WallClock): number {
  return Date.parse(`${date}T${time}:00Z`);
}

/** `date` and the result are `YYYY-MM-DD`. */
export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** The number of days from `startDate` to `endDate`; negative if `endDate` is earlier. */
export function countDays(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

/** The Monday of the week of `date`. */
export function getWeekStart(date: string): string {
  return addDays(date, -((getWeekday(date) + 6) % 7));
}
