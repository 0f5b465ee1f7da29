import type { Session, User } from '../../src/services/api/generated';
import { buildId } from './buildId';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: buildId(),
    email: 'anna@example.org',
    displayName: 'Anna K.',
    role: 'resident',
    acceptsRules: true,
    receivesDigest: true,
    blocked: false,
    createdAt: '2026-06-01T08:00:00Z',
    ...overrides,
  };
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  return { accessToken: buildId(), refreshToken: buildId(), user: buildUser(), ...overrides };
}
