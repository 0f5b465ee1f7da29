import { dequal } from 'dequal';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { createTimeZone, type TimeZone } from '../domain/wallClock';
import type { Municipality } from '../services/api/generated';
import { zMunicipality } from '../services/api/generated/zod.gen';
import type { Core } from './createCore';
import { persistState } from './persistStore';

interface MunicipalityState {
  /** Undefined until the first sync. */
  municipality?: Municipality;
  /** The municipality's zone; the phone's until the first sync. */
  timeZone: TimeZone;
}

export type MunicipalityStore = StoreApi<MunicipalityState>;

export function createMunicipalityStore({
  api,
  lifecycle,
  persistence,
}: Pick<Core, 'api' | 'lifecycle' | 'persistence'>): MunicipalityStore {
  const store = createStore<MunicipalityState>(() => ({ timeZone: createTimeZone(undefined) }));

  store.subscribe(({ municipality }, previousState) => {
    if (municipality?.timeZone !== previousState.municipality?.timeZone) {
      store.setState({ timeZone: createTimeZone(municipality?.timeZone) });
    }
  });

  lifecycle.restore.subscribe(() =>
    persistState(persistence, store, {
      key: 'municipality',
      version: 1,
      schema: z.object({ municipality: zMunicipality.optional() }),
      select: ({ municipality }) => ({ municipality }),
    }),
  );

  lifecycle.sync.subscribe(async () => {
    const { data } = await api.getMunicipality();
    if (!dequal(data, store.getState().municipality)) {
      store.setState({ municipality: data });
    }
  });
  return store;
}
