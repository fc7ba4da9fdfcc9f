import {
  POSITION_TIMEOUT_MS,
  type LocationSource,
} from '../../src/ports/location';

export const browserLocation: LocationSource = {
  isAllowed: async () =>
    (await navigator.permissions.query({name: 'geolocation'})).state ===
    'granted',
  readPosition: precision =>
    new Promise(resolve => {
      // The browser's own timeout doesn't run while its question is open.
      setTimeout(
        () => resolve({status: 'unavailable'}),
        POSITION_TIMEOUT_MS[precision],
      );
      navigator.geolocation.getCurrentPosition(
        ({coords}) =>
          resolve({
            status: 'found',
            point: {lat: coords.latitude, lng: coords.longitude},
            withinMetres: coords.accuracy,
          }),
        error =>
          resolve({
            status:
              error.code === error.PERMISSION_DENIED
                ? 'refused'
                : 'unavailable',
          }),
        {enableHighAccuracy: precision === 'exact'},
      );
    }),
};
