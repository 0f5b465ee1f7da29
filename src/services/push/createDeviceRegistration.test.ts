import { waitFor } from '@testing-library/react-native';

import { buildSession } from '../../../test/builders/account';
import { buildPage } from '../../../test/builders/buildPage';
import { createPhone } from '../../../test/createPhone';
import { createPushPhone } from '../../../test/createPushPhone';
import { buildErrorReply, Reply } from '../../../test/servers/createHttpServer';

it('creates no device before the resident has asked for notifications', async () => {
  const phone = createPhone();
  await (await phone.launch()).lifecycle.sync.emit();
  expect(phone.adapters.secureStorage.values.has('device')).toBe(false);
});

it('keeps the identity it has created across a restart', async () => {
  const phone = createPhone();
  phone.adapters.notifier.permission = 'granted';
  await (await phone.launch()).lifecycle.sync.emit();
  const expected = phone.adapters.secureStorage.values.get('device');

  await (await phone.launch()).lifecycle.sync.emit();

  expect(expected).toBeDefined();
  expect(phone.adapters.secureStorage.values.get('device')).toBe(expected);
});

it('does not replace its identity while the keychain is locked', async () => {
  const phone = createPushPhone();
  phone.adapters.secureStorage.get.mockRejectedValue(new Error('The keychain is locked'));

  await phone.buildContainer().runBackgroundSync();

  const actual: unknown = JSON.parse(phone.adapters.secureStorage.values.get('device') ?? '');
  expect(actual).toEqual(phone.credentials);
});

it('does not detach the account when the keychain was locked at launch', async () => {
  const phone = createPushPhone();
  phone.storeSession();
  phone.adapters.secureStorage.get.mockRejectedValueOnce(new Error('The keychain is locked'));

  await phone.buildContainer().runBackgroundSync();

  expect(phone.listRegistrations()).toMatchObject([{ hasToken: true }]);
});

it('binds the socket to the device', async () => {
  const phone = createPushPhone();
  await phone.launchAndSync();
  await waitFor(() => expect(phone.sockets.handshakes.at(-1)).toMatchObject(phone.credentials));
});

it('sends an unchanged registration once', async () => {
  const phone = createPushPhone();
  await (await phone.launchAndSync()).lifecycle.sync.emit();
  expect(phone.listRegistrations()).toHaveLength(1);
});

it('follows the village', async () => {
  const phone = createPushPhone();
  (await phone.launchAndSync()).settings.setState({ villageId: 'millfield' });
  await waitFor(() => expect(phone.listRegistrations().at(-1)?.villageId).toBe('millfield'));
});

it('follows the language', async () => {
  const phone = createPushPhone();
  (await phone.launchAndSync()).settings.setState({ language: 'de' });
  await waitFor(() => expect(phone.listRegistrations().at(-1)?.language).toBe('de'));
});

it('attaches the device at sign-in', async () => {
  const phone = createPushPhone();
  await (await phone.launchAndSync()).session.getState().setSession(buildSession());
  await waitFor(() => expect(phone.listRegistrations().at(-1)?.hasToken).toBe(true));
});

it('sends a topic that was turned off offline after a restart', async () => {
  const phone = createPushPhone();
  const { notifications } = await phone.launchAndSync();
  phone.setOnline(false);
  await notifications.setTopicEnabled('news', false);
  await notifications.refresh();

  phone.setOnline(true);
  await phone.launchAndSync();

  expect(phone.listRegistrations().at(-1)?.topics).toEqual(['waste', 'replies']);
});

it('detaches the device once it is online after an offline sign-out', async () => {
  const phone = createPushPhone();
  phone.storeSession();
  const { account, notifications } = await phone.launchAndSync();
  phone.setOnline(false);
  await account.signOut();
  await notifications.refresh();
  const failedCount = phone.listRegistrations().length;

  phone.setOnline(true);

  await waitFor(() =>
    expect(phone.listRegistrations().slice(failedCount)).toMatchObject([{ hasToken: false }]),
  );
});

it('repeats a registration that a request with a lost response may have replaced', async () => {
  const phone = createPushPhone();
  const { notifications, settings } = await phone.launchAndSync();
  phone.server.on(`PUT ${phone.devicePath}`, buildErrorReply(504));
  settings.setState({ villageId: 'millfield' });
  await notifications.refresh();

  phone.server.on(`PUT ${phone.devicePath}`, new Reply(204));
  settings.setState({ villageId: null });
  await notifications.refresh();

  expect(phone.listRegistrations().at(-1)?.villageId).toBeUndefined();
});

it('registers again after the server has removed the device', async () => {
  const phone = createPushPhone();
  const { notifications } = await phone.launchAndSync();
  phone.server.on(`GET ${phone.devicePath}/notifications`, () =>
    phone.listRegistrations().length < 2 ? buildErrorReply(404, 'unknown_device') : buildPage([]),
  );

  await notifications.refresh();

  expect(phone.listRegistrations()).toHaveLength(2);
});

describe('after the server has refused the secret', () => {
  const refusal = buildErrorReply(403, 'wrong_device_secret');

  /** The server refuses the stored identity, and accepts the one that the app stores next. */
  function refuseSecret({ adapters, devicePath, server }: ReturnType<typeof createPushPhone>) {
    server.on(`PUT ${devicePath}`, refusal);
    server.on(`GET ${devicePath}/notifications`, refusal);
    adapters.secureStorage.set.mockImplementation((key, value) => {
      const { deviceId } = JSON.parse(value) as { deviceId: string };
      server.on(`PUT /devices/${deviceId}`, new Reply(204));
      server.on(`GET /devices/${deviceId}/notifications`, buildPage([]));
      return Promise.resolve(void adapters.secureStorage.values.set(key, value));
    });
  }

  it('registers a new identity at launch', async () => {
    const phone = createPushPhone();
    refuseSecret(phone);

    const deviceId = await (await phone.launchAndSync()).notifications.findDeviceId();

    expect(deviceId).not.toBe(phone.credentials.deviceId);
    expect(phone.server.getRequests(`PUT /devices/${deviceId}`)).toHaveLength(1);
  });

  it('binds the socket to a new identity while the app runs', async () => {
    const phone = createPushPhone();
    const { notifications } = await phone.launchAndSync();
    refuseSecret(phone);

    await notifications.refresh();

    const deviceId = await notifications.findDeviceId();
    expect(deviceId).not.toBe(phone.credentials.deviceId);
    await waitFor(() => expect(phone.sockets.handshakes.at(-1)).toMatchObject({ deviceId }));
  });
});

it("keeps its identity after a proxy's 403", async () => {
  const phone = createPushPhone();
  phone.server.on(`PUT ${phone.devicePath}`, new Reply(403, 'Forbidden', 'text/plain'));

  const actual = await (await phone.launchAndSync()).notifications.findDeviceId();

  expect(actual).toBe(phone.credentials.deviceId);
});
