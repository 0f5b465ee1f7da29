import type { i18n as I18n } from 'i18next';

import type { PlatformAdapters } from '../../platform/PlatformAdapters';
import { hasStatus, toApiError } from '../api/ApiError';
import type { BelfryApi, Notification, PushTopic } from '../api/generated';
import type { Persistence } from '../persistence/createPersistence';
import type { Realtime } from '../realtime/createRealtime';
import {
  createDeviceRegistration,
  isWrongSecretError,
  type DeviceProfile,
  type DeviceRequest,
} from './createDeviceRegistration';
import { createShownIds } from './createShownIds';
import {
  getPushTarget,
  MAX_SEPARATE_COUNT,
  presentNotification,
  presentSummary,
} from './presentation';
import type { PushGateway } from './PushGateway';

interface PushGatewayDependencies {
  adapters: PlatformAdapters;
  api: BelfryApi;
  i18n: I18n;
  persistence: Persistence;
  realtime: Realtime;
  getProfile: () => Omit<DeviceProfile, 'topics'>;
}

/**
 * Push without a vendor. A notification is shown, recorded and acknowledged, in that order, so an
 * interruption loses none. One that is shown again replaces itself, because it keeps its id.
 */
export function createPushGateway(dependencies: PushGatewayDependencies): PushGateway {
  const { adapters, api, i18n, persistence, getProfile } = dependencies;
  const { notifier } = adapters;
  const receiveHandlers = new Set<(notifications: Notification[]) => void>();
  const shownIds = createShownIds(persistence);
  let topics: PushTopic[] = [];
  const registration = createDeviceRegistration({
    ...dependencies,
    getProfile: () => ({ ...getProfile(), topics }),
  });

  async function fetchPending(device: DeviceRequest): Promise<Notification[]> {
    try {
      return (await api.listNotifications(device)).data.items;
    } catch (error) {
      if (!hasStatus(toApiError(error), 404) && !isWrongSecretError(error)) {
        throw error;
      }
      // The server has removed the device after a long absence, or holds another secret for it.
      registration.invalidate();
      await registration.register();
      return [];
    }
  }

  async function showBatch(notifications: Notification[]): Promise<void> {
    receiveHandlers.forEach(handler => handler(notifications));
    if (notifications.length > MAX_SEPARATE_COUNT) {
      await notifier.show(presentSummary(i18n.t, notifications));
      await shownIds.add(notifications.map(({ id }) => id));
      return;
    }
    for (const notification of notifications) {
      await notifier.show(presentNotification(i18n.t, notification));
      await shownIds.add([notification.id]);
    }
  }

  async function deliverPending(): Promise<void> {
    const device = await registration.register();
    const knownIds = await shownIds.list();
    const unseen = (await fetchPending(device)).filter(({ id }) => !knownIds.includes(id));
    // After a change of account or topics, the next delivery lists what still applies.
    if (unseen.length > 0 && registration.isCurrent()) {
      await showBatch(unseen);
    }
    for (const notificationId of await shownIds.list()) {
      await api.acknowledgeNotification({ ...device, path: { ...device.path, notificationId } });
      await shownIds.remove(notificationId);
    }
  }

  return {
    deliverPending,
    register: async () => (await registration.register()).path.id,
    findDeviceId: async () => (await registration.findCredentials())?.deviceId,
    setTopics: newTopics => void (topics = newTopics),
    onOpen: handler => notifier.subscribeToPress(data => handler(getPushTarget(data))),
    onReceive(handler) {
      receiveHandlers.add(handler);
      return () => receiveHandlers.delete(handler);
    },
  };
}
