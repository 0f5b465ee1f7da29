import type { Role, User } from '../../services/api/generated';
import type { Core } from '../createCore';
import { createManagedList, type ManagedListStore } from './createManagedList';

export interface PeopleQuery {
  search: string;
  filter: 'all' | 'staff' | 'blocked';
}

/** Each action rejects with the API's error. */
export interface People {
  list: ManagedListStore<User, PeopleQuery>;
  blockUser: (id: string, reason: string) => Promise<void>;
  unblockUser: (id: string) => Promise<void>;
  setRole: (id: string, role: Role) => Promise<void>;
}

export function createPeople(core: Core): People {
  const { api, session } = core;
  const list = createManagedList<User, PeopleQuery>(core, {
    getId: user => user.id,
    fetchPage: async ({ search, filter }, cursor, signal) =>
      (await api.listUsers({ query: { q: search || undefined, filter, cursor }, signal })).data,
  });
  const { putItems } = list.getState();

  return {
    list,
    async blockUser(id, reason) {
      putItems([(await api.blockUser({ path: { id }, body: { reason } })).data]);
    },
    async unblockUser(id) {
      putItems([(await api.unblockUser({ path: { id } })).data]);
    },
    async setRole(id, role) {
      const { data: user } = await api.setUserRole({ path: { id }, body: { role } });
      putItems([user]);
      // A maintainer can change their own role. The session ignores any other user.
      await session.getState().setUser(user);
    },
  };
}
