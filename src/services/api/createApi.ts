import axios, { AxiosError, type AxiosAdapter, type AxiosInstance } from 'axios';
import axiosRetry from 'axios-retry';
import { v4 as createUuid } from 'uuid';

import { MAX_RETRY_COUNT, REQUEST_TIMEOUT_MS } from '../../config/network';
import { toApiError } from './ApiError';
import { BelfryApi } from './generated';
import { createClient } from './generated/client';

declare module 'axios' {
  interface AxiosRequestConfig {
    senderId?: string;
    hasRenewedToken?: boolean;
  }
}

interface ApiDependencies {
  apiUrl: string;
  retryDelayMs: number;
  /** Replaces axios's XMLHttpRequest transport. */
  httpAdapter?: AxiosAdapter;
  isForeground: () => boolean;
  getLanguage: () => string;
  getUserId: () => string | undefined;
  getAccessToken: () => string | undefined;
  /** Called on a 401. Resolves to the token to repeat the request with, or undefined if signed out. */
  renewAccessToken: () => Promise<string | undefined>;
  /** Awaited before a refusal for the user's role or blocked flag is passed on. */
  reloadUser: () => Promise<void>;
  setServerReachable: (isReachable: boolean) => void;
}

const GATEWAY_STATUSES = [502, 503, 504];
const PERMISSION_ERROR_CODES = ['forbidden', 'blocked'];

export function createApi(dependencies: ApiDependencies): BelfryApi {
  const http = axios.create({ timeout: REQUEST_TIMEOUT_MS });
  if (dependencies.httpAdapter) {
    http.defaults.adapter = dependencies.httpAdapter;
  }

  // Response interceptors run in this order, so each attempt is reported before it is retried.
  addHeaders(http, dependencies);
  rejectHtmlResponses(http);
  reportReachability(http, dependencies);
  reloadUserOnForbidden(http, dependencies);
  renewTokenOnUnauthorized(http, dependencies);
  retryTransientFailures(http, dependencies);

  const client = createClient({
    axios: http,
    baseURL: dependencies.apiUrl,
    auth: dependencies.getAccessToken,
    throwOnError: true,
  });
  return new BelfryApi({ client });
}

function addHeaders(http: AxiosInstance, { getLanguage }: ApiDependencies): void {
  http.interceptors.request.use(config => {
    config.headers.set('Accept-Language', getLanguage());
    if (config.method !== 'get' && !config.headers.has('Idempotency-Key')) {
      // A retry reuses `config`, and with it this key.
      config.headers.set('Idempotency-Key', createUuid());
    }
    return config;
  });
}

/** A captive portal answers every request with its own page and status 200. */
function rejectHtmlResponses(http: AxiosInstance): void {
  http.interceptors.response.use(response => {
    if (String(response.headers['content-type']).startsWith('text/html')) {
      throw new AxiosError('The response is HTML', AxiosError.ERR_BAD_RESPONSE, response.config);
    }
    return response;
  });
}

function reportReachability(http: AxiosInstance, { setServerReachable }: ApiDependencies): void {
  http.interceptors.response.use(
    response => {
      setServerReachable(true);
      return response;
    },
    (error: AxiosError) => {
      const isFailedRead = error.config?.method === 'get' && (error.response?.status ?? 0) >= 500;
      if (isFailedRead || toApiError(error).kind === 'unavailable') {
        setServerReachable(false);
      }
      throw error;
    },
  );
}

function reloadUserOnForbidden(http: AxiosInstance, { reloadUser }: ApiDependencies): void {
  http.interceptors.response.use(undefined, async (cause: AxiosError) => {
    const error = toApiError(cause);
    if (error.kind === 'rejected' && PERMISSION_ERROR_CODES.includes(error.code)) {
      await Promise.allSettled([reloadUser()]);
    }
    throw cause;
  });
}

function renewTokenOnUnauthorized(http: AxiosInstance, dependencies: ApiDependencies): void {
  const { getUserId, renewAccessToken } = dependencies;

  http.interceptors.request.use(config => {
    config.senderId ??= getUserId();
    return config;
  });

  http.interceptors.response.use(undefined, async (error: AxiosError) => {
    const { config, response } = error;
    const isRenewable = config?.headers.has('Authorization') && !config.hasRenewedToken;
    // A request is never repeated under an account other than the one that sent it.
    if (response?.status !== 401 || !config || !isRenewable || config.senderId !== getUserId()) {
      throw error;
    }
    const accessToken = await renewAccessToken();
    // Without a token, a public read still succeeds and any other request answers 401.
    config.headers.setAuthorization(accessToken ? `Bearer ${accessToken}` : false, true);
    return http.request({ ...config, hasRenewedToken: true });
  });
}

/**
 * In the background, only an upload is retried. Android suspends the timers of a paused app, so
 * another request's retry delay would block this background run and every later one.
 */
function retryTransientFailures(http: AxiosInstance, dependencies: ApiDependencies): void {
  const { retryDelayMs, isForeground } = dependencies;
  axiosRetry(http, {
    retries: MAX_RETRY_COUNT,
    shouldResetTimeout: true,
    retryDelay: retryCount => retryCount * retryDelayMs,
    retryCondition: error =>
      (isForeground() || error.config?.data instanceof FormData) &&
      (toApiError(error).kind === 'unavailable' ||
        GATEWAY_STATUSES.includes(error.response?.status ?? 0)),
  });
}
