import { dequal } from 'dequal';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { Notification } from '../../services/api/generated';
import { zNotification } from '../../services/api/generated/zod.gen';
import { getPushTarget, SUMMARY_ID } from '../../services/push/presentation';
import type { PushTarget } from '../../services/push/PushGateway';
import type { Core } from '../createCore';
import { persistState } from '../persistStore';

const MAX_ENTRY_COUNT = 100;

const entrySchema = zNotification.extend({ isRead: z.boolean() });

export type InboxEntry = z.infer<typeof entrySchema>;

export interface InboxState {
  /** Newest first. */
  entries: InboxEntry[];
  /** `notifications` is oldest first. One that is listed already is ignored. */
  add: (notifications: Notification[]) => void;
  /** Marks every entry that opens `target`, and removes it from the system's tray. */
  markRead: (target: PushTarget) => void;
  markAllRead: () => void;
}

export type InboxStore = StoreApi<InboxState>;

export function selectUnreadCount({ entries }: InboxState): number {
  return entries.filter(entry => !entry.isRead).length;
}

export function createInboxStore({ adapters, lifecycle, persistence }: Core): InboxStore {
  function removeFromTray(entries: InboxEntry[]): Promise<void> {
    return adapters.notifier.dismiss(entries.map(({ id }) => id));
  }

  const store = createStore<InboxState>((set, get) => {
    function markEntriesRead(entries: InboxEntry[]): void {
      if (entries.some(entry => !entry.isRead)) {
        set({
          entries: get().entries.map(entry =>
            entries.includes(entry) ? { ...entry, isRead: true } : entry,
          ),
        });
        void removeFromTray(entries);
      }
    }

    return {
      entries: [],
      add(notifications) {
        const { entries } = get();
        const newEntries = notifications
          .filter(({ id }) => !entries.some(entry => entry.id === id))
          .map(notification => ({ ...notification, isRead: false }));
        set({ entries: [...newEntries.reverse(), ...entries].slice(0, MAX_ENTRY_COUNT) });
      },
      markRead: target =>
        markEntriesRead(get().entries.filter(entry => dequal(getPushTarget(entry), target))),
      markAllRead() {
        markEntriesRead(get().entries);
        void adapters.notifier.dismiss([SUMMARY_ID]);
      },
    };
  });

  lifecycle.restore.subscribe(() =>
    persistState(persistence, store, {
      key: 'inbox',
      version: 1,
      schema: z.object({ entries: z.array(entrySchema) }),
      select: ({ entries }) => ({ entries }),
    }),
  );

  // A notification about a post was addressed to the account, and the summary may quote one.
  lifecycle.signOut.subscribe(async () => {
    const { entries } = store.getState();
    store.setState({ entries: entries.filter(entry => !entry.postId) });
    await removeFromTray(entries.filter(entry => entry.postId));
    await adapters.notifier.dismiss([SUMMARY_ID]);
  });
  return store;
}
