import { waitFor } from '@testing-library/react-native';

import { buildSession } from '../../../test/builders/account';
import { buildId } from '../../../test/builders/buildId';
import { createPhone, type Phone } from '../../../test/createPhone';

async function launchConnected(phone: Phone) {
  const container = await phone.launch();
  await waitFor(() => expect(phone.sockets.receivedEvents).not.toEqual([]));
  return container;
}

it('delivers events to a reader without an account', async () => {
  const phone = createPhone();
  const listener = jest.fn();
  (await launchConnected(phone)).realtime.onEvent('heart:count', listener);
  const expected = { postId: buildId(), count: 3 };

  phone.sockets.emit('heart:count', { postId: 'not an id', count: 1 });
  phone.sockets.emit('heart:count', expected);

  await waitFor(() => expect(listener.mock.calls).toEqual([[expected]]));
});

it('subscribes to the board again after a dropped connection', async () => {
  const phone = createPhone();
  (await launchConnected(phone)).realtime.subscribeToBoard();

  phone.sockets.dropConnections();

  await waitFor(() => expect(phone.sockets.handshakes).toHaveLength(2));
  await waitFor(() =>
    expect(phone.sockets.receivedEvents.slice(-2)).toEqual(['board:subscribe', 'board:subscribe']),
  );
});

it('connects with a renewed token after a refusal', async () => {
  const phone = createPhone();
  const container = await launchConnected(phone);
  const expiredSession = buildSession();
  const renewedSession = buildSession({ user: expiredSession.user });
  phone.sockets.refuseToken(expiredSession.accessToken);
  phone.server.on('POST /auth/refresh', renewedSession);

  await container.session.getState().setSession(expiredSession);

  await waitFor(() =>
    expect(phone.sockets.handshakes.at(-1)?.token).toBe(renewedSession.accessToken),
  );
});

it('closes the socket in the background', async () => {
  const phone = createPhone();
  await launchConnected(phone);

  phone.adapters.appState.setForeground(false);

  await waitFor(() => expect(phone.sockets.countConnections()).toBe(0));
});
