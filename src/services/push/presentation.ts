import type { TFunction } from 'i18next';

import type { LocalNotification } from '../../platform/Notifier';
import type { Notification, NotificationKind } from '../api/generated';
import type { PushTarget } from './PushGateway';

/** A larger batch is shown as one summary. */
export const MAX_SEPARATE_COUNT = 3;
export const SUMMARY_ID = 'summary';

const SUMMARY_LINE_COUNT = 3;

const channelIds = {
  news: 'news',
  alert: 'alerts',
  report_status: 'replies',
  new_report: 'editors',
  post_hidden: 'editors',
} as const satisfies Record<NotificationKind, string>;

type ChannelId = (typeof channelIds)[NotificationKind] | 'waste';

export function getChannel(t: TFunction, id: ChannelId): LocalNotification['channel'] {
  return { id, name: t(`notifications.channels.${id}`) };
}

/** The target of a notification or of a tap's data. Anything unknown opens the list. */
export function getPushTarget({
  newsId,
  postId,
  screen,
}: Partial<Record<'newsId' | 'postId' | 'screen', string>>): PushTarget {
  if (newsId) {
    return { newsId };
  }
  return postId ? { postId } : { screen: screen === 'waste' ? screen : 'notifications' };
}

export function presentNotification(t: TFunction, notification: Notification): LocalNotification {
  const { id, kind, title, body } = notification;
  const channel = getChannel(t, channelIds[kind]);
  return { id, title, body, channel, data: getPushTarget(notification) };
}

/** Names the urgent alerts first, then the newest of the rest. `notifications` is oldest first. */
export function presentSummary(t: TFunction, notifications: Notification[]): LocalNotification {
  const newestFirst = [...notifications].reverse();
  const alerts = newestFirst.filter(({ kind }) => kind === 'alert');
  const others = newestFirst.filter(({ kind }) => kind !== 'alert');
  return {
    id: SUMMARY_ID,
    title: t('notifications.summary', { count: notifications.length }),
    body: [...alerts, ...others]
      .slice(0, SUMMARY_LINE_COUNT)
      .map(({ title }) => title)
      .join('\n'),
    channel: getChannel(t, alerts.length > 0 ? 'alerts' : 'news'),
    data: { screen: 'notifications' },
  };
}
