import {screen} from '@testing-library/react-native';
import {addSupplier, addUser} from '../support/market';
import {openTab, renderApp, tap, type} from '../support/renderApp';
import {liveServer} from '../support/servers';

const server = liveServer();
const tabNames = () =>
  screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel);

test('sign-in starts empty, names what is wrong, and opens the buyer tabs', async () => {
  const user = await addUser(server);
  await renderApp();
  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('');

  await type('E-mail', 'not an address');
  await tap('Sign in');
  expect(await screen.findByText(/Enter an e-mail like/)).toBeOnTheScreen();

  await type('E-mail', ` ${user.email} `);
  await type('Password', user.password);
  await tap('Sign in');
  await screen.findByRole('tab', {name: 'Explore'});
  expect(tabNames()).toEqual([
    'Explore',
    'Map',
    'Lists',
    'Requests',
    'Profile',
  ]);
});

test('switching role changes the tabs', async () => {
  const {owner} = await addSupplier(server);
  await renderApp({user: owner, role: 'buyer'});
  await screen.findByRole('tab', {name: 'Explore'});
  await openTab('Profile');
  await tap(/Switch to supplier/);
  await screen.findByRole('tab', {name: 'Catalog'});
  expect(tabNames()).toEqual([
    'Dashboard',
    'Catalog',
    'Requests',
    'Business',
    'Profile',
  ]);
});
