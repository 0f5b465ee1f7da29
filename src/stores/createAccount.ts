import { hasStatus, toApiError } from '../services/api/ApiError';
import type { SignOutRequest, User, UserUpdate } from '../services/api/generated';
import type { Core } from './createCore';

/** The calls that change the session. Unless noted, each rejects with the API's error. */
export interface Account {
  requestCode: (email: string) => Promise<void>;
  verifyCode: (email: string, code: string) => Promise<User>;
  updateUser: (update: UserUpdate) => Promise<void>;
  /** Fetches the signed-in user, whose role and blocked flag change on the server. */
  reloadUser: () => Promise<void>;
  /** Signs out on this phone even if the server cannot be told. */
  signOut: (request?: SignOutRequest) => Promise<void>;
  deleteAccount: () => Promise<void>;
  /**
   * Concurrent callers share one refresh. Resolves to undefined once the server has refused the
   * refresh token; any other failure rejects and keeps the session.
   */
  renewAccessToken: () => Promise<string | undefined>;
}

export function createAccount({
  api,
  i18n,
  lifecycle,
  session,
  toasts,
}: Pick<Core, 'api' | 'i18n' | 'lifecycle' | 'session' | 'toasts'>): Account {
  const { setSession, setUser, endSession } = session.getState();
  let renewal: Promise<string | undefined> | undefined;

  async function refreshSession(): Promise<string | undefined> {
    const { refreshToken } = session.getState();
    if (!refreshToken) {
      return undefined;
    }
    const isSameSession = (): boolean => session.getState().refreshToken === refreshToken;
    try {
      const { data } = await api.refreshSession({ body: { refreshToken } });
      if (!isSameSession()) {
        return undefined;
      }
      await setSession(data);
      return data.accessToken;
    } catch (error) {
      if (!hasStatus(toApiError(error), 401)) {
        throw error;
      }
      if (isSameSession()) {
        toasts.getState().showInfo(i18n.t('status.sessionExpired'));
        await endSession();
      }
      return undefined;
    }
  }

  async function endSessionExplicitly(): Promise<void> {
    await endSession();
    await lifecycle.explicitSignOut.emit();
  }

  async function reloadUser(): Promise<void> {
    if (session.getState().user) {
      await setUser((await api.getMe()).data);
    }
  }

  lifecycle.sync.subscribe(reloadUser);

  return {
    reloadUser,
    async requestCode(email) {
      await api.requestCode({ body: { email } });
    },
    async verifyCode(email, code) {
      const { data } = await api.verifyCode({ body: { email, code } });
      await setSession(data);
      return data.user;
    },
    async updateUser(update) {
      await setUser((await api.updateMe({ body: update })).data);
    },
    async signOut(request = {}) {
      await Promise.allSettled([api.signOut({ body: request, 'axios-retry': { retries: 0 } })]);
      await endSessionExplicitly();
    },
    async deleteAccount() {
      await api.deleteMe();
      await endSessionExplicitly();
    },
    renewAccessToken() {
      renewal ??= refreshSession().finally(() => (renewal = undefined));
      return renewal;
    },
  };
}
