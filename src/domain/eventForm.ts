import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { EventTime } from '../services/api/generated';
import type { TimeZone } from './wallClock';

const MIDNIGHT = '00:00';

/** `start` and `end` are dates, named like the API's fields so that its errors reach them. */
const eventFields = z.object({
  isEnabled: z.boolean(),
  allDay: z.boolean(),
  start: z.string(),
  startTime: z.string(),
  end: z.string(),
  endTime: z.string(),
});

export type EventFormValues = z.infer<typeof eventFields>;

export function toEventFormValues(
  event: EventTime | undefined,
  timeZone: TimeZone,
): EventFormValues {
  const allDay = event?.allDay ?? false;
  const start = event && timeZone.toWallClock(event.start);
  const end = event?.end ? timeZone.toWallClock(event.end) : undefined;
  return {
    isEnabled: event !== undefined,
    allDay,
    start: start?.date ?? '',
    startTime: start && !allDay ? start.time : '',
    end: end?.date ?? '',
    endTime: end && !allDay ? end.time : '',
  };
}

/** Reads the dates and times in `timeZone`. An end time without an end date is on the start date. */
export function createEventSchema(
  t: TFunction,
  timeZone: TimeZone,
): z.ZodType<EventTime | undefined, EventFormValues> {
  return eventFields
    .superRefine((values, context) => {
      for (const [field, message] of values.isEnabled ? listIssues(values, t) : []) {
        context.addIssue({ code: 'custom', path: [field], message });
      }
    })
    .transform(values => (values.isEnabled ? toEventTime(values, timeZone) : undefined));
}

function listIssues(
  { allDay, start, startTime, end, endTime }: EventFormValues,
  t: TFunction,
): [field: keyof EventFormValues, message: string][] {
  const endsOnStartDate = end === '' || end === start;
  const checks: [hasIssue: boolean, field: keyof EventFormValues, message: string][] = [
    [start === '', 'start', t('common.form.required')],
    [!allDay && startTime === '', 'startTime', t('common.form.required')],
    [end !== '' && end < start, 'end', t('directoryEditor.entry.endsBeforeStart')],
    [!allDay && end !== '' && endTime === '', 'endTime', t('common.form.required')],
    [
      !allDay && endsOnStartDate && endTime !== '' && endTime < startTime,
      'endTime',
      t('directoryEditor.entry.endsBeforeStart'),
    ],
  ];
  return checks.filter(([hasIssue]) => hasIssue).map(([, field, message]) => [field, message]);
}

function toEventTime(values: EventFormValues, timeZone: TimeZone): EventTime {
  const { allDay, start, startTime, end, endTime } = values;
  const toTimestamp = (date: string, time: string): string =>
    timeZone.toInstant({ date, time: allDay ? MIDNIGHT : time }).toISOString();
  const hasEnd = (allDay ? end : endTime) !== '';

  return {
    allDay,
    start: toTimestamp(start, startTime),
    end: hasEnd ? toTimestamp(end || start, endTime) : undefined,
  };
}
