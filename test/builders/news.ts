import type { Attachment, NewsImage, NewsItem } from '../../src/services/api/generated';
import { API_URL } from '../servers/createHttpServer';
import { buildId } from './buildId';

export function buildNewsItem(overrides: Partial<NewsItem> = {}): NewsItem {
  return {
    id: buildId(),
    version: 1,
    title: 'Spring market on the church square',
    teaser: 'Forty stalls and a brass band.',
    body: 'Forty stalls and a brass band.\n\nFree buses leave every half hour.',
    imageUrls: [],
    images: [],
    attachments: [],
    villageIds: [],
    pinned: false,
    status: 'published',
    publishAt: '2027-01-10T09:00:00Z',
    sendPush: false,
    pushSent: false,
    updatedAt: '2027-01-10T09:00:00Z',
    ...overrides,
  };
}

/** `count` items titled "Item 0" and so on, newest first, an hour apart. */
export function buildNewsItems(count: number): NewsItem[] {
  return Array.from({ length: count }, (_, index) =>
    buildNewsItem({
      title: `Item ${index}`,
      publishAt: new Date(Date.UTC(2027, 0, 10, -index)).toISOString(),
    }),
  );
}

export function buildNewsImage(overrides: Partial<NewsImage> = {}): NewsImage {
  const id = buildId();
  return {
    id,
    url: `${API_URL}/media/${id}.jpg`,
    thumbUrl: `${API_URL}/media/${id}-thumb.jpg`,
    squareThumbUrl: `${API_URL}/media/${id}-square.jpg`,
    width: 1800,
    height: 1200,
    description: 'Market stalls',
    ...overrides,
  };
}

export function buildAttachment(overrides: Partial<Attachment> = {}): Attachment {
  const id = buildId();
  return { id, name: 'Stall plan', url: `${API_URL}/media/${id}.pdf`, size: 420_000, ...overrides };
}
