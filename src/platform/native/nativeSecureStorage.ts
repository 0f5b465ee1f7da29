import * as Keychain from 'react-native-keychain';

import type { SecureStorage } from '../Storage';
import type { DeviceFlag } from './createDeviceFlag';

/** `isInstalled` is erased with the app, whereas iOS keeps its keychain entries. */
export function createNativeSecureStorage(isInstalled: DeviceFlag): SecureStorage {
  let cleanup: Promise<void> | undefined;

  async function removePreviousInstallation(): Promise<void> {
    if (await isInstalled.get()) {
      return;
    }
    for (const service of await Keychain.getAllGenericPasswordServices()) {
      await Keychain.resetGenericPassword({ service });
    }
    await isInstalled.set();
  }

  function waitForCleanup(): Promise<void> {
    cleanup ??= removePreviousInstallation().catch((error: unknown) => {
      cleanup = undefined;
      throw error;
    });
    return cleanup;
  }

  return {
    async get(key) {
      await waitForCleanup();
      const entry = await Keychain.getGenericPassword({ service: key });
      return entry ? entry.password : null;
    },
    async set(key, value) {
      await waitForCleanup();
      const result = await Keychain.setGenericPassword(key, value, {
        service: key,
        // Background tasks run while the phone is locked.
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`The keychain did not store ${key}`);
      }
    },
    async remove(key) {
      await Keychain.resetGenericPassword({ service: key });
    },
  };
}
