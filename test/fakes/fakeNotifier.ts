import { createEventQueue } from '../../src/platform/createEventQueue';
import type {
  LocalNotification,
  NotificationData,
  NotificationPermission,
  Notifier,
  ScheduledNotification,
} from '../../src/platform/Notifier';

export interface FakeNotifier extends Notifier {
  permission: NotificationPermission;
  /** What the resident answers to the system prompt. */
  promptAnswer: 'granted' | 'denied';
  promptCount: number;
  /** One entry for each call of `show` with the permission granted. */
  shown: LocalNotification[];
  dismissedIds: string[];
  /** The latest argument of `replaceScheduled`, unfiltered so that tests need no system clock. */
  scheduled: ScheduledNotification[];
  press: (data: NotificationData) => void;
}

/** Starts with an undetermined permission that the first prompt grants. */
export function createFakeNotifier(): FakeNotifier {
  const presses = createEventQueue<NotificationData>();
  const notifier: FakeNotifier = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    shown: [],
    dismissedIds: [],
    scheduled: [],
    press: presses.emit,
    subscribeToPress: presses.subscribe,
    getPermission: () => Promise.resolve(notifier.permission),
    requestPermission() {
      if (notifier.permission === 'undetermined') {
        notifier.promptCount += 1;
        notifier.permission = notifier.promptAnswer;
      }
      return Promise.resolve(notifier.permission);
    },
    show(notification) {
      if (notifier.permission === 'granted') {
        notifier.shown.push(notification);
      }
      return Promise.resolve();
    },
    dismiss(ids) {
      notifier.dismissedIds.push(...ids);
      return Promise.resolve();
    },
    replaceScheduled(notifications) {
      notifier.scheduled = notifications;
      return Promise.resolve();
    },
  };
  return notifier;
}
