import {Platform} from 'react-native';

const SETTINGS = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_APP_ID: 'app',
  FIREBASE_PROJECT_ID: 'demo-release',
  PRIVACY_URL: 'https://caserito.example/privacy',
  TERMS_URL: 'https://caserito.example/terms',
};

jest.mock('../../src/App', () => ({App: () => null}));
jest.mock('../../native/DeviceMap', () => ({DeviceMap: () => null}));
jest.mock('../../dev/billing/billingMenu', () => ({addBillingMenu() {}}));
// Only Firebase's phone build has it.
jest.mock('../../native/authPersistence', () => ({
  authPersistence: require('firebase/auth').inMemoryPersistence,
}));

function handedInBy(entry, settings) {
  jest.resetModules();
  jest.doMock('@env', () => settings, {virtual: true});
  const {AppRegistry} = require('react-native');
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require(`../../${entry}`);
  const [name, provide] = register.mock.lastCall;
  expect(name).toBe('Caserito');
  return provide()().props.services;
}

test('the release takes its project and links from the environment', () => {
  const {backend, links} = handedInBy('index', SETTINGS);
  expect(backend.auth.app.options).toEqual({
    apiKey: 'key',
    appId: 'app',
    projectId: 'demo-release',
  });
  expect(backend.auth.emulatorConfig).toBeNull();
  expect(links).toEqual({
    terms: SETTINGS.TERMS_URL,
    privacy: SETTINGS.PRIVACY_URL,
  });
});

test('a debug build needs no settings, and uses the emulators', () => {
  const {backend, media} = handedInBy('dev/phone', {});
  expect(backend.auth.emulatorConfig).toMatchObject({host: '127.0.0.1'});
  expect(media.urlFor('bodega/rice.png')).toBe(
    'http://127.0.0.1:5173/media/bodega/rice.png',
  );
});

test('Android has a map only with a key', () => {
  const hasMap = GOOGLE_MAPS_API_KEY =>
    handedInBy('index', {...SETTINGS, GOOGLE_MAPS_API_KEY}).MapSurface !== null;
  expect(hasMap('key')).toBe(true);
  expect(hasMap(undefined)).toBe(Platform.OS === 'ios');
});
