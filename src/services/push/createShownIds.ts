import { z } from 'zod';

import type { Persistence } from '../persistence/createPersistence';

const KEY = 'push/shown';
const format = { version: 1, schema: z.array(z.string()) };

/** The notifications that have been shown and that the server may still list. */
export interface ShownIds {
  list: () => Promise<string[]>;
  /** Resolves once the ids are on disk. */
  add: (ids: string[]) => Promise<void>;
  remove: (id: string) => Promise<void>;
}

export function createShownIds(persistence: Persistence): ShownIds {
  let shownIds: string[] | undefined;

  async function list(): Promise<string[]> {
    shownIds ??= (await persistence.read(KEY, format)) ?? [];
    return shownIds;
  }

  async function save(ids: string[]): Promise<void> {
    shownIds = ids;
    persistence.write(KEY, format, ids);
    await persistence.flush();
  }

  return {
    list,
    add: async ids => save([...(await list()), ...ids]),
    remove: async id => save((await list()).filter(shownId => shownId !== id)),
  };
}
