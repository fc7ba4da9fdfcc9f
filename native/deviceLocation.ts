import {Platform} from 'react-native';
import Geolocation, {PositionError} from 'react-native-geolocation-service';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import {MINUTE} from '../models/time';
import {
  POSITION_TIMEOUT_MS,
  type LocationSource,
  type PositionOutcome,
  type Precision,
} from '../src/ports/location';

// Android blurs an approximate position by more than the map's smallest radius,
// so the user is offered both kinds. Either will do.
async function isGrantedBy(ask: typeof checkMultiple) {
  const answers = await ask(
    Platform.OS === 'ios'
      ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
      : [
          PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
          PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        ],
  );
  return Object.values(answers).includes(RESULTS.GRANTED);
}

const isAllowed = () => isGrantedBy(checkMultiple).catch(() => false);

// Asked for its best, iOS takes ten seconds even after a good fix.
const ACCURACY = {
  rough: {android: 'balanced', ios: 'hundredMeters'},
  exact: {android: 'high', ios: 'nearestTenMeters'},
} as const;

const readOnce = (precision: Precision) =>
  new Promise<PositionOutcome>(resolve =>
    Geolocation.getCurrentPosition(
      ({coords}) =>
        resolve({
          status: 'found',
          point: {lat: coords.latitude, lng: coords.longitude},
          withinMetres: coords.accuracy,
        }),
      ({code}) =>
        resolve({
          status:
            code === PositionError.PERMISSION_DENIED
              ? 'refused'
              : 'unavailable',
        }),
      {
        accuracy: ACCURACY[precision],
        // Both default to infinity.
        timeout: POSITION_TIMEOUT_MS[precision],
        maximumAge: precision === 'exact' ? 0 : MINUTE,
        // Android reads with whatever is switched on, and asks nothing more.
        showLocationDialog: false,
        forceRequestLocation: true,
      },
    ),
  );

export const deviceLocation: LocationSource = {
  isAllowed,
  async readPosition(precision) {
    try {
      return (await isAllowed()) || (await isGrantedBy(requestMultiple))
        ? await readOnce(precision)
        : {status: 'refused'};
    } catch {
      return {status: 'unavailable'};
    }
  },
};
