import type { User } from '../../../services/api/generated';

/** An account has no display name until its user chooses one. */
export function getUserName({ displayName, email }: User): string {
  return displayName ?? email;
}
