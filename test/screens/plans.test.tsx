import {fireEvent, screen} from '@testing-library/react-native';
import {Linking, Platform} from 'react-native';
import {localBilling} from '../../dev/billing/localBilling';
import {countRequest} from '../../functions/statistics/countRequests';
import {addProduct, addRequest, addSupplier} from '../support/market';
import {openTab, renderApp, tap} from '../support/renderApp';
import {aSale} from '../support/sales';
import {aUser} from '../support/samples';
import {liveServer} from '../support/servers';

const server = liveServer();

test('a supplier sees their sales, buys Gold, and gets the paid figures', async () => {
  const supplier = await addSupplier(server);
  const product = await addProduct(server, supplier);
  const sale = await addRequest(
    server,
    aUser(),
    supplier,
    aSale([[product, 2]], {at: Date.now(), rate: 3.8}),
  );
  await countRequest(server, sale.id);
  await renderApp({
    user: supplier.owner,
    role: 'supplier',
    services: {billing: localBilling},
  });
  expect(
    await screen.findByText('Before conversion: 20.00 USD'),
  ).toBeOnTheScreen();
  fireEvent(await screen.findByTestId('chart'), 'layout', {
    nativeEvent: {layout: {width: 340}},
  });
  expect(
    await screen.findByLabelText('Day by day: Sales (PEN)'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Conversion')).toBeNull();

  await tap(/Views, conversion and trends/);
  await tap('Subscribe to Gold');
  expect(await screen.findByText('1 of 300 products')).toBeOnTheScreen();
  await tap('Back');
  expect(await screen.findByText('Conversion')).toBeOnTheScreen();
});

test("without billing, Plans says so and still leads to this phone's store", async () => {
  const {owner} = await addSupplier(server);
  jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderApp({user: owner, role: 'supplier'});
  await openTab('Business');
  await tap(/Plans/);
  expect(
    await screen.findByText(/Purchases aren’t available/),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/Subscribe/)).toBeNull();

  await tap(/Manage or cancel/);
  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringContaining(
      Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com',
    ),
  );
});
