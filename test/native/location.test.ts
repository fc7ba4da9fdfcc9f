import {Platform} from 'react-native';
import Geolocation, {PositionError} from 'react-native-geolocation-service';
import {checkMultiple, requestMultiple} from 'react-native-permissions';
import {deviceLocation} from '../../native/deviceLocation';
import {POSITION_TIMEOUT_MS} from '../../src/ports/location';

const FOUND = {
  status: 'found',
  point: {lat: -12.12, lng: -77.03},
  withinMetres: 30,
};
const read = jest.spyOn(Geolocation, 'getCurrentPosition');

const answering = status => async permissions =>
  Object.fromEntries(permissions.map(permission => [permission, status]));

beforeEach(() => {
  checkMultiple.mockReset().mockImplementation(answering('denied'));
  requestMultiple.mockReset().mockImplementation(answering('granted'));
  read
    .mockReset()
    .mockImplementation(found =>
      found({coords: {latitude: -12.12, longitude: -77.03, accuracy: 30}}),
    );
});

test('asks for permission, then reads once within a time limit', async () => {
  expect(await deviceLocation.isAllowed()).toBe(false);
  expect(requestMultiple).not.toHaveBeenCalled();

  expect(await deviceLocation.readPosition('rough')).toEqual(FOUND);
  for (const permission of requestMultiple.mock.lastCall[0]) {
    expect(permission).toMatch(new RegExp(`^${Platform.OS}.*LOCATION`));
  }
  expect(read.mock.lastCall[2].timeout).toBe(POSITION_TIMEOUT_MS.rough);
});

test('only an exact position switches GPS on, and it is never an old one', async () => {
  await deviceLocation.readPosition('rough');
  expect(read.mock.lastCall[2].accuracy.android).toBe('balanced');
  await deviceLocation.readPosition('exact');
  expect(read.mock.lastCall[2]).toMatchObject({
    accuracy: {android: 'high', ios: 'nearestTenMeters'},
    maximumAge: 0,
  });
});

test('an approximate position is enough, and is not asked about again', async () => {
  checkMultiple.mockResolvedValue({
    'android.permission.ACCESS_COARSE_LOCATION': 'granted',
    'android.permission.ACCESS_FINE_LOCATION': 'denied',
  });
  expect(await deviceLocation.isAllowed()).toBe(true);
  expect(await deviceLocation.readPosition('rough')).toEqual(FOUND);
  expect(requestMultiple).not.toHaveBeenCalled();
});

test.each(['denied', 'blocked'])('%s is a refusal', async status => {
  requestMultiple.mockImplementation(answering(status));
  expect(await deviceLocation.readPosition('rough')).toEqual({
    status: 'refused',
  });
  expect(read).not.toHaveBeenCalled();
});

test.each([
  ['PERMISSION_DENIED', 'refused'],
  ['POSITION_UNAVAILABLE', 'unavailable'],
  ['TIMEOUT', 'unavailable'],
])('%s ends as %s', async (error, status) => {
  read.mockImplementation((_, fail) => fail({code: PositionError[error]}));
  expect(await deviceLocation.readPosition('rough')).toEqual({status});
});

test('never rejects', async () => {
  checkMultiple.mockRejectedValue(new Error('No activity'));
  requestMultiple.mockRejectedValue(new Error('No activity'));
  expect(await deviceLocation.isAllowed()).toBe(false);
  expect(await deviceLocation.readPosition('rough')).toEqual({
    status: 'unavailable',
  });
});
