import { PROBE_INTERVAL_MS } from '../config/network';
import type { Unsubscribe } from '../platform/Unsubscribe';
import type { Core } from './createCore';

/** Emits `lifecycle.sync` now and at each of its moments, so that recovery needs no tap. */
export function startSyncing({ adapters, api, connectivity, lifecycle }: Core): Unsubscribe {
  let hasBeenUnreachable = false;
  let isProbing = false;

  function syncInForeground(): void {
    if (adapters.appState.isForeground()) {
      hasBeenUnreachable = !connectivity.getState().isServerReachable;
      void lifecycle.sync.emit();
    }
  }

  async function probeServer(): Promise<void> {
    if (!hasBeenUnreachable || isProbing || !adapters.appState.isForeground()) {
      return;
    }
    isProbing = true;
    try {
      // Unlike /health, this read also fails while the server has no database.
      await api.getBoardActivity({ 'axios-retry': { retries: 0 } });
      syncInForeground();
    } catch {
      // The server is still unreachable; the next interval probes again.
    } finally {
      isProbing = false;
    }
  }

  const probeTimer = setInterval(() => void probeServer(), PROBE_INTERVAL_MS);
  const subscriptions = [
    adapters.appState.subscribe(syncInForeground),
    connectivity.subscribe((state, previousState) => {
      hasBeenUnreachable ||= !state.isServerReachable;
      if (state.isConnected && !previousState.isConnected) {
        syncInForeground();
      }
    }),
  ];
  syncInForeground();

  return () => {
    clearInterval(probeTimer);
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
