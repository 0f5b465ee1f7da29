import { waitFor } from '@testing-library/react-native';

import { buildSession } from '../../test/builders/account';
import { createPhone } from '../../test/createPhone';

it('keeps the session across a restart', async () => {
  const phone = createPhone();
  const expected = buildSession();
  await (await phone.launch()).session.getState().setSession(expected);
  expect((await phone.launch()).session.getState()).toMatchObject(expected);
});

it('writes no token to unencrypted storage', async () => {
  const phone = createPhone();
  const container = await phone.launch();
  await container.session.getState().setSession(buildSession({ refreshToken: 'secret' }));
  await container.persistence.flush();
  expect([...phone.adapters.storage.values.values()].join()).not.toContain('secret');
});

it('restores the session once a locked keychain is readable', async () => {
  const phone = createPhone();
  const expected = phone.storeSession();
  phone.adapters.secureStorage.get.mockRejectedValueOnce(new Error('The keychain is locked'));
  const { session } = await phone.launch();
  await waitFor(() => expect(session.getState().user).toEqual(expected));
});

it('signs out without a connection', async () => {
  const phone = createPhone();
  phone.storeSession();
  const { account } = await phone.launch();
  phone.setOnline(false);
  await account.signOut();
  expect((await phone.launch()).session.getState().user).toBeUndefined();
});
