import { buildReport, buildReportPost } from '../../test/builders/post';
import type { Post } from '../services/api/generated';
import type { Coordinates } from './geography';
import { findSimilarReports, indexReports } from './similarReports';

const METERS_PER_LATITUDE_DEGREE = 111_195;
const origin = { lat: 49.62, lng: 10.42 };

function moveNorth(meters: number): Coordinates {
  return { ...origin, lat: origin.lat + meters / METERS_PER_LATITUDE_DEGREE };
}

function findSimilarPosts(
  posts: Post[],
  { text = '', location }: { text?: string; location?: Coordinates },
): Post[] {
  const reports = findSimilarReports(indexReports(posts), { category: 'defect', text, location });
  return reports.map(report => report.post);
}

it.each([
  [149, 1],
  [151, 0],
])('for a report %i m away, finds %i', (meters, expectedCount) => {
  const post = buildReportPost({ location: moveNorth(meters) });

  expect(findSimilarPosts([post], { location: origin })).toHaveLength(expectedCount);
});

it.each([
  ['two shared words', 'Deep pothole in School Lane', 'pothole, very deep!'],
  ['words that differ in case and accents', 'Café Straße gesperrt', 'cafe STRASSE'],
])('matches %s', (_name, existingText, text) => {
  const post = buildReportPost({ text: existingText });

  expect(findSimilarPosts([post], { text })).toEqual([post]);
});

it.each([
  ['one shared word', 'Deep pothole', 'A pothole'],
  ['one word that is repeated', 'Pothole after pothole', 'pothole pothole'],
  ['English stop words', 'There is a hole near the school', 'There is a wasp near the church'],
  ['German stop words', 'Über der Brücke ist schon Eis', 'Über der Tür ist schon Rost'],
])('does not match %s', (_name, existingText, text) => {
  expect(findSimilarPosts([buildReportPost({ text: existingText })], { text })).toEqual([]);
});

it.each<[string, Partial<Post>]>([
  ['of another category', { category: 'idea' }],
  ['that is done', { report: buildReport({ status: 'done' }) }],
  ['that is withdrawn', { report: buildReport({ withdrawn: true }) }],
  ['that is hidden', { visibility: 'hidden' }],
])('omits a report %s', (_name, overrides) => {
  const post = buildReportPost({ location: origin, ...overrides });

  expect(findSimilarPosts([post], { text: post.text, location: origin })).toEqual([]);
});

it('ranks a match of both criteria first, and the others by distance', () => {
  const unlocated = buildReportPost({ text: 'Broken swing', location: undefined });
  const distant = buildReportPost({ text: 'Litter', location: moveNorth(90) });
  const nearest = buildReportPost({ text: 'Litter', location: moveNorth(10) });
  const matchingBoth = buildReportPost({ text: 'Broken swing', location: moveNorth(120) });

  const actual = findSimilarPosts([unlocated, distant, nearest, matchingBoth], {
    text: 'The swing is broken',
    location: origin,
  });

  expect(actual).toEqual([matchingBoth, nearest, distant, unlocated]);
});
