import { createStore, type StoreApi } from 'zustand';

import type { Session, User } from '../services/api/generated';
import { zSession } from '../services/api/generated/zod.gen';
import { createSerialTask } from '../utils/createSerialTask';
import type { Core } from './createCore';

const SESSION_KEY = 'session';

/** The tokens and the user, all undefined while signed out. */
export interface SessionState extends Partial<Session> {
  /** Reads the keychain unless that has succeeded before. Rejects while it is locked. */
  restore: () => Promise<void>;
  setSession: (session: Session) => Promise<void>;
  setUser: (user: User) => Promise<void>;
  /** Forgets the session on this phone and emits `lifecycle.signOut`. */
  endSession: () => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore({
  adapters: { secureStorage },
  lifecycle,
}: Pick<Core, 'adapters' | 'lifecycle'>): SessionStore {
  /** False until a read succeeds or a write replaces the entry. A locked keychain rejects reads. */
  let isRestored = false;

  const store = createStore<SessionState>((set, get) => ({
    restore: restoreSession,
    async setSession(session) {
      set(session);
      await saveSession();
    },
    async setUser(user) {
      if (get().user?.id === user.id) {
        set({ user });
        await saveSession();
      }
    },
    async endSession() {
      set({ accessToken: undefined, refreshToken: undefined, user: undefined });
      await Promise.all([saveSession(), lifecycle.signOut.emit()]);
    },
  }));

  const saveSession = createSerialTask(() => {
    isRestored = true;
    const { accessToken, refreshToken, user } = store.getState();
    return user
      ? secureStorage.set(SESSION_KEY, JSON.stringify({ accessToken, refreshToken, user }))
      : secureStorage.remove(SESSION_KEY);
  });

  async function restoreSession(): Promise<void> {
    const text = isRestored ? null : await secureStorage.get(SESSION_KEY);
    if (text && !isRestored) {
      store.setState(zSession.parse(JSON.parse(text)));
    }
    isRestored = true;
  }

  lifecycle.restore.subscribe(restoreSession);
  lifecycle.sync.subscribe(restoreSession);
  return store;
}

export function selectIsEditor({ user }: SessionState): boolean {
  return user?.role === 'editor' || user?.role === 'maintainer';
}

export function selectIsMaintainer({ user }: SessionState): boolean {
  return user?.role === 'maintainer';
}
