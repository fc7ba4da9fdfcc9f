import AsyncStorage from '@react-native-async-storage/async-storage';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {addList, storedLists} from '../support/lists';
import {addUser} from '../support/market';
import {openTab, renderApp, tap, type} from '../support/renderApp';
import {liveServer} from '../support/servers';

const server = liveServer();

afterEach(() => jest.restoreAllMocks());

test('an item counts against the budget, and reaches the server though storage fails', async () => {
  const user = await addUser(server);
  await addList(server, user, {budget: '100.00'});
  jest
    .spyOn(AsyncStorage, 'getAllKeys')
    .mockRejectedValueOnce(new Error('locked'));
  await renderApp({user});
  await openTab('Lists');
  expect(await screen.findByText(/couldn’t be read/)).toBeOnTheScreen();
  await tap('Try again');
  fireEvent.press(await screen.findByText('Market'));

  jest.spyOn(AsyncStorage, 'setMany').mockRejectedValue(new Error('full'));
  await type('New item', 'Aceite x3');
  await type('Price each', '40');
  await tap('Add item');
  expect(await screen.findByLabelText('Planned 120.00 PEN')).toBeOnTheScreen();
  expect(screen.getByLabelText('Remaining -20.00 PEN')).toBeOnTheScreen();
  await screen.findAllByText(/storage is full/);

  fireEvent.press(await screen.findByRole('checkbox', {name: 'Aceite'}));
  expect(await screen.findByLabelText('Bought 120.00 PEN')).toBeOnTheScreen();
  await waitFor(async () =>
    expect((await storedLists(server, user))[0].items).toMatchObject([
      {label: 'Aceite', quantity: '3', estPrice: '40.00', bought: true},
    ]),
  );
});
