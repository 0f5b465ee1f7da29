import type { Notification } from '../../src/services/api/generated';
import { buildId } from './buildId';

export function buildNewsNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: buildId(),
    kind: 'news',
    title: 'Mill Bridge closed',
    body: 'Use the detour through Ashgrove.',
    newsId: buildId(),
    createdAt: '2027-01-11T07:30:00Z',
    ...overrides,
  };
}

export function buildReplyNotification(overrides: Partial<Notification> = {}): Notification {
  return buildNewsNotification({
    kind: 'report_status',
    title: 'Your report is done',
    body: 'The pothole has been filled.',
    newsId: undefined,
    postId: buildId(),
    ...overrides,
  });
}
