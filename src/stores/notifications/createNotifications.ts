import { createPushGateway } from '../../services/push/createPushGateway';
import type { PushGateway } from '../../services/push/PushGateway';
import type { Core } from '../createCore';
import type { Waste } from '../directory/createWaste';
import type { News } from '../news/createNews';
import { createInboxStore, type InboxStore } from './createInboxStore';
import {
  createPreferenceStore,
  type PreferenceState,
  type PreferenceStore,
} from './createPreferenceStore';
import { createPushSync } from './createPushSync';
import { scheduleWasteReminders } from './scheduleWasteReminders';

export interface Notifications
  extends Pick<PushGateway, 'findDeviceId' | 'onOpen'>, Pick<PreferenceState, 'setTopicEnabled'> {
  preferences: PreferenceStore;
  inbox: InboxStore;
  /** Fetches and shows what is pending. Never rejects. */
  refresh: () => Promise<void>;
}

export function createNotifications(
  core: Core,
  { news, waste }: { news: News; waste: Waste },
  gateway: PushGateway = createDefaultGateway(core),
): Notifications {
  const preferences = createPreferenceStore(core);
  const inbox = createInboxStore(core);
  const { add, markRead } = inbox.getState();
  scheduleWasteReminders(core, waste, preferences);

  gateway.onReceive(notifications => {
    add(notifications);
    if (notifications.some(({ newsId }) => newsId)) {
      void news.refresh();
    }
  });
  news.store.subscribe(({ readIds: [newsId] }, previousState) => {
    if (newsId && newsId !== previousState.readIds[0]) {
      markRead({ newsId });
    }
  });

  return {
    preferences,
    inbox,
    refresh: createPushSync(core, gateway, preferences),
    setTopicEnabled: preferences.getState().setTopicEnabled,
    findDeviceId: gateway.findDeviceId,
    onOpen: handler =>
      gateway.onOpen(target => {
        markRead(target);
        handler(target);
      }),
  };
}

function createDefaultGateway(core: Core): PushGateway {
  return createPushGateway({
    ...core,
    getProfile: () => ({
      userId: core.session.getState().user?.id,
      villageId: core.settings.getState().villageId ?? undefined,
      language: core.getLanguage(),
    }),
  });
}
