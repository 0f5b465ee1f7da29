import { createEventQueue } from '../../src/platform/createEventQueue';
import type {
  LocalNotification,
  NotificationData,
  Notifier,
  ScheduledNotification,
} from '../../src/platform/Notifier';
import { selectSchedulable } from '../../src/platform/selectSchedulable';
import { getStoredPermission, storePermission } from './browserPermissions';
import { removeNotificationBanner, showNotificationBanner } from './showNotificationBanner';
import { showSystemDialog } from './showSystemDialog';

// Polling, because setTimeout overflows on delays of more than 24 days.
const SCHEDULE_POLL_INTERVAL_MS = 1000;

async function promptForPermission(): Promise<void> {
  const answer = await showSystemDialog(
    'Allow Belfry to send you notifications?',
    [],
    ['Don’t allow', 'Allow'],
  );
  storePermission('notifications', answer === 'Allow');
}

/** The query parameter `notification`, with JSON data, simulates a press that launched the app. */
export function createBrowserNotifier(): Notifier {
  const presses = createEventQueue<NotificationData>();
  let scheduled: ScheduledNotification[] = [];

  function showNotification(notification: LocalNotification): void {
    if (getStoredPermission('notifications') === 'granted') {
      showNotificationBanner(notification, () => presses.emit(notification.data));
    }
  }

  window.setInterval(() => {
    const now = new Date();
    scheduled.filter(({ showAt }) => showAt <= now).forEach(showNotification);
    scheduled = selectSchedulable(scheduled, now);
  }, SCHEDULE_POLL_INTERVAL_MS);

  const launchData = new URLSearchParams(location.search).get('notification');
  if (launchData) {
    presses.emit(JSON.parse(launchData) as NotificationData);
  }

  return {
    getPermission: () => Promise.resolve(getStoredPermission('notifications')),
    async requestPermission() {
      if (getStoredPermission('notifications') === 'undetermined') {
        await promptForPermission();
      }
      return getStoredPermission('notifications');
    },
    show: notification => Promise.resolve(showNotification(notification)),
    dismiss: ids => Promise.resolve(ids.forEach(removeNotificationBanner)),
    replaceScheduled(notifications) {
      scheduled = selectSchedulable(notifications, new Date());
      return Promise.resolve();
    },
    subscribeToPress: presses.subscribe,
  };
}
