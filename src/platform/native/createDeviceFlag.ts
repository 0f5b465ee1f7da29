import type { KeyValueStorage } from '../Storage';

/** A persistent flag that stays set until the app is uninstalled. */
export interface DeviceFlag {
  get: () => Promise<boolean>;
  set: () => Promise<void>;
}

export function createDeviceFlag(storage: KeyValueStorage, key: string): DeviceFlag {
  return {
    get: async () => (await storage.getMany([key]))[key] === 'true',
    set: () => storage.setMany({ [key]: 'true' }),
  };
}
