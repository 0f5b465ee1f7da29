import { useStore } from 'zustand';

import { useContainer } from '../../hooks/useContainer';
import { selectWasteReminderTime } from '../../stores/notifications/createPreferenceStore';

/** `HH:MM` on the evening before a collection, or undefined while reminders are off. */
export function useWasteReminderTime(): string | undefined {
  return useStore(useContainer().notifications.preferences, selectWasteReminderTime);
}
