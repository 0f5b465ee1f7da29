import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { Permission } from 'react-native-permissions';
import { checkMultiple, PERMISSIONS, requestMultiple } from 'react-native-permissions';

import type { Location, PositionResult } from '../Location';

const POSITION_TIMEOUT_MS = 8000;
const MAX_POSITION_AGE_MS = 30_000;

function getPermissions(): Permission[] {
  // Android ignores a request for the fine location that lacks the coarse one.
  return Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];
}

function readPosition(enableHighAccuracy: boolean): Promise<PositionResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ status: 'located', position: { lat: coords.latitude, lng: coords.longitude } }),
      () => resolve({ status: 'unavailable' }),
      { enableHighAccuracy, timeout: POSITION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
    );
  });
}

async function requestPosition(): Promise<PositionResult> {
  const statuses = Object.values(await requestMultiple(getPermissions()));
  if (!statuses.includes('granted')) {
    return { status: statuses.includes('unavailable') ? 'unavailable' : 'denied' };
  }
  // High accuracy fails indoors, and on Android with the approximate permission alone.
  const precise = await readPosition(true);
  return precise.status === 'located' ? precise : readPosition(false);
}

export function createNativeLocation(): Location {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The alternative needs Google Play services.
    locationProvider: 'android',
  });

  return {
    hasPermission: async () =>
      Object.values(await checkMultiple(getPermissions())).includes('granted'),
    getCurrentPosition: () => requestPosition().catch(() => ({ status: 'unavailable' })),
  };
}
