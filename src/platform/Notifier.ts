import type { Unsubscribe } from './Unsubscribe';

/** Android keeps at most this many triggers for an app; iOS keeps 64. */
export const MAX_SCHEDULED_NOTIFICATIONS = 50;

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** A notification replaces a visible one with the same id. */
  id: string;
  title: string;
  body: string;
  /** Android lists each channel under its translated `name` in the system settings. */
  channel: { id: string; name: string };
  /** Passed to the press listeners. */
  data: NotificationData;
}

export interface ScheduledNotification extends LocalNotification {
  /** Android may deliver it some minutes late. */
  showAt: Date;
}

/** Displays notifications on this device. It has no connection to the server. */
export interface Notifier {
  /** Never prompts. The value can change while the app is in the background. */
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Displays nothing without the permission. */
  show: (notification: LocalNotification) => Promise<void>;
  /** Removes visible notifications. An unknown id is ignored. */
  dismiss: (ids: string[]) => Promise<void>;
  /**
   * Replaces all scheduled notifications with the earliest `MAX_SCHEDULED_NOTIFICATIONS` of
   * `notifications` that are still in the future.
   */
  replaceScheduled: (notifications: ScheduledNotification[]) => Promise<void>;
  /** A press that precedes the first listener, as on a cold start, is delivered to that listener. */
  subscribeToPress: (listener: (data: NotificationData) => void) => Unsubscribe;
}
