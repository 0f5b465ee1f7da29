import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type {
  LocalNotification,
  NotificationPermission,
  Notifier,
  ScheduledNotification,
} from '../Notifier';
import { selectSchedulable } from '../selectSchedulable';
import type { DeviceFlag } from './createDeviceFlag';
import { createNotificationPresses } from './createNotificationPresses';

/** Android reports `DENIED` before the first request too, which `hasPrompted` tells apart. */
export function createNativeNotifier(hasPrompted: DeviceFlag): Notifier {
  const presses = createNotificationPresses();
  let scheduling = Promise.resolve();

  async function getPermission(): Promise<NotificationPermission> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    switch (authorizationStatus) {
      case AuthorizationStatus.NOT_DETERMINED:
        return 'undetermined';
      case AuthorizationStatus.DENIED:
        return Platform.OS === 'ios' || (await hasPrompted.get()) ? 'denied' : 'undetermined';
      default:
        return 'granted';
    }
  }

  async function prepareNotification(notification: LocalNotification): Promise<Notification> {
    const { id, title, body, channel, data } = notification;
    presses.reset(id);
    await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH });
    const text = formatText(body);
    return {
      id,
      title: formatText(title),
      body: text,
      data,
      android: {
        channelId: channel.id,
        smallIcon: 'ic_notification',
        // Without it, a press does not open the app.
        pressAction: { id: 'default' },
        showTimestamp: true,
        // notifee rejects this style with an empty text.
        ...(text !== '' && { style: { type: AndroidStyle.BIGTEXT, text } }),
      },
      ios: { sound: 'default', threadId: channel.id },
    };
  }

  async function replaceTriggers(notifications: ScheduledNotification[]): Promise<void> {
    await notifee.cancelTriggerNotifications();
    for (const notification of selectSchedulable(notifications, new Date())) {
      await notifee.createTriggerNotification(await prepareNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.showAt.getTime(),
      });
    }
  }

  return {
    getPermission,
    async requestPermission() {
      await notifee.requestPermission();
      await hasPrompted.set();
      return getPermission();
    },
    async show(notification) {
      await notifee.displayNotification(await prepareNotification(notification));
    },
    async dismiss(ids) {
      await Promise.all(ids.map(id => notifee.cancelDisplayedNotification(id)));
    },
    replaceScheduled(notifications) {
      // Interleaved replacements would leave triggers of both.
      const replace = (): Promise<void> => replaceTriggers(notifications);
      scheduling = scheduling.then(replace, replace);
      return scheduling;
    },
    subscribeToPress: presses.subscribe,
  };
}

/** On Android, notifee parses the title and the body as HTML. */
function formatText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;
}
