import type { DirectoryEntry, EventTime } from '../services/api/generated';
import { countDays, getWeekStart, type TimeZone } from './wallClock';

export type EventEntry = DirectoryEntry & { event: EventTime };

/** `today` includes events that started earlier and still run. */
export type EventPeriod = 'today' | 'thisWeek' | 'nextWeek' | 'later';

export function isEvent(entry: DirectoryEntry): entry is EventEntry {
  return entry.event !== undefined;
}

/** An all-day event, and one without an end, lasts until its last day ends in `timeZone`. */
export function hasEnded(event: EventTime, now: Date, timeZone: TimeZone): boolean {
  if (event.end && !event.allDay) {
    return new Date(event.end) <= now;
  }
  const lastInstant = new Date(event.end ?? event.start);
  return (
    lastInstant < now && timeZone.toWallClock(lastInstant).date < timeZone.toWallClock(now).date
  );
}

export function omitEndedEvents(
  entries: DirectoryEntry[],
  now: Date,
  timeZone: TimeZone,
): DirectoryEntry[] {
  return entries.filter(({ event }) => !event || !hasEnded(event, now, timeZone));
}

/** The events by period, both in order of start. */
export function groupEvents(
  entries: EventEntry[],
  today: string,
  timeZone: TimeZone,
): Map<EventPeriod, EventEntry[]> {
  const sortedEntries = [...entries].sort(
    (first, second) => Date.parse(first.event.start) - Date.parse(second.event.start),
  );
  const groups = new Map<EventPeriod, EventEntry[]>();
  for (const entry of sortedEntries) {
    const period = getPeriod(timeZone.toWallClock(entry.event.start).date, today);
    groups.set(period, [...(groups.get(period) ?? []), entry]);
  }
  return groups;
}

function getPeriod(startDate: string, today: string): EventPeriod {
  if (startDate <= today) {
    return 'today';
  }
  const weekIndex = Math.floor(countDays(getWeekStart(today), startDate) / 7);
  return (['thisWeek', 'nextWeek'] as const)[weekIndex] ?? 'later';
}
