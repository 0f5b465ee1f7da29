import { subMinutes } from 'date-fns/subMinutes';
import { dequal } from 'dequal';

import { listWasteReminders } from '../../domain/wasteReminders';
import type { ScheduledNotification } from '../../platform/Notifier';
import { getChannel } from '../../services/push/presentation';
import { createSerialTask } from '../../utils/createSerialTask';
import type { Core } from '../createCore';
import type { Waste } from '../directory/createWaste';
import { selectWasteReminderTime, type PreferenceStore } from './createPreferenceStore';

/** Android may fire a trigger this late. Replacing the schedule in that time would cancel it. */
const MAX_TRIGGER_DELAY_MINUTES = 60;

/** Keeps the system's triggers in step with the calendar, the village, the topic and the language. */
export function scheduleWasteReminders(
  { adapters, clock, i18n, lifecycle, municipality, settings }: Core,
  waste: Waste,
  preferences: PreferenceStore,
): void {
  /** False while the stores are being restored, when the schedule would be incomplete. */
  let hasStarted = false;
  let appliedSchedule: ScheduledNotification[] | undefined;

  /** Includes a reminder that is due but may not have fired yet. */
  async function buildSchedule(): Promise<ScheduledNotification[]> {
    const time = selectWasteReminderTime(preferences.getState());
    const { municipality: details, timeZone } = municipality.getState();
    const village = details?.villages.find(({ id }) => id === settings.getState().villageId);
    if (!time || !village) {
      return [];
    }
    await waste.restore();
    const since = subMinutes(clock.now(), MAX_TRIGGER_DELAY_MINUTES);
    const options = { villageId: village.id, time, timeZone, since };
    return listWasteReminders(waste.store.getState().collections, options).map(reminder => ({
      id: `waste-${reminder.date}`,
      title: i18n.t('notifications.wasteReminder.title', {
        types: reminder.types.map(type => i18n.t(`waste.types.${type}`)).join(', '),
      }),
      body: i18n.t('notifications.wasteReminder.body', { village: village.name }),
      channel: getChannel(i18n.t, 'waste'),
      data: { screen: 'waste' },
      showAt: reminder.showAt,
    }));
  }

  const applySchedule = createSerialTask(async () => {
    const schedule = await buildSchedule();
    const now = clock.now();
    if (!appliedSchedule && schedule.some(({ showAt }) => showAt <= now)) {
      // The triggers of the previous launch stay until the due one has had time to fire.
      appliedSchedule = schedule;
    }
    if (!dequal(schedule, appliedSchedule)) {
      await adapters.notifier.replaceScheduled(schedule.filter(({ showAt }) => showAt > now));
      appliedSchedule = schedule;
    }
  });

  /** A failed attempt is repeated by the next sync. */
  async function updateSchedule(): Promise<void> {
    if (hasStarted) {
      await Promise.allSettled([applySchedule()]);
    }
  }

  function startScheduling(): Promise<void> {
    hasStarted = true;
    return updateSchedule();
  }

  // The system holds a limited number of triggers, so each sync also extends the schedule.
  lifecycle.sync.subscribe(startScheduling);
  lifecycle.backgroundSync.subscribe(async () => {
    await Promise.all([startScheduling(), waste.refresh()]);
    await updateSchedule();
  });
  for (const store of [waste.store, municipality, settings, preferences]) {
    store.subscribe(() => void updateSchedule());
  }
}
