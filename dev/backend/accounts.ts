import axios, { isAxiosError } from 'axios';

import type { Role, Session } from '../../src/services/api/generated';
import { requestCode, updateMe, verifyCode } from '../../src/services/api/generated/sdk.gen';
import { createClient, type Client } from '../../src/services/api/generated/client';
import type { Inbox } from './inbox';
import { runServerCommand, type ServerEnvironment } from './server';

/** A running server and the inbox that receives its mail. */
export interface Backend {
  environment: ServerEnvironment;
  inbox: Inbox;
}

export interface Profile {
  email: string;
  displayName: string;
  role: Role;
}

export interface Account extends Session {
  /** The `client` option of any generated API function, which then acts as this account. */
  client: Client;
}

/** axios reports only the status; the request and the answer's body say what went wrong. */
function describeFailure(error: Error): never {
  if (isAxiosError<unknown>(error) && error.response) {
    const { config, status, data } = error.response;
    error.message = `${config.method} ${config.url} answered ${status}: ${JSON.stringify(data)}`;
  }
  throw error;
}

export function createApiClient({ environment }: Backend, accessToken?: string): Client {
  const instance = axios.create({ proxy: false });
  instance.interceptors.response.use(undefined, describeFailure);
  return createClient({
    axios: instance,
    baseURL: `http://${environment.LISTEN_ADDRESS}`,
    auth: accessToken,
    throwOnError: true,
  });
}

/** Opens a new session for `email` with a mailed code, as the app does. */
export async function createSession(backend: Backend, email: string): Promise<Session> {
  const client = createApiClient(backend);
  const code = await backend.inbox.receiveCode(email, () =>
    requestCode({ client, body: { email } }),
  );
  return (await verifyCode({ client, body: { email, code } })).data;
}

/** Signs in, creating the account if needed, and completes its profile so that it may post. */
export async function createAccount(
  backend: Backend,
  { email, displayName, role }: Profile,
): Promise<Account> {
  const session = await createSession(backend, email);
  if (session.user.role !== role) {
    await runServerCommand(backend.environment, ['grant-role', email, role]);
  }
  const client = createApiClient(backend, session.accessToken);
  const { data: user } = await updateMe({ client, body: { displayName, acceptsRules: true } });
  return { ...session, user, client };
}
