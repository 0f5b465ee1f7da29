import { createPushPhone } from '../../../test/createPushPhone';

it('names the device when signing out', async () => {
  const phone = createPushPhone();
  phone.storeSession();

  await (await phone.launchAndSync()).profile.signOut();

  const [request] = phone.server.getRequests('POST /auth/sign-out');
  expect(request?.body).toEqual({ deviceId: phone.credentials.deviceId });
});

it('removes the exported file at sign-out', async () => {
  const phone = createPushPhone();
  phone.storeSession();
  phone.server.on('GET /me/export', { posts: [] });
  const { profile } = await phone.launchAndSync();
  await profile.shareData();
  expect(phone.adapters.files.storedSizes.size).toBe(1);

  await profile.signOut();

  expect(phone.adapters.files.storedSizes.size).toBe(0);
});
