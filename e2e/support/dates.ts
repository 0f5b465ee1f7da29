import { addDays, createTimeZone } from '../../src/domain/wallClock';

export const municipalTimeZone = createTimeZone('Europe/Berlin');

/** `YYYY-MM-DD` in the municipality, `dayCount` days from today. */
export function getFutureDate(dayCount: number): string {
  return addDays(municipalTimeZone.toWallClock(new Date()).date, dayCount);
}
