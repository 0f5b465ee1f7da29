import type { KeyValueStorage, SecureStorage } from '../../src/platform/Storage';
import type { Mocked } from './Mocked';

type WithValues<Storage> = Mocked<Storage> & { values: Map<string, string> };

export type FakeStorage = WithValues<KeyValueStorage>;
export type FakeSecureStorage = WithValues<SecureStorage>;

export function createFakeStorage(): FakeStorage {
  const values = new Map<string, string>();
  return {
    values,
    getMany: jest.fn(keys =>
      Promise.resolve(Object.fromEntries(keys.map(key => [key, values.get(key) ?? null]))),
    ),
    setMany: jest.fn(entries => {
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
      return Promise.resolve();
    }),
    removeMany: jest.fn(keys => {
      keys.forEach(key => values.delete(key));
      return Promise.resolve();
    }),
    getAllKeys: jest.fn(() => Promise.resolve([...values.keys()])),
  };
}

export function createFakeSecureStorage(): FakeSecureStorage {
  const values = new Map<string, string>();
  return {
    values,
    get: jest.fn(key => Promise.resolve(values.get(key) ?? null)),
    set: jest.fn((key, value) => {
      values.set(key, value);
      return Promise.resolve();
    }),
    remove: jest.fn(key => {
      values.delete(key);
      return Promise.resolve();
    }),
  };
}
