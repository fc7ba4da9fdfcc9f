import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {suppliers} from '../../functions/core/collections';
import {syncPin} from '../../functions/map/syncTiles';
import {moved} from '../../models/geo/point';
import {addSupplier, addUser, newTown, stored} from '../support/market';
import {pairOf, storedBodies} from '../support/messages';
import {openTab, renderApp, tap, type} from '../support/renderApp';
import {liveServer} from '../support/servers';

const server = liveServer();
const locationAt = point => ({
  isAllowed: async () => false,
  readPosition: jest.fn(async () => ({
    status: 'found',
    point,
    withinMetres: 30,
  })),
});

test('with no map, the list leads to a supplier and a message', async () => {
  const {point} = newTown();
  const user = await addUser(server);
  const supplier = await addSupplier(server, moved(point, 0, 2));
  await syncPin(server, supplier.id);
  const location = locationAt(point);
  await renderApp({user, services: {location}});

  await openTab('Map');
  await screen.findByText('2.0 km');
  expect(screen.getByText('Around your location')).toBeOnTheScreen();
  await tap(/Test Wholesale/);
  await screen.findByText(supplier.hours);
  await tap('Message');
  fireEvent(await screen.findByTestId('GC_WRAPPER'), 'layout', {
    nativeEvent: {layout: {width: 390, height: 700}},
  });
  await type('Write a message', ' Rice? ');
  await tap('Send');
  await waitFor(async () =>
    expect(await storedBodies(server, pairOf(user, supplier))).toEqual([
      'Rice?',
    ]),
  );
  expect(screen.getByText('Rice?')).toBeOnTheScreen();
  expect(location.readPosition).toHaveBeenCalledTimes(1);
});

test('with no map, the phone’s position places a business', async () => {
  const {point} = newTown();
  const supplier = await addSupplier(server, newTown().point);
  await renderApp({
    user: supplier.owner,
    role: 'supplier',
    services: {location: locationAt(point)},
  });
  await openTab('Business');
  await tap(/Business details|Edit/);
  await tap('Use my location');
  await screen.findByRole('button', {name: 'Use my location', busy: false});
  await tap('Save');
  await waitFor(async () =>
    expect(await stored(suppliers(server), supplier)).toMatchObject(point),
  );
});
