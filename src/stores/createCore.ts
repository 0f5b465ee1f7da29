import type { AxiosAdapter } from 'axios';
import type { i18n as I18n } from 'i18next';
import type { ManagerOptions } from 'socket.io-client';

import { RETRY_DELAY_MS } from '../config/network';
import { createI18n, resolveLanguage } from '../i18n/createI18n';
import type { PlatformAdapters } from '../platform/PlatformAdapters';
import { createApi } from '../services/api/createApi';
import { createUploads, type Uploads } from '../services/api/createUploads';
import type { BelfryApi, Language } from '../services/api/generated';
import { createPersistence, type Persistence } from '../services/persistence/createPersistence';
import { createRealtime, type Realtime } from '../services/realtime/createRealtime';
import { systemClock, type Clock } from '../utils/Clock';
import { createAccount, type Account } from './createAccount';
import { createConnectivityStore, type ConnectivityStore } from './createConnectivityStore';
import { createLifecycle, type Lifecycle } from './createLifecycle';
import { createMunicipalityStore, type MunicipalityStore } from './createMunicipalityStore';
import { createSessionStore, type SessionStore } from './createSessionStore';
import { createSettingsStore, type SettingsStore } from './createSettingsStore';
import { createToastStore, type ToastStore } from './createToastStore';

export interface CoreOptions {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  clock?: Clock;
  retryDelayMs?: number;
  httpAdapter?: AxiosAdapter;
  socketTransports?: ManagerOptions['transports'];
}

/** The stores and services that every feature builds on. */
export interface Core {
  adapters: PlatformAdapters;
  clock: Clock;
  lifecycle: Lifecycle;
  persistence: Persistence;
  i18n: I18n;
  getLanguage: () => Language;
  toasts: ToastStore;
  settings: SettingsStore;
  connectivity: ConnectivityStore;
  session: SessionStore;
  api: BelfryApi;
  uploads: Uploads;
  realtime: Realtime;
  account: Account;
  municipality: MunicipalityStore;
}

export function createCore(adapters: PlatformAdapters, options: CoreOptions): Core {
  const { clock = systemClock, retryDelayMs = RETRY_DELAY_MS } = options;
  const lifecycle = createLifecycle();
  const toasts = createToastStore();
  const connectivity = createConnectivityStore();
  const persistence = createPersistence(adapters.storage, () =>
    toasts.getState().showError(i18n.t('status.storageFailed')),
  );
  const settings = createSettingsStore({ lifecycle, persistence });
  const session = createSessionStore({ adapters, lifecycle });

  const getLanguage = (): Language =>
    resolveLanguage(settings.getState().language, adapters.locale.getPreferredLanguages());
  const i18n = createI18n(getLanguage());
  settings.subscribe(() => {
    if (i18n.language !== getLanguage()) {
      void i18n.changeLanguage(getLanguage());
    }
  });

  const tokens = {
    getAccessToken: () => session.getState().accessToken,
    renewAccessToken: () => account.renewAccessToken(),
  };
  const api = createApi({
    ...options,
    ...tokens,
    retryDelayMs,
    isForeground: adapters.appState.isForeground,
    getLanguage,
    getUserId: () => session.getState().user?.id,
    reloadUser: () => account.reloadUser(),
    setServerReachable: isServerReachable => connectivity.setState({ isServerReachable }),
  });
  const account: Account = createAccount({ api, i18n, lifecycle, session, toasts });

  return {
    adapters,
    clock,
    lifecycle,
    persistence,
    i18n,
    getLanguage,
    toasts,
    settings,
    connectivity,
    session,
    api,
    uploads: createUploads({ ...options, api, files: adapters.files }),
    realtime: createRealtime({ ...options, ...tokens }),
    account,
    municipality: createMunicipalityStore({ api, lifecycle, persistence }),
  };
}
