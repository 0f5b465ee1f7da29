import { createStore } from 'zustand/vanilla';

import type { Network, NetworkState } from '../../src/platform/Device';

const CONNECTED_PROBE_INTERVAL_MS = 60_000;
const DISCONNECTED_PROBE_INTERVAL_MS = 1000;
const PROBE_TIMEOUT_MS = 15_000;

/** Like netinfo, counts as connected until the link drops or a probe of `/health` fails. */
export function createBrowserNetwork(apiUrl: string): Network {
  const state = createStore<NetworkState>(() => ({
    isConnected: navigator.onLine,
    isMetered: false,
  }));
  let probeTimer: number | undefined;

  async function probeServer(): Promise<void> {
    const isConnected = await fetch(`${apiUrl}/health`, {
      method: 'HEAD',
      signal: AbortSignal.timeout(PROBE_TIMEOUT_MS),
    }).then(
      response => response.status === 204,
      () => false,
    );
    if (isConnected !== state.getState().isConnected) {
      state.setState({ isConnected });
    }
    window.clearTimeout(probeTimer);
    probeTimer = window.setTimeout(
      () => void probeServer(),
      isConnected ? CONNECTED_PROBE_INTERVAL_MS : DISCONNECTED_PROBE_INTERVAL_MS,
    );
  }

  window.addEventListener('online', () => void probeServer());
  window.addEventListener('offline', () => state.setState({ isConnected: false }));
  void probeServer();

  return {
    getState: () => Promise.resolve(state.getState()),
    subscribe: listener => state.subscribe(current => listener(current)),
  };
}
