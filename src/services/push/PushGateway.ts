import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { Notification, PushTopic } from '../api/generated';

/** What a tap on a notification opens. */
export type PushTarget =
  { newsId: string } | { postId: string } | { screen: 'notifications' | 'waste' };

/** The app's side of push. Calls of `register` and `deliverPending` must not overlap. */
export interface PushGateway {
  /** Creates or updates this device on the server, and resolves to its push token. */
  register: () => Promise<string>;
  /** Takes effect with the next `register`. */
  setTopics: (topics: PushTopic[]) => void;
  /** A tap that launched the app is delivered to the first handler. */
  onOpen: (handler: (target: PushTarget) => void) => Unsubscribe;
  /** Shows and acknowledges what the server holds for the registered device. */
  deliverPending: () => Promise<void>;
  /** `handler` gets each batch, oldest first. An interrupted delivery repeats its notifications. */
  onReceive: (handler: (notifications: Notification[]) => void) => Unsubscribe;
  /** Undefined until the first `register`. */
  findDeviceId: () => Promise<string | undefined>;
}
