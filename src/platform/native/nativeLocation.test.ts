import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { checkMultiple, PERMISSIONS, requestMultiple } from 'react-native-permissions';

import { createNativeLocation } from './nativeLocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual<object>('react-native-permissions/mock'),
);

const getCurrentPosition = Geolocation.getCurrentPosition as jest.Mock;
const located = { status: 'located', position: { lat: 50.1, lng: 11.5 } };

function reportFix(onSuccess: (position: object) => void): void {
  onSuccess({ coords: { latitude: 50.1, longitude: 11.5 } });
}

function reportTimeout(_onSuccess: unknown, onError: (error: object) => void): void {
  onError({ code: 3 });
}

beforeEach(() => getCurrentPosition.mockImplementation(reportFix));
afterEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

it('returns the position as latitude and longitude', async () => {
  expect(await createNativeLocation().getCurrentPosition()).toEqual(located);
});

it('does not read the position when the permission is blocked', async () => {
  (requestMultiple as jest.Mock).mockResolvedValueOnce({
    [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]: 'blocked',
  });

  expect(await createNativeLocation().getCurrentPosition()).toEqual({ status: 'denied' });
  expect(getCurrentPosition).not.toHaveBeenCalled();
});

it('retries without high accuracy', async () => {
  getCurrentPosition.mockImplementationOnce(reportTimeout);

  expect(await createNativeLocation().getCurrentPosition()).toEqual(located);
  expect(getCurrentPosition).toHaveBeenLastCalledWith(
    expect.anything(),
    expect.anything(),
    expect.objectContaining({ enableHighAccuracy: false }),
  );
});

it('is unavailable when both attempts time out', async () => {
  getCurrentPosition.mockImplementation(reportTimeout);

  expect(await createNativeLocation().getCurrentPosition()).toEqual({ status: 'unavailable' });
});

it('accepts the approximate permission on Android, without a prompt', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  (checkMultiple as jest.Mock).mockResolvedValueOnce({
    [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]: 'denied',
    [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]: 'granted',
  });

  expect(await createNativeLocation().hasPermission()).toBe(true);
  expect(requestMultiple).not.toHaveBeenCalled();
});
