import type { NewsInput, NewsItem, NewsStatus } from '../../services/api/generated';
import type { TimeZone, WallClock } from '../wallClock';
import type { NewsForm } from './NewsForm';

export type NewsTimes = Pick<NewsInput, 'publishAt' | 'pinnedUntil' | 'urgentUntil'>;

export interface TimeProblem {
  field: keyof NewsTimes;
  problem: 'incomplete' | 'inThePast' | 'beforePublication';
}

/** The instants of the options that are switched on and completely filled in. */
export function getNewsTimes(form: NewsForm, timeZone: TimeZone): NewsTimes {
  const toInstant = (isEnabled: boolean, { date, time }: WallClock): string | undefined =>
    isEnabled && date && time ? timeZone.toInstant({ date, time }).toISOString() : undefined;

  return {
    publishAt: toInstant(form.isScheduled, form.publishAt),
    pinnedUntil: toInstant(form.pinned, form.pinnedUntil),
    urgentUntil: toInstant(form.isUrgent, form.urgentUntil),
  };
}

interface TimeContext {
  /** The status under which the form is to be saved. */
  status: NewsStatus;
  /** The stored item that the form edits. */
  base: NewsItem | undefined;
  now: Date;
  timeZone: TimeZone;
}

/** The problems in the order of the form's fields. A draft may have times that have passed. */
export function findTimeProblems(
  form: NewsForm,
  { status, base, now, timeZone }: TimeContext,
): TimeProblem[] {
  const { publishAt, pinnedUntil, urgentUntil } = getNewsTimes(form, timeZone);
  // A correction to a published item is allowed after its pin or alert has ended.
  const checksOrder = status !== 'draft' && base?.status !== 'published';
  const endsEarly = (end: string | undefined): boolean =>
    checksOrder && end !== undefined && new Date(end) <= new Date(publishAt ?? now);
  const problems: TimeProblem[] = [];

  if (endsEarly(pinnedUntil)) {
    problems.push({ field: 'pinnedUntil', problem: 'beforePublication' });
  }
  if (form.isUrgent && !urgentUntil) {
    problems.push({ field: 'urgentUntil', problem: 'incomplete' });
  }
  if (endsEarly(urgentUntil)) {
    problems.push({ field: 'urgentUntil', problem: 'beforePublication' });
  }
  if (status === 'scheduled' && !publishAt) {
    problems.push({ field: 'publishAt', problem: 'incomplete' });
  }
  if (status === 'scheduled' && publishAt && new Date(publishAt) <= now) {
    problems.push({ field: 'publishAt', problem: 'inThePast' });
  }
  return problems;
}
