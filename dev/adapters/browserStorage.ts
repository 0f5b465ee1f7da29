import type { KeyValueStorage, SecureStorage } from '../../src/platform/Storage';

const STORAGE_PREFIX = 'storage:';
const SECURE_STORAGE_PREFIX = 'keychain:';

export const browserStorage: KeyValueStorage = {
  getMany: keys =>
    Promise.resolve(
      Object.fromEntries(keys.map(key => [key, localStorage.getItem(STORAGE_PREFIX + key)])),
    ),
  setMany: entries =>
    // The executor turns an exceeded quota into a rejection.
    new Promise(resolve => {
      for (const [key, value] of Object.entries(entries)) {
        localStorage.setItem(STORAGE_PREFIX + key, value);
      }
      resolve();
    }),
  removeMany: keys =>
    Promise.resolve(keys.forEach(key => localStorage.removeItem(STORAGE_PREFIX + key))),
  getAllKeys: () =>
    Promise.resolve(
      Object.keys(localStorage)
        .filter(key => key.startsWith(STORAGE_PREFIX))
        .map(key => key.slice(STORAGE_PREFIX.length)),
    ),
};

export const browserSecureStorage: SecureStorage = {
  get: key => Promise.resolve(localStorage.getItem(SECURE_STORAGE_PREFIX + key)),
  set: (key, value) => Promise.resolve(localStorage.setItem(SECURE_STORAGE_PREFIX + key, value)),
  remove: key => Promise.resolve(localStorage.removeItem(SECURE_STORAGE_PREFIX + key)),
};
