import { buildNewsItem } from '../../test/builders/news';
import { getProminence, isUnread, matchesVillage, sortNews } from './news';

const now = new Date('2027-01-11T08:00:00Z');
const past = '2027-01-11T07:59:00Z';
const future = '2027-01-11T08:01:00Z';

it('sorts alerts first, then pinned items, then the newest', () => {
  const expected = [
    buildNewsItem({ urgentUntil: future, publishAt: '2027-01-01T00:00:00Z' }),
    buildNewsItem({ pinned: true, publishAt: '2027-01-02T00:00:00Z' }),
    buildNewsItem({ publishAt: '2027-01-04T00:00:00Z' }),
    buildNewsItem({ publishAt: '2027-01-03T00:00:00Z' }),
  ];
  expect(sortNews([...expected].reverse(), now)).toEqual(expected);
});

it('ends an alert at its end time', () => {
  expect(getProminence(buildNewsItem({ urgentUntil: past }), now)).toBe('regular');
});

it('ends a pin at its end time', () => {
  expect(getProminence(buildNewsItem({ pinned: true, pinnedUntil: past }), now)).toBe('regular');
});

it('leaves out an item for another village', () => {
  expect(matchesVillage(buildNewsItem({ villageIds: ['ashgrove'] }), 'millfield', now)).toBe(false);
});

it('shows a current alert in every village', () => {
  const alert = buildNewsItem({ villageIds: ['ashgrove'], urgentUntil: future });
  expect(matchesVillage(alert, 'millfield', now)).toBe(true);
});

it('does not mark an item of last month as unread', () => {
  expect(isUnread(buildNewsItem({ publishAt: '2026-12-11T08:00:00Z' }), [], now)).toBe(false);
});
