import * as Keychain from 'react-native-keychain';

import { createFakeStorage } from '../../../test/fakes/fakeStorage';
import { createDeviceFlag } from './createDeviceFlag';
import { createNativeSecureStorage } from './nativeSecureStorage';

const mockEntries = new Map<string, string>();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getAllGenericPasswordServices: () => [...mockEntries.keys()],
  resetGenericPassword: ({ service }: { service: string }) => mockEntries.delete(service),
  getGenericPassword: jest.fn(
    ({ service }: { service: string }) =>
      mockEntries.has(service) && { password: mockEntries.get(service) },
  ),
  setGenericPassword: jest.fn((_username, password: string, { service }: { service: string }) =>
    mockEntries.set(service, password),
  ),
}));

function launchApp(flagStorage = createFakeStorage()) {
  return createNativeSecureStorage(createDeviceFlag(flagStorage, 'isInstalled'));
}

beforeEach(() => mockEntries.clear());

it('keeps a secret across a restart', async () => {
  const flagStorage = createFakeStorage();
  await launchApp(flagStorage).set('tokens', 'secret');

  expect(await launchApp(flagStorage).get('tokens')).toBe('secret');
});

it('drops the secrets of a previous installation', async () => {
  await launchApp().set('tokens', 'secret');

  expect(await launchApp().get('tokens')).toBeNull();
});

it('removes a secret', async () => {
  const storage = launchApp();
  await storage.set('tokens', 'secret');

  await storage.remove('tokens');

  expect(await storage.get('tokens')).toBeNull();
});

it('keeps its secrets when the installation flag is briefly unreadable', async () => {
  const flagStorage = createFakeStorage();
  await launchApp(flagStorage).set('tokens', 'secret');
  flagStorage.getMany.mockRejectedValueOnce(new Error('Database is locked'));
  const storage = launchApp(flagStorage);

  await expect(storage.get('tokens')).rejects.toThrow('Database is locked');
  expect(await storage.get('tokens')).toBe('secret');
});

it('rejects on a read error instead of reporting an absent secret', async () => {
  jest.mocked(Keychain.getGenericPassword).mockRejectedValueOnce(new Error('Keychain is locked'));

  await expect(launchApp().get('tokens')).rejects.toThrow('Keychain is locked');
});

it('stores secrets so that a locked phone can read them', async () => {
  await launchApp().set('tokens', 'secret');

  expect(jest.mocked(Keychain.setGenericPassword).mock.lastCall?.[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});
