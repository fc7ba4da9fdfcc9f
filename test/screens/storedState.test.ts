import AsyncStorage from '@react-native-async-storage/async-storage';
import {waitFor} from '@testing-library/react-native';
import {STATE_VERSION} from '../../src/features/persistence';
import {createAppStore} from '../../src/store';

const versions = Array.from({length: STATE_VERSION}, (_, index) => index + 1);

// Each file is what a phone held under that version. It is never edited.
test.each(versions)('what version %i stored opens whole', async version => {
  const slices = require(`./storedState/version${version}.json`);
  for (const [name, fields] of Object.entries(slices)) {
    const written = Object.entries({...fields, _persist: {version}}).map(
      ([field, value]) => [field, JSON.stringify(value)],
    );
    await AsyncStorage.setItem(
      `persist:${name}`,
      JSON.stringify(Object.fromEntries(written)),
    );
  }
  const {store, persistor} = createAppStore({});
  await waitFor(() => expect(persistor.getState().bootstrapped).toBe(true));
  expect(store.getState()).toMatchObject(slices);
});
