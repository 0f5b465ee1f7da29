import type { StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { Persistence, StorageFormat } from '../services/persistence/createPersistence';

interface PersistStateOptions<State, Value> extends StorageFormat<Value> {
  key: string;
  select: (state: State) => Value;
}

/** Restores part of a store from one key, then writes that part whenever it changes. */
export async function persistState<State, Value extends Partial<State>>(
  persistence: Persistence,
  store: StoreApi<State>,
  { key, select, ...format }: PersistStateOptions<State, Value>,
): Promise<void> {
  const storedValue = await persistence.read(key, format);
  if (storedValue) {
    store.setState(storedValue);
  }

  store.subscribe((state, previousState) => {
    const value = select(state);
    if (!shallow(value, select(previousState))) {
      persistence.write(key, format, value);
    }
  });
}

interface PersistRecordOptions<State, Value> extends StorageFormat<Value> {
  prefix: string;
  /** The values to keep, by id. A value is written when its reference changes. */
  select: (state: State) => Record<string, Value>;
  restore: (values: Record<string, Value>) => Partial<State>;
}

/** Like `persistState`, with a key for each value, so that one change writes one key. */
export async function persistRecord<State, Value>(
  persistence: Persistence,
  store: StoreApi<State>,
  { prefix, select, restore, ...format }: PersistRecordOptions<State, Value>,
): Promise<void> {
  let storedValues = await persistence.readAll(prefix, format);
  store.setState(restore(storedValues));

  store.subscribe(state => {
    const values = select(state);
    for (const id of Object.keys({ ...storedValues, ...values })) {
      if (values[id] !== storedValues[id]) {
        persistence.write(prefix + id, format, values[id]);
      }
    }
    storedValues = values;
  });
}
