import axios, { isAxiosError } from 'axios';

import { BelfryApi, type Role, type Session } from '../../src/services/api/generated';
import { createClient } from '../../src/services/api/generated/client';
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
  /** Calls the server as this account. */
  api: BelfryApi;
}

/** axios reports only the status; the request and the answer's body say what went wrong. */
function describeFailure(error: Error): never {
  if (isAxiosError<unknown>(error) && error.response) {
    const { config, status, data } = error.response;
    error.message = `${config.method} ${config.url} answered ${status}: ${JSON.stringify(data)}`;
  }
  throw error;
}

export function createApi({ environment }: Backend, accessToken?: string): BelfryApi {
  const instance = axios.create({ proxy: false });
  instance.interceptors.response.use(undefined, describeFailure);
  const client = createClient({
    axios: instance,
    baseURL: `http://${environment.LISTEN_ADDRESS}`,
    auth: accessToken,
    throwOnError: true,
  });
  return new BelfryApi({ client });
}

/** Opens a new session for `email` with a mailed code, as the app does. */
export async function createSession(backend: Backend, email: string): Promise<Session> {
  const api = createApi(backend);
  const code = await backend.inbox.receiveCode(email, () => api.requestCode({ body: { email } }));
  return (await api.verifyCode({ body: { email, code } })).data;
}

/** Signs in, creating the account if needed, and completes its profile so that it may post. */
export async function createAccount(
  backend: Backend,
  { email, displayName, role }: Profile,
): Promise<Account> {
  const session = await createSession(backend, email);
  if (session.user.role !== role) {
    await runServerCommand(backend.environment.DATABASE_URL, ['grant-role', email, role]);
  }
  const api = createApi(backend, session.accessToken);
  const { data: user } = await api.updateMe({ body: { displayName, acceptsRules: true } });
  return { ...session, user, api };
}
