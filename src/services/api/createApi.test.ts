import { waitFor } from '@testing-library/react-native';

import { buildSession } from '../../../test/builders/account';
import { buildId } from '../../../test/builders/buildId';
import { buildPage } from '../../../test/builders/buildPage';
import { createDeferred } from '../../../test/createDeferred';
import { createPhone } from '../../../test/createPhone';
import { buildErrorReply, Reply } from '../../../test/servers/createHttpServer';
import { toApiError } from './ApiError';

const ROUTE = 'GET /me/muted-users';

/** The container is not started, so the test's requests are the only ones. */
async function setUpSession() {
  const { adapters, server, buildContainer } = createPhone();
  const container = buildContainer();
  const session = buildSession();
  await container.session.getState().setSession(session);
  const sendRequest = () => container.api.listMutedUsers().then(() => undefined, toApiError);
  return { adapters, server, container, session, sendRequest };
}

async function setUpExpiredToken() {
  const context = await setUpSession();
  const renewedSession = buildSession({ user: context.session.user });
  context.server.on('POST /auth/refresh', renewedSession);
  context.server.on(ROUTE, ({ headers }) =>
    headers.Authorization === `Bearer ${renewedSession.accessToken}`
      ? buildPage([])
      : buildErrorReply(401),
  );
  return context;
}

describe('failures', () => {
  it('waits 15 seconds for an answer', async () => {
    const { server, sendRequest } = await setUpSession();
    await sendRequest();
    expect(server.getRequests(ROUTE)[0]?.config.timeout).toBe(15_000);
  });

  it('retries three times without an answer', async () => {
    const { server, sendRequest } = await setUpSession();
    server.setReachable(false);
    await sendRequest();
    expect(server.getRequests(ROUTE)).toHaveLength(4);
  });

  it('does not retry in the background, where timers may be suspended', async () => {
    const { adapters, server, sendRequest } = await setUpSession();
    adapters.appState.setForeground(false);
    server.setReachable(false);
    await sendRequest();
    expect(server.getRequests(ROUTE)).toHaveLength(1);
  });

  it('repeats the idempotency key on a retry', async () => {
    const { server, container } = await setUpSession();
    server.setReachable(false);
    const body = { category: 'jobs', text: 'Baker needed', mediaId: buildId() } as const;
    await container.api.createPost({ body }).catch(toApiError);
    const keys = server.getRequests('POST /posts').map(({ headers }) => headers['Idempotency-Key']);
    expect([...new Set(keys)]).toEqual([expect.any(String)]);
  });

  it("passes the server's message on without a retry", async () => {
    const { server, sendRequest } = await setUpSession();
    server.on(ROUTE, buildErrorReply(403, 'blocked', 'You are blocked.'));
    expect(await sendRequest()).toMatchObject({ kind: 'rejected', message: 'You are blocked.' });
    expect(server.getRequests(ROUTE)).toHaveLength(1);
  });

  it('reloads the user after a refusal for a block', async () => {
    const { server, container, session, sendRequest } = await setUpSession();
    const expected = { ...session.user, blocked: true };
    server.on(ROUTE, buildErrorReply(403, 'blocked'));
    server.on('GET /me', expected);
    await sendRequest();
    expect(container.session.getState().user).toEqual(expected);
  });

  it("does not take a captive portal's page for a successful write", async () => {
    const { server, container } = await setUpSession();
    server.on('DELETE /me', new Reply(200, '<html>Log in</html>', 'text/html; charset=utf-8'));
    expect(await container.api.deleteMe().catch(toApiError)).toEqual({ kind: 'unavailable' });
  });

  it('rejects a response that breaks the contract', async () => {
    const { server, sendRequest } = await setUpSession();
    server.on(ROUTE, { items: 'none' });
    expect(await sendRequest()).toEqual({ kind: 'unavailable' });
  });
});

describe('an expired access token', () => {
  it('is renewed once for concurrent requests', async () => {
    const { server, sendRequest } = await setUpExpiredToken();
    expect(await Promise.all([sendRequest(), sendRequest()])).toEqual([undefined, undefined]);
    expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('is not renewed twice for one request', async () => {
    const { server, sendRequest } = await setUpExpiredToken();
    server.on(ROUTE, buildErrorReply(401));
    await sendRequest();
    expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('ends the session when the refresh token is refused', async () => {
    const { server, container, sendRequest } = await setUpExpiredToken();
    server.on('POST /auth/refresh', buildErrorReply(401));
    await sendRequest();
    expect(container.session.getState().user).toBeUndefined();
  });

  it('tells the resident that the session has ended', async () => {
    const { server, container, sendRequest } = await setUpExpiredToken();
    server.on('POST /auth/refresh', buildErrorReply(401));
    await sendRequest();
    expect(container.toasts.getState().toast?.message).toMatch(/You were signed out/);
  });

  it('keeps the session when the refresh gets no answer', async () => {
    const { server, container, session, sendRequest } = await setUpExpiredToken();
    server.on('POST /auth/refresh', new Reply(502, 'Bad gateway', 'text/plain'));
    await sendRequest();
    expect(container.session.getState().user).toEqual(session.user);
  });

  it('does not repeat a request under another account', async () => {
    const { server, container, sendRequest } = await setUpExpiredToken();
    const reply = createDeferred();
    server.on(ROUTE, () => reply.promise);
    const request = sendRequest();
    await waitFor(() => expect(server.getRequests(ROUTE)).toHaveLength(1));
    await container.session.getState().setSession(buildSession());
    reply.resolve(buildErrorReply(401));
    await request;
    expect(server.getRequests(ROUTE)).toHaveLength(1);
  });
});
