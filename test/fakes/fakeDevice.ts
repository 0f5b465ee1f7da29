import type { AppState, Network, NetworkState } from '../../src/platform/Device';
import type { Links } from '../../src/platform/Sharing';
import { createEmitter } from './createEmitter';
import type { Mocked } from './Mocked';

export interface FakeNetwork extends Network {
  setState: (change: Partial<NetworkState>) => void;
}

/** Starts connected and unmetered. */
export function createFakeNetwork(): FakeNetwork {
  const { emit, subscribe } = createEmitter<NetworkState>();
  let state: NetworkState = { isConnected: true, isMetered: false };
  return {
    subscribe,
    getState: () => Promise.resolve(state),
    setState(change) {
      state = { ...state, ...change };
      emit(state);
    },
  };
}

export interface FakeAppState extends AppState {
  setForeground: (isForeground: boolean) => void;
}

/** Starts in the foreground. */
export function createFakeAppState(): FakeAppState {
  const { emit, subscribe } = createEmitter<boolean>();
  let isForeground = true;
  return {
    subscribe,
    isForeground: () => isForeground,
    setForeground(value) {
      isForeground = value;
      emit(value);
    },
  };
}

export interface FakeLinks extends Mocked<Omit<Links, 'subscribe'>> {
  subscribe: Links['subscribe'];
  /** Delivers a deep link to the running app. */
  receive: (url: string) => void;
}

export function createFakeLinks(): FakeLinks {
  const { emit, subscribe } = createEmitter<string>();
  return {
    subscribe,
    receive: emit,
    open: jest.fn().mockResolvedValue('opened'),
    getInitialUrl: jest.fn().mockResolvedValue(null),
  };
}
