import type { WasteCollection, WasteType } from '../services/api/generated';
import { addDays, type TimeZone } from './wallClock';
import { listCollectionDays } from './waste';

export interface WasteReminder {
  /** The day of the collection, `YYYY-MM-DD`. */
  date: string;
  types: WasteType[];
  showAt: Date;
}

interface ReminderOptions {
  villageId: string;
  /** `HH:MM` in `timeZone`. */
  time: string;
  timeZone: TimeZone;
  /** Earlier reminders are left out. */
  since: Date;
}

/** One reminder on the day before each collection day, in date order. */
export function listWasteReminders(
  collections: WasteCollection[],
  { villageId, time, timeZone, since }: ReminderOptions,
): WasteReminder[] {
  return listCollectionDays(collections, villageId, timeZone.toWallClock(since).date)
    .map(day => ({ ...day, showAt: timeZone.toInstant({ date: addDays(day.date, -1), time }) }))
    .filter(({ showAt }) => showAt > since);
}
