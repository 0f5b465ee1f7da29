import { createStore, type StoreApi } from 'zustand';

import type { NetworkState } from '../platform/Device';

export interface ConnectivityState extends NetworkState {
  /** False from a request that got no usable answer until the next one that does. */
  isServerReachable: boolean;
}

export type ConnectivityStore = StoreApi<ConnectivityState>;

export function createConnectivityStore(): ConnectivityStore {
  return createStore<ConnectivityState>(() => ({
    isConnected: true,
    isMetered: true,
    isServerReachable: true,
  }));
}

export function selectIsOnline(state: ConnectivityState): boolean {
  return state.isConnected && state.isServerReachable;
}
