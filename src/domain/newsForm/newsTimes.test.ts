import { buildNewsItem } from '../../../test/builders/news';
import { buildNewsForm } from '../../../test/builders/newsForm';
import { createTimeZone } from '../wallClock';
import { toNewsForm } from './NewsForm';
import { findTimeProblems, getNewsTimes } from './newsTimes';

const timeZone = createTimeZone('Europe/Berlin');
const context = { base: undefined, now: new Date('2027-01-11T08:00:00Z'), timeZone };
const yesterday = { date: '2027-01-10', time: '07:00' };
const tomorrow = { date: '2027-01-12', time: '07:00' };

it('reads a schedule in the time zone of the municipality', () => {
  const form = buildNewsForm({ isScheduled: true, publishAt: tomorrow });

  expect(getNewsTimes(form, timeZone).publishAt).toBe('2027-01-12T06:00:00.000Z');
});

it('ignores the time of an option that is switched off', () => {
  const form = buildNewsForm({ isUrgent: false, urgentUntil: tomorrow });

  expect(getNewsTimes(form, timeZone).urgentUntil).toBeUndefined();
});

it('does not take the date of an unpublished item for a schedule', () => {
  const publishAt = '2027-01-04T08:00:00Z';
  const item = buildNewsItem({ status: 'draft', publishAt, firstPublishedAt: publishAt });

  expect(toNewsForm(item, timeZone).isScheduled).toBe(false);
});

it('refuses a schedule in the past', () => {
  const form = buildNewsForm({ isScheduled: true, publishAt: yesterday });

  const actual = findTimeProblems(form, { ...context, status: 'scheduled' });

  expect(actual).toEqual([{ field: 'publishAt', problem: 'inThePast' }]);
});

it('accepts a draft whose schedule has passed', () => {
  const form = buildNewsForm({ isScheduled: true, publishAt: yesterday });

  expect(findTimeProblems(form, { ...context, status: 'draft' })).toEqual([]);
});

it('requires the end of an alert', () => {
  const form = buildNewsForm({ isUrgent: true });

  const actual = findTimeProblems(form, { ...context, status: 'published' });

  expect(actual).toEqual([{ field: 'urgentUntil', problem: 'incomplete' }]);
});

it('accepts a pin without an end', () => {
  const form = buildNewsForm({ pinned: true });

  expect(findTimeProblems(form, { ...context, status: 'published' })).toEqual([]);
});

it('refuses a pin that ends before the item appears', () => {
  const form = buildNewsForm({
    isScheduled: true,
    publishAt: tomorrow,
    pinned: true,
    pinnedUntil: { date: '2027-01-11', time: '23:59' },
  });

  const actual = findTimeProblems(form, { ...context, status: 'scheduled' });

  expect(actual).toEqual([{ field: 'pinnedUntil', problem: 'beforePublication' }]);
});

it('accepts a correction after the alert has ended', () => {
  const form = buildNewsForm({ isUrgent: true, urgentUntil: yesterday });
  const base = buildNewsItem({ status: 'published' });

  expect(findTimeProblems(form, { ...context, base, status: 'published' })).toEqual([]);
});
