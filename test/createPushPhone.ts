import type { Container } from '../src/container';
import type { DeviceInput, Notification } from '../src/services/api/generated';
import { buildId } from './builders/buildId';
import { buildPage } from './builders/buildPage';
import { createPhone } from './createPhone';
import { Reply } from './servers/createHttpServer';

/** A phone that allows notifications, whose server lists each one until it is acknowledged. */
export function createPushPhone() {
  const phone = createPhone();
  const { adapters, server } = phone;
  const credentials = { deviceId: buildId(), deviceSecret: buildId() };
  const devicePath = `/devices/${credentials.deviceId}`;
  const pending = new Map<string, Notification>();

  adapters.notifier.permission = 'granted';
  adapters.secureStorage.values.set('device', JSON.stringify(credentials));
  server.on(`PUT ${devicePath}`, new Reply(204));
  server.on(`GET ${devicePath}/notifications`, () => buildPage([...pending.values()]));

  return {
    ...phone,
    credentials,
    devicePath,
    pending,
    /** Stores `notifications` on the server without emitting them. */
    enqueue(...notifications: Notification[]) {
      for (const notification of notifications) {
        const { id } = notification;
        pending.set(id, notification);
        server.on(`DELETE ${devicePath}/notifications/${id}`, () => void pending.delete(id));
      }
    },
    /** Launches the app and waits for its first delivery. */
    async launchAndSync(): Promise<Container> {
      const container = await phone.launch();
      await container.lifecycle.sync.emit();
      return container;
    },
    getShownIds: () => adapters.notifier.shown.map(({ id }) => id),
    listRegistrations: () =>
      server.getRequests(`PUT ${devicePath}`).map(({ body, headers }) => ({
        ...(body as DeviceInput),
        hasToken: Boolean(headers.Authorization),
      })),
  };
}
