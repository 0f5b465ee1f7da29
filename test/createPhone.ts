import { createContainer, type Container, type ContainerOptions } from '../src/container';
import type { User } from '../src/services/api/generated';
import { buildSession, buildUser } from './builders/account';
import { buildPage } from './builders/buildPage';
import { buildMunicipality } from './builders/municipality';
import { createFakeAdapters } from './fakes/createFakeAdapters';
import { API_URL, createHttpServer } from './servers/createHttpServer';
import { createSocketServer } from './servers/createSocketServer';

/** Monday, 09:00 in the municipality. */
const NOW = '2027-01-11T08:00:00Z';

export type Phone = ReturnType<typeof createPhone>;

const runningContainers = new Set<Container>();

afterEach(() => {
  runningContainers.forEach(container => container.stop());
  runningContainers.clear();
});

/** A phone with fake adapters, a settable clock and in-memory servers. */
export function createPhone(options: Partial<ContainerOptions> = {}) {
  const adapters = createFakeAdapters();
  const server = createHttpServer();
  const sockets = createSocketServer();
  let now = new Date(NOW);
  let container: Container | undefined;

  server.on('GET /municipality', buildMunicipality());
  server.on('GET /board/activity', buildPage([]));

  /** A container that has not been started, as in a background run. */
  function buildContainer(): Container {
    return createContainer(adapters, {
      apiUrl: API_URL,
      clock: { now: () => now },
      retryDelayMs: 0,
      httpAdapter: server.adapter,
      socketTransports: [sockets.Transport],
      ...options,
    });
  }

  return {
    adapters,
    server,
    sockets,
    buildContainer,
    setTime: (time: string) => void (now = new Date(time)),
    setOnline(isOnline: boolean) {
      server.setReachable(isOnline);
      adapters.network.setState({ isConnected: isOnline });
    },
    /** Stores a session in the keychain, for the next launch. */
    storeSession(overrides: Partial<User> = {}): User {
      const user = buildUser(overrides);
      adapters.secureStorage.values.set('session', JSON.stringify(buildSession({ user })));
      server.on('GET /me', user);
      return user;
    },
    /** Starts the app. A second call is a restart: it keeps only what has been persisted. */
    async launch(): Promise<Container> {
      container?.stop();
      await container?.persistence.flush();
      container = buildContainer();
      runningContainers.add(container);
      await container.start();
      return container;
    },
  };
}
