import type { Media, Post, Report } from '../../src/services/api/generated';
import { API_URL } from '../servers/createHttpServer';
import { buildId } from './buildId';

export function buildPostMedia(overrides: Partial<Media> = {}): Media {
  const id = buildId();
  return {
    id,
    type: 'image',
    url: `${API_URL}/media/${id}.jpg`,
    thumbUrl: `${API_URL}/media/${id}-thumb.jpg`,
    squareThumbUrl: `${API_URL}/media/${id}-square.jpg`,
    width: 1600,
    height: 1200,
    ...overrides,
  };
}

export function buildPost(overrides: Partial<Post> = {}): Post {
  return {
    id: buildId(),
    authorId: buildId(),
    authorName: 'Jonas B.',
    category: 'help',
    text: 'Ladder to lend',
    media: buildPostMedia(),
    heartCount: 0,
    hearted: false,
    visibility: 'visible',
    createdAt: '2027-01-11T07:00:00Z',
    ...overrides,
  };
}

export function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    number: 128,
    status: 'received',
    withdrawn: false,
    history: [{ status: 'received', at: '2027-01-11T07:00:00Z' }],
    ...overrides,
  };
}

/** An open defect report in School Lane. */
export function buildReportPost(overrides: Partial<Post> = {}): Post {
  return buildPost({
    category: 'defect',
    text: 'Deep pothole in School Lane',
    location: { lat: 49.6184, lng: 10.4172 },
    report: buildReport(),
    ...overrides,
  });
}
