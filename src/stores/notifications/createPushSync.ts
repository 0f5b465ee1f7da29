import type { PushGateway } from '../../services/push/PushGateway';
import { createSerialTask } from '../../utils/createSerialTask';
import type { Core } from '../createCore';
import { selectActiveTopics, type PreferenceStore } from './createPreferenceStore';

/**
 * Registers the device and delivers its notifications whenever either may be out of date.
 * Returns the sync, which never rejects: what a failed one has missed is caught up by the next.
 */
export function createPushSync(
  { lifecycle, realtime, session, settings }: Core,
  gateway: PushGateway,
  preferences: PreferenceStore,
): () => Promise<void> {
  /** False while the stores are being restored, when the device's profile is incomplete. */
  let hasStarted = false;

  const registerAndDeliver = createSerialTask(async () => {
    // Registering with a session that is still locked in the keychain would detach the account.
    await session.getState().restore();
    const topics = selectActiveTopics(preferences.getState());
    gateway.setTopics(topics);
    // The server never learns of a phone that has neither a topic nor an account.
    if (topics.length > 0 || session.getState().user || (await gateway.findDeviceId())) {
      await gateway.register();
      await gateway.deliverPending();
    }
  });

  async function sync(): Promise<void> {
    if (hasStarted) {
      await Promise.allSettled([registerAndDeliver()]);
    }
  }

  function startSync(): Promise<void> {
    hasStarted = true;
    return sync();
  }

  // Reading the credentials before the first handshake spares the socket a second one.
  lifecycle.restore.subscribe(gateway.findDeviceId);
  lifecycle.sync.subscribe(startSync);
  lifecycle.backgroundSync.subscribe(startSync);
  realtime.onConnect(() => void sync());
  // The event only prompts a fetch, so every notification takes the same serialized path.
  realtime.onEvent('notification:new', () => void sync());

  session.subscribe(({ user }, previousState) => {
    if (user?.id !== previousState.user?.id) {
      void sync();
    }
  });
  settings.subscribe(({ villageId }, previousState) => {
    if (villageId !== previousState.villageId) {
      void sync();
    }
  });
  preferences.subscribe((state, previousState) => {
    if (selectActiveTopics(state) !== selectActiveTopics(previousState)) {
      gateway.setTopics(selectActiveTopics(state));
      void sync();
    }
  });
  return sync;
}
