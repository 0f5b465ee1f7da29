import type { ScheduledNotification } from './Notifier';
import { MAX_SCHEDULED_NOTIFICATIONS } from './Notifier';

/** The earliest of `notifications` after `now` that the system has room for, in time order. */
export function selectSchedulable(
  notifications: ScheduledNotification[],
  now: Date,
): ScheduledNotification[] {
  return notifications
    .filter(({ showAt }) => showAt > now)
    .sort((first, second) => first.showAt.getTime() - second.showAt.getTime())
    .slice(0, MAX_SCHEDULED_NOTIFICATIONS);
}
