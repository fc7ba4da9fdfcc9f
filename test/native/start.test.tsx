import {readdirSync} from 'node:fs';
import {resolve} from 'node:path';
import {screen} from '@testing-library/react-native';
import {deviceServices} from '../../native/deviceServices';
import {loadPlaces} from '../../src/services/places.service';
import {addUser, newTown} from '../support/market';
import {renderApp} from '../support/renderApp';
import {liveServer} from '../support/servers';

jest.mock('@env', () => ({GOOGLE_MAPS_API_KEY: 'key'}), {virtual: true});

const PLACES = 'src/assets/places';
const HEAVY = [
  require.resolve('react-native-maps'),
  require.resolve('react-native-gifted-chat'),
  require.resolve('react-native-chart-kit'),
  ...readdirSync(PLACES)
    .filter(name => name.endsWith('.json'))
    .map(name => resolve(PLACES, name)),
];

const evaluated = () => HEAVY.filter(file => file in require.cache);

test('the map, chat, charts and places are not evaluated at start', async () => {
  const {MapSurface} = deviceServices;
  const user = await addUser(liveServer(), {city: newTown().city});
  await renderApp({user, services: {MapSurface}});
  await screen.findByText(/^No products match/);
  expect(evaluated()).toEqual([]);

  await loadPlaces('PE');
  expect(evaluated()).toEqual([resolve(PLACES, 'PE.json')]);
});
