import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import {inMemoryPersistence} from 'firebase/auth';
import {emulatedBackend} from '../../dev/stack/emulatedBackend';
import {App} from '../../src/App';
import {signIn} from '../../src/services/accounts.service';
import {testStack} from '../emulator/settings';
import {newId} from './samples';

// A wait may include Babel's first pass over a screen that loads on first use.
configure({asyncUtilTimeout: 60_000});

// The emulators answer when they will, so updates can't be wrapped in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

export async function tap(name) {
  const buttons = await screen.findAllByRole('button', {name, disabled: false});
  fireEvent.press(buttons.at(-1));
}
export const openTab = async name =>
  fireEvent.press(
    await screen.findByRole('tab', {name: new RegExp(`^${name}`)}),
  );
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** The whole app on the emulators. `services` replaces the device's parts. */
export async function renderApp({user, role = 'buyer', services} = {}) {
  await AsyncStorage.clear();
  const backend = emulatedBackend(testStack, inMemoryPersistence, {
    name: newId(),
  });
  if (user) {
    await signIn(backend, user);
  }
  const handedIn = {
    backend,
    billing: null,
    media: null,
    MapSurface: null,
    DayPicker: () => null,
    location: {
      isAllowed: async () => false,
      readPosition: async () => ({status: 'refused'}),
    },
    photos: {pick: async () => ({status: 'cancelled'})},
    files: {
      pick: async () => ({status: 'cancelled'}),
      save: jest.fn(async () => 'saved'),
    },
    system: {
      shareText: jest.fn(async () => 'shared'),
      openSettings: jest.fn(async () => {}),
    },
    links: {terms: null, privacy: null},
    ...services,
  };
  render(<App services={handedIn} />);
  if (role === 'buyer' && user?.roles.includes('supplier')) {
    await openTab('Profile');
    await tap(/Switch to buyer/);
  }
  return handedIn;
}
