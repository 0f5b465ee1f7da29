import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { NotificationPermission } from '../../platform/Notifier';
import type { PushTopic } from '../../services/api/generated';
import { zPushTopic } from '../../services/api/generated/zod.gen';
import type { Core } from '../createCore';
import { persistState } from '../persistStore';

const NO_TOPICS: PushTopic[] = [];

const persistedSchema = z.object({
  /** Read it through `selectActiveTopics`. */
  topics: z.array(zPushTopic),
  /** `HH:MM` in the municipality's zone, on the day before a waste collection. */
  reminderTime: z.string(),
  isOfferDismissed: z.boolean(),
});

export interface PreferenceState extends z.infer<typeof persistedSchema> {
  permission: NotificationPermission;
  /** The resident can change the permission in the system settings at any time. */
  readPermission: () => Promise<void>;
  /** Shows the system prompt unless it has been answered. */
  requestPermission: () => Promise<void>;
  /** Turning a topic on also requests the permission. */
  setTopicEnabled: (topic: PushTopic, isEnabled: boolean) => Promise<void>;
}

export type PreferenceStore = StoreApi<PreferenceState>;

/** No topic is on before the system prompt has been answered. */
export function selectActiveTopics({ permission, topics }: PreferenceState): PushTopic[] {
  return permission === 'undetermined' ? NO_TOPICS : topics;
}

/** Undefined unless a reminder would be shown. */
export function selectWasteReminderTime(state: PreferenceState): string | undefined {
  const isEnabled = state.permission === 'granted' && state.topics.includes('waste');
  return isEnabled ? state.reminderTime : undefined;
}

export function createPreferenceStore({
  adapters: { notifier },
  lifecycle,
  persistence,
}: Core): PreferenceStore {
  const store = createStore<PreferenceState>((set, get) => ({
    topics: [...zPushTopic.options],
    reminderTime: '18:00',
    isOfferDismissed: false,
    permission: 'undetermined',

    readPermission: async () => set({ permission: await notifier.getPermission() }),
    requestPermission: async () => set({ permission: await notifier.requestPermission() }),
    async setTopicEnabled(topic, isEnabled) {
      const otherTopics = selectActiveTopics(get()).filter(activeTopic => activeTopic !== topic);
      set({ topics: isEnabled ? [...otherTopics, topic] : otherTopics });
      if (isEnabled && get().permission === 'undetermined') {
        await get().requestPermission();
      }
    },
  }));

  const { readPermission } = store.getState();
  lifecycle.restore.subscribe(readPermission);
  lifecycle.sync.subscribe(readPermission);
  lifecycle.backgroundSync.subscribe(readPermission);
  lifecycle.restore.subscribe(() =>
    persistState(persistence, store, {
      key: 'notification-preferences',
      version: 1,
      schema: persistedSchema,
      select: ({ topics, reminderTime, isOfferDismissed }) => ({
        topics,
        reminderTime,
        isOfferDismissed,
      }),
    }),
  );
  return store;
}
