import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { zLanguage } from '../services/api/generated/zod.gen';
import type { Core } from './createCore';
import { persistState } from './persistStore';

const settingsSchema = z.object({
  language: z.enum(['system', ...zLanguage.options]),
  appearance: z.enum(['system', 'light', 'dark']),
  textScale: z.number().positive(),
  /** Null until the resident chooses a village. */
  villageId: z.string().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** The preferences of this phone, which need no account. Change them with `setState`. */
export type SettingsStore = StoreApi<Settings>;

export function createSettingsStore({
  lifecycle,
  persistence,
}: Pick<Core, 'lifecycle' | 'persistence'>): SettingsStore {
  const store = createStore<Settings>(() => ({
    language: 'system',
    appearance: 'system',
    textScale: 1,
    villageId: null,
  }));

  lifecycle.restore.subscribe(() =>
    persistState(persistence, store, {
      key: 'settings',
      version: 1,
      schema: settingsSchema,
      select: settings => settings,
    }),
  );
  return store;
}
