import type { ZodType } from 'zod';

import type { KeyValueStorage } from '../../platform/Storage';
import { createSerialTask } from '../../utils/createSerialTask';

/** The shape of a stored value. A release that changes `schema` raises `version`. */
export interface StorageFormat<Value> {
  version: number;
  schema: ZodType<Value>;
}

/** Versioned JSON over key-value storage. A value that does not match its format reads as absent. */
export interface Persistence {
  read: <Value>(key: string, format: StorageFormat<Value>) => Promise<Value | undefined>;
  /** Every value under `prefix`, by the rest of its key. Removes those that are unreadable. */
  readAll: <Value>(prefix: string, format: StorageFormat<Value>) => Promise<Record<string, Value>>;
  /** Queues a write; undefined removes the key. Writes of one tick share a transaction. */
  write: <Value>(key: string, format: StorageFormat<Value>, value: Value | undefined) => void;
  /** Resolves once all queued writes have been attempted. */
  flush: () => Promise<void>;
}

interface Envelope {
  version: number;
  value: unknown;
}

/** After `onWriteError`, the failed writes stay queued and go out with the next one. */
export function createPersistence(storage: KeyValueStorage, onWriteError: () => void): Persistence {
  let queue = new Map<string, Envelope>();

  const flush = createSerialTask(async () => {
    const batch = [...queue];
    queue = new Map();
    const updates = batch.filter(([, { value }]) => value !== undefined);
    const removals = batch.filter(([, { value }]) => value === undefined);
    try {
      if (removals.length > 0) {
        await storage.removeMany(removals.map(([key]) => key));
      }
      if (updates.length > 0) {
        const entries = updates.map(([key, envelope]) => [key, JSON.stringify(envelope)] as const);
        await storage.setMany(Object.fromEntries(entries));
      }
    } catch {
      queue = new Map([...batch, ...queue]);
      onWriteError();
    }
  });

  const write: Persistence['write'] = (key, { version }, value) => {
    queue.set(key, { version, value });
    void flush();
  };

  return {
    write,
    flush,
    async read(key, format) {
      const texts = await storage.getMany([key]);
      return decodeValue(texts[key], format);
    },
    async readAll<Value>(prefix: string, format: StorageFormat<Value>) {
      const keys = (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
      const texts = await storage.getMany(keys);
      const values: Record<string, Value> = {};
      for (const key of keys) {
        const value = decodeValue(texts[key], format);
        if (value === undefined) {
          write(key, format, undefined);
        } else {
          values[key.slice(prefix.length)] = value;
        }
      }
      return values;
    },
  };
}

function decodeValue<Value>(
  text: string | null | undefined,
  format: StorageFormat<Value>,
): Value | undefined {
  try {
    const { version, value } = JSON.parse(text ?? '') as Envelope;
    return version === format.version ? format.schema.parse(value) : undefined;
  } catch {
    return undefined;
  }
}
