import type { Location } from '../../src/platform/Location';

const POSITION_TIMEOUT_MS = 10_000;

export const browserLocation: Location = {
  async hasPermission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'granted';
  },
  getCurrentPosition: () =>
    new Promise(resolve => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ status: 'located', position: { lat: coords.latitude, lng: coords.longitude } }),
        error =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { timeout: POSITION_TIMEOUT_MS },
      );
    }),
};
