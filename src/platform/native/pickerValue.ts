import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';

import type { DatePickerProps } from '../PlatformComponents';

type Mode = DatePickerProps['mode'];

const patterns: Record<Mode, string> = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The system pickers work on a `Date` in the phone's time zone. */
export function parsePickerValue(mode: Mode, value: string): Date {
  // A day without a daylight-saving change, on which every time exists.
  const referenceDate = new Date(2001, 0, 15);
  return parse(value, patterns[mode], referenceDate);
}

export function formatPickerValue(mode: Mode, date: Date): string {
  return lightFormat(date, patterns[mode]);
}
