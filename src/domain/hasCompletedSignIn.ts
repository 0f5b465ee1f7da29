import type { User } from '../services/api/generated';

/** Whether `user` has finished signing in: a new account still lacks its name and its consent. */
export function hasCompletedSignIn(user: User | undefined): boolean {
  return Boolean(user?.displayName && user.acceptsRules);
}
