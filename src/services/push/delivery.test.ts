import { waitFor } from '@testing-library/react-native';

import { buildPage } from '../../../test/builders/buildPage';
import { buildNewsNotification, buildReplyNotification } from '../../../test/builders/notification';
import { createDeferred } from '../../../test/createDeferred';
import { createPushPhone } from '../../../test/createPushPhone';
import { buildErrorReply } from '../../../test/servers/createHttpServer';

function buildBacklog() {
  return Array.from({ length: 20 }, (_, index) =>
    buildNewsNotification({ title: `News ${index + 1}` }),
  );
}

describe('a notification is not lost', () => {
  it('is shown at once when the socket announces it', async () => {
    const phone = createPushPhone();
    const expected = buildNewsNotification();
    await phone.launchAndSync();

    phone.enqueue(expected);
    phone.sockets.emit('notification:new', expected);

    await waitFor(() => expect(phone.getShownIds()).toEqual([expected.id]));
  });

  it('is fetched after the socket has reconnected', async () => {
    const phone = createPushPhone();
    const expected = buildNewsNotification();
    const { realtime } = await phone.launchAndSync();

    phone.enqueue(expected);
    realtime.reconnect();

    await waitFor(() => expect(phone.getShownIds()).toEqual([expected.id]));
  });

  it('is shown by a background run of a closed app', async () => {
    const phone = createPushPhone();
    const expected = buildNewsNotification();
    phone.enqueue(expected);

    await phone.buildContainer().runBackgroundSync();

    expect(phone.getShownIds()).toEqual([expected.id]);
  });

  it('is shown once the phone is online again', async () => {
    const phone = createPushPhone();
    const expected = buildNewsNotification();
    phone.enqueue(expected);
    phone.setOnline(false);
    await phone.launchAndSync();

    phone.setOnline(true);

    await waitFor(() => expect(phone.getShownIds()).toEqual([expected.id]));
  });

  it('stays on the server if the system fails to show it', async () => {
    const phone = createPushPhone();
    const expected = buildNewsNotification();
    phone.enqueue(expected);
    jest.spyOn(phone.adapters.notifier, 'show').mockRejectedValue(new Error('No channel'));

    await phone.launchAndSync();

    expect([...phone.pending.keys()]).toEqual([expected.id]);
  });

  it('is in the stored list before it is acknowledged', async () => {
    const phone = createPushPhone();
    const notification = buildNewsNotification();
    let storedInbox: string | undefined;
    phone.enqueue(notification);
    phone.server.on(`DELETE ${phone.devicePath}/notifications/${notification.id}`, () => {
      storedInbox ??= phone.adapters.storage.values.get('inbox') ?? '';
    });

    await phone.buildContainer().runBackgroundSync();

    expect(storedInbox).toContain(notification.id);
  });

  it('is listed although the permission is denied', async () => {
    const phone = createPushPhone();
    const expected = buildNewsNotification();
    phone.adapters.notifier.permission = 'denied';
    phone.enqueue(expected);

    const { notifications } = await phone.launchAndSync();

    expect(notifications.inbox.getState().entries).toMatchObject([expected]);
  });
});

describe('a notification is not doubled', () => {
  it('is acknowledged by its id', async () => {
    const phone = createPushPhone();
    phone.enqueue(buildNewsNotification());

    await phone.launchAndSync();

    expect(phone.pending.size).toBe(0);
  });

  it('is shown once when a socket event, a resume and a background run coincide', async () => {
    const phone = createPushPhone();
    const expected = buildNewsNotification();
    const container = await phone.launchAndSync();

    phone.enqueue(expected);
    phone.sockets.emit('notification:new', expected);
    await Promise.all([container.lifecycle.sync.emit(), container.runBackgroundSync()]);

    expect(phone.getShownIds()).toEqual([expected.id]);
  });

  it('is not shown again when the server repeats its event', async () => {
    const phone = createPushPhone();
    const expected = buildNewsNotification();
    phone.enqueue(expected);
    const { lifecycle } = await phone.launchAndSync();

    phone.sockets.emit('notification:new', expected);
    await lifecycle.sync.emit();

    expect(phone.getShownIds()).toEqual([expected.id]);
  });

  it('is not shown again after a failed acknowledgement and a restart', async () => {
    const phone = createPushPhone();
    const expected = buildNewsNotification();
    phone.enqueue(expected);
    phone.server.on(
      `DELETE ${phone.devicePath}/notifications/${expected.id}`,
      buildErrorReply(500),
    );
    await phone.launchAndSync();

    await phone.launchAndSync();

    expect(phone.getShownIds()).toEqual([expected.id]);
  });

  it('is acknowledged later even while its item is unpublished', async () => {
    const phone = createPushPhone();
    const notification = buildNewsNotification();
    const route = `DELETE ${phone.devicePath}/notifications/${notification.id}`;
    phone.enqueue(notification);
    phone.server.on(route, buildErrorReply(500));
    const { lifecycle } = await phone.launchAndSync();

    phone.enqueue(notification);
    phone.server.on(`GET ${phone.devicePath}/notifications`, buildPage([]));
    await lifecycle.sync.emit();

    expect(phone.pending.size).toBe(0);
  });

  it('is listed once when its delivery is repeated', async () => {
    const phone = createPushPhone();
    phone.enqueue(buildNewsNotification());
    jest.spyOn(phone.adapters.notifier, 'show').mockRejectedValueOnce(new Error('No channel'));
    const { notifications } = await phone.launchAndSync();

    await notifications.refresh();

    expect(notifications.inbox.getState().entries).toHaveLength(1);
  });
});

describe('after a long absence', () => {
  it('shows one summary', async () => {
    const phone = createPushPhone();
    phone.enqueue(...buildBacklog());

    await phone.launchAndSync();

    expect(phone.adapters.notifier.shown).toMatchObject([
      { title: '20 new notifications', data: { screen: 'notifications' } },
    ]);
  });

  it('names an urgent alert first, then the newest items', async () => {
    const phone = createPushPhone();
    phone.enqueue(buildNewsNotification({ kind: 'alert', title: 'Boil water' }), ...buildBacklog());

    await phone.launchAndSync();

    expect(phone.adapters.notifier.shown[0]?.body).toBe('Boil water\nNews 20\nNews 19');
  });

  it('lists every notification, newest first', async () => {
    const phone = createPushPhone();
    const backlog = buildBacklog();
    phone.enqueue(...backlog);

    const { notifications } = await phone.launchAndSync();

    expect(notifications.inbox.getState().entries).toMatchObject(backlog.reverse());
  });
});

it('drops a private notification that was being fetched during sign-out', async () => {
  const phone = createPushPhone();
  const listRoute = `GET ${phone.devicePath}/notifications`;
  const request = createDeferred<void>();
  const response = createDeferred();
  phone.storeSession();
  const { account, notifications } = await phone.launchAndSync();
  phone.server.on(listRoute, () => {
    request.resolve();
    return response.promise;
  });
  void notifications.refresh();
  await request.promise;

  await account.signOut();
  phone.server.on(listRoute, buildPage([]));
  response.resolve(buildPage([buildReplyNotification()]));
  await notifications.refresh();

  expect(phone.getShownIds()).toEqual([]);
});
