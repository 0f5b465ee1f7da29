import { buildPost, buildReport, buildReportPost } from '../../test/builders/post';
import { matchesPostQuery, openReportsQuery } from './postQuery';
import { applyPendingHeart, isAuthor, isWithinEditWindow } from './posts';

it.each([
  ['2027-01-12T06:59:59Z', true],
  ['2027-01-12T07:00:00Z', false],
])('decides at %s that a post of 07:00 the day before is editable: %s', (now, expected) => {
  const post = buildPost({ createdAt: '2027-01-11T07:00:00Z' });

  expect(isWithinEditWindow(post, new Date(now))).toBe(expected);
});

it('does not take a signed-out reader for the author of a withdrawn report', () => {
  expect(isAuthor(buildPost({ authorId: undefined }), undefined)).toBe(false);
});

it.each([
  [false, true, 4],
  [true, false, 2],
  [true, true, 3],
  [true, undefined, 3],
])('counts 3 hearts with hearted %s and pending %s as %i', (hearted, pending, expected) => {
  expect(applyPendingHeart({ hearted, heartCount: 3 }, pending).heartCount).toBe(expected);
});

it.each([
  ['lane POTHOLE', true],
  ['#128', true],
  ['128', true],
  ['12', false],
  ['pothole bridge', false],
])('decides that the search "%s" finds report 128: %s', (search, expected) => {
  expect(matchesPostQuery(buildReportPost(), { source: 'feed', search })).toBe(expected);
});

it('leaves a withdrawn report out of the open reports', () => {
  const post = buildReportPost({ report: buildReport({ withdrawn: true }) });

  expect(matchesPostQuery(post, openReportsQuery)).toBe(false);
});
