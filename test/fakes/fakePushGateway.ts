import { createEventQueue } from '../../src/platform/createEventQueue';
import type { Notification, PushTopic } from '../../src/services/api/generated';
import type { PushGateway, PushTarget } from '../../src/services/push/PushGateway';
import { createEmitter } from './createEmitter';

const DEVICE_ID = '00000000-0000-4000-8000-00000000d001';

export interface FakePushGateway extends PushGateway {
  /** The topics at each call of `register`. */
  registrations: PushTopic[][];
  receive: (notifications: Notification[]) => void;
  /** Simulates a tap on a notification. */
  open: (target: PushTarget) => void;
}

export function createFakePushGateway(): FakePushGateway {
  const taps = createEventQueue<PushTarget>();
  const batches = createEmitter<Notification[]>();
  const registrations: PushTopic[][] = [];
  let topics: PushTopic[] = [];

  return {
    registrations,
    receive: batches.emit,
    open: taps.emit,
    onReceive: batches.subscribe,
    onOpen: taps.subscribe,
    setTopics: newTopics => void (topics = newTopics),
    register() {
      registrations.push(topics);
      return Promise.resolve(DEVICE_ID);
    },
    deliverPending: () => Promise.resolve(),
    findDeviceId: () => Promise.resolve(registrations.length > 0 ? DEVICE_ID : undefined),
  };
}
