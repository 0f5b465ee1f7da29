import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createEventQueue } from '../createEventQueue';
import type { NotificationData, Notifier } from '../Notifier';

interface NotificationPresses {
  subscribe: Notifier['subscribeToPress'];
  /** Call when `id` is displayed or scheduled again, so that its next press counts. */
  reset: (id: string) => void;
}

/** Call once while the bundle loads: notifee needs its background handler before any event. */
export function createNotificationPresses(): NotificationPresses {
  const presses = createEventQueue<NotificationData>();
  // Android reports a press that launches the app both as an event and as the initial notification.
  const pressedIds = new Set<string>();

  function handlePress(notification: Notification | undefined): void {
    if (notification?.id && !pressedIds.has(notification.id)) {
      pressedIds.add(notification.id);
      presses.emit((notification.data ?? {}) as NotificationData);
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));

  return {
    subscribe(listener) {
      // iOS emits a foreground event for the launching press instead.
      if (Platform.OS === 'android') {
        void notifee.getInitialNotification().then(initial => handlePress(initial?.notification));
      }
      return presses.subscribe(listener);
    },
    reset: id => pressedIds.delete(id),
  };
}
