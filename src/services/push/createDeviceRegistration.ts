import { dequal } from 'dequal';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import type { PlatformAdapters } from '../../platform/PlatformAdapters';
import { toApiError } from '../api/ApiError';
import type { BelfryApi, DeviceInput } from '../api/generated';
import type { Realtime } from '../realtime/createRealtime';

const CREDENTIALS_KEY = 'device';

const credentialsSchema = z.object({ deviceId: z.string(), deviceSecret: z.string() });

type DeviceCredentials = z.infer<typeof credentialsSchema>;

/** What the server should know of the device. The access token carries `userId`. */
export interface DeviceProfile extends Pick<DeviceInput, 'topics' | 'villageId' | 'language'> {
  userId?: string;
}

/** The parameters that address a device and prove its identity. */
export interface DeviceRequest {
  path: { id: string };
  headers: { 'Device-Secret': string };
}

export interface DeviceRegistration {
  /** Rejects while the keychain is locked, so that a second identity never replaces the first. */
  findCredentials: () => Promise<DeviceCredentials | undefined>;
  /**
   * Sends the profile unless the server has confirmed it since the launch. If the server holds
   * another secret for the device's id, it registers a new identity instead.
   */
  register: () => Promise<DeviceRequest>;
  /** Whether the server has confirmed the present profile. */
  isCurrent: () => boolean;
  /** Makes the next `register` send the profile even if it is unchanged. */
  invalidate: () => void;
}

interface DeviceRegistrationDependencies {
  adapters: PlatformAdapters;
  api: BelfryApi;
  realtime: Realtime;
  getProfile: () => DeviceProfile;
}

export function createDeviceRegistration({
  adapters: { operatingSystem, secureStorage },
  api,
  realtime,
  getProfile,
}: DeviceRegistrationDependencies): DeviceRegistration {
  let credentials: DeviceCredentials | undefined;
  let confirmedProfile: DeviceProfile | undefined;
  let socketDeviceId: string | undefined;

  async function findCredentials(): Promise<DeviceCredentials | undefined> {
    const text = credentials ? null : await secureStorage.get(CREDENTIALS_KEY);
    if (text) {
      credentials = credentialsSchema.parse(JSON.parse(text));
      bindSocket(credentials);
    }
    return credentials;
  }

  async function createCredentials(): Promise<DeviceCredentials> {
    const newCredentials = { deviceId: createUuid(), deviceSecret: createUuid() + createUuid() };
    await secureStorage.set(CREDENTIALS_KEY, JSON.stringify(newCredentials));
    credentials = newCredentials;
    return newCredentials;
  }

  function bindSocket(device: DeviceCredentials): void {
    if (device.deviceId !== socketDeviceId) {
      socketDeviceId = device.deviceId;
      realtime.setDevice(device);
    }
  }

  const isCurrent = (): boolean => dequal(confirmedProfile, getProfile());
  const invalidate = (): void => (confirmedProfile = undefined);

  async function sendProfile(device: DeviceCredentials): Promise<DeviceRequest> {
    const request = {
      path: { id: device.deviceId },
      headers: { 'Device-Secret': device.deviceSecret },
    };
    if (!isCurrent()) {
      // A request whose response is lost may still have changed the server's record.
      invalidate();
      const profile = getProfile();
      const { topics, villageId, language } = profile;
      // Without a vendor, the device's id is also its push token.
      const pushToken = device.deviceId;
      await api.putDevice({
        ...request,
        body: { pushToken, platform: operatingSystem, topics, villageId, language },
      });
      confirmedProfile = profile;
      bindSocket(device);
    }
    return request;
  }

  async function register(): Promise<DeviceRequest> {
    const device = (await findCredentials()) ?? (await createCredentials());
    try {
      return await sendProfile(device);
    } catch (error) {
      if (!isWrongSecretError(error)) {
        throw error;
      }
      return sendProfile(await createCredentials());
    }
  }

  return { findCredentials, register, isCurrent, invalidate };
}

export function isWrongSecretError(cause: unknown): boolean {
  const error = toApiError(cause);
  return error.kind === 'rejected' && error.code === 'wrong_device_secret';
}
