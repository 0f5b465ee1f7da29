import { cp } from 'node:fs/promises';

import type { Backend } from '../../dev/backend/accounts';
import { startInbox } from '../../dev/backend/inbox';
import { findFreePort, isListening, loopbackHost } from '../../dev/backend/ports';
import { createDatabase, getDatabaseName } from '../../dev/backend/postgres';
import { startService, type Service } from '../../dev/backend/processes';
import { startServer, type ServerEnvironment } from '../../dev/backend/server';
import { getRunVariable, type Storage } from './testRun';

export interface TestBackend extends Backend {
  getServerPid(): number;
  stopServer(): Promise<void>;
  /** Starts the stopped server again, on the same address and with the same data. */
  startServer(): Promise<void>;
  stop(): Promise<void>;
}

export async function cloneStorage(template: Storage, clone: Storage): Promise<void> {
  await createDatabase(clone.databaseUrl, getDatabaseName(template.databaseUrl));
  await cp(template.mediaDirectory, clone.mediaDirectory, { recursive: true });
}

/** A Redis of its own starts in milliseconds and leaves no key behind in a shared one. */
function startRedis(port: number, logPath: string): Promise<Service> {
  return startService({
    command: ['redis-server', '--bind', loopbackHost, '--port', String(port), '--save', ''],
    logPath,
    isReady: () => isListening(port),
  });
}

/** Starts the production server on `storage`, with a Redis and an inbox of its own. */
export async function startTestBackend(
  storage: Storage,
  logPath: string,
  settings: NodeJS.Dict<string> = {},
): Promise<TestBackend> {
  const inbox = await startInbox();
  const redisPort = await findFreePort();
  const redis = await startRedis(redisPort, logPath);
  const listenAddress = `${loopbackHost}:${await findFreePort()}`;
  const environment: ServerEnvironment = {
    DATABASE_URL: storage.databaseUrl,
    DATABASE_MAX_CONNECTIONS: '4',
    MEDIA_DIRECTORY: storage.mediaDirectory,
    REDIS_URL: `redis://${loopbackHost}:${redisPort}`,
    SMTP_URL: inbox.smtpUrl,
    LISTEN_ADDRESS: listenAddress,
    PUBLIC_URL: `http://${listenAddress}`,
    CORS_ORIGINS: getRunVariable('E2E_PREVIEW_URL'),
    ...settings,
  };
  let server = await startServer(environment, logPath);

  return {
    environment,
    inbox,
    getServerPid: () => server.pid,
    stopServer: () => server.stop(),
    async startServer(): Promise<void> {
      server = await startServer(environment, logPath);
    },
    async stop(): Promise<void> {
      // A graceful shutdown waits for idle connections and job workers, which costs each test time.
      await server.stop('SIGKILL');
      await Promise.all([redis.stop('SIGKILL'), inbox.stop()]);
    },
  };
}
