/** Unencrypted storage that survives a restart. Keep each value under 1 MB. */
export interface KeyValueStorage {
  /** The result has an entry for each of `keys`, null where nothing is stored. */
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  /** Writes all `entries` in one transaction. */
  setMany: (entries: Record<string, string>) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
  getAllKeys: () => Promise<string[]>;
}

/** Encrypted storage for secrets, readable from background tasks. */
export interface SecureStorage {
  /** Null means absent. A rejection means unreadable for now, so it must not end a session. */
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}
