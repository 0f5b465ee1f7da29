import type { Unsubscribe } from '../platform/Unsubscribe';
import type { Core } from './createCore';
import { startSyncing } from './startSyncing';

export interface Runtime {
  /** Reads the persisted state on the first call. Every call resolves once it is restored. */
  restoreOnce: () => Promise<void>;
  /** Restores, then starts syncing. Resolves without waiting for the network. */
  start: () => Promise<void>;
  stop: () => void;
  /** The work of one background run. It needs no earlier `start`. */
  runBackgroundSync: () => Promise<void>;
}

export function createRuntime(core: Core): Runtime {
  const { adapters, connectivity, i18n, lifecycle, persistence, realtime, session } = core;
  let restoration: Promise<void> | undefined;
  let subscriptions: Unsubscribe[] = [];

  function restoreOnce(): Promise<void> {
    restoration ??= lifecycle.restore.emit();
    return restoration;
  }

  async function readNetworkState(): Promise<void> {
    connectivity.setState(await adapters.network.getState());
  }

  function syncTranslatedContent(): void {
    void lifecycle.sync.emit();
  }

  function stop(): void {
    subscriptions.forEach(unsubscribe => unsubscribe());
    subscriptions = [];
    realtime.disconnect();
  }

  return {
    restoreOnce,
    stop,
    async start() {
      await restoreOnce();
      stop();
      void readNetworkState();
      i18n.on('languageChanged', syncTranslatedContent);
      subscriptions = [
        () => i18n.off('languageChanged', syncTranslatedContent),
        adapters.network.subscribe(state => connectivity.setState(state)),
        adapters.appState.subscribe(isForeground => isForeground || realtime.disconnect()),
        lifecycle.sync.subscribe(realtime.connect),
        session.subscribe(({ user }, previousState) => {
          if (user?.id !== previousState.user?.id) {
            realtime.reconnect();
          }
        }),
        startSyncing(core),
      ];
    },
    async runBackgroundSync() {
      await Promise.all([restoreOnce(), readNetworkState()]);
      await lifecycle.backgroundSync.emit();
      await persistence.flush();
    },
  };
}
