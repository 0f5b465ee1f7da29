import type { Unsubscribe } from './Unsubscribe';

export interface NetworkState {
  /** False without a network or after a failed probe of the server's `/health`. */
  isConnected: boolean;
  isMetered: boolean;
}

export interface Network {
  getState: () => Promise<NetworkState>;
  /** `listener` may also receive a state that has not changed. */
  subscribe: (listener: (state: NetworkState) => void) => Unsubscribe;
}

export interface AppState {
  isForeground: () => boolean;
  /** `listener` is called on changes only. On Android a system prompt is such a change. */
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export interface Locale {
  /** BCP 47 tags such as `de-AT`, most preferred first. */
  getPreferredLanguages: () => string[];
}

export interface Permissions {
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openSettings: () => Promise<void>;
}

export interface Splash {
  hide: () => Promise<void>;
}
