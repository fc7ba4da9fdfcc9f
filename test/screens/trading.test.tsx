import {screen, waitFor} from '@testing-library/react-native';
import {products, requests} from '../../functions/core/collections';
import {addRequest, stored} from '../support/market';
import {anOrder} from '../support/orders';
import {openTab, renderApp, tap, type} from '../support/renderApp';
import {ownRate} from '../support/samples';
import {liveServer} from '../support/servers';
import {aTown} from '../support/town';

const server = liveServer();
const media = {put: jest.fn(), urlFor: key => key, remove: jest.fn()};

async function openEditor(services) {
  const {supplier} = await (await aTown(server)).shop(ownRate('3.8'));
  const handedIn = await renderApp({
    user: supplier.owner,
    role: 'supplier',
    services,
  });
  await openTab('Catalog');
  await tap('Add product');
  return handedIn;
}

test('a buyer sees the supplier’s rate and sends a request', async () => {
  const town = await aTown(server);
  await town.shop(ownRate('3.8'), {});
  await renderApp({user: town.buyer});
  await tap(/Arroz extra/);
  expect(
    await screen.findByText(/1 USD = 3.80 PEN · supplier rate/),
  ).toBeOnTheScreen();
  await tap('Request order');
  await tap('Increase Quantity');
  expect(await screen.findByText('76.00 PEN')).toBeOnTheScreen();
  await tap('Send request');
  await waitFor(async () =>
    expect(
      (await requests(server).where('buyerId', '==', town.buyer.id).get()).size,
    ).toBe(1),
  );
});

test('a supplier accepts a request, and the stock falls', async () => {
  const town = await aTown(server);
  const {supplier, product} = await town.shop({}, {});
  await addRequest(server, town.buyer, supplier, {
    lines: anOrder(supplier, [[product, 5]]).lines,
  });
  await renderApp({user: supplier.owner, role: 'supplier'});
  await openTab('Requests');
  await tap(/Test Kitchen/);
  await tap('Accept');
  await screen.findByRole('button', {name: 'Mark fulfilled'});
  expect((await stored(products(server), product)).stock).toBe(15);
});

test('a refused camera links to the settings, and a photo over 5 MB is not uploaded', async () => {
  const pick = jest
    .fn()
    .mockResolvedValueOnce({status: 'refused'})
    .mockResolvedValueOnce({
      status: 'picked',
      photo: {uri: 'file:///a.jpg', bytes: 5 * 2 ** 20 + 1},
    });
  const {system} = await openEditor({media, photos: {pick}});
  await tap('Camera');
  await tap('Open settings');
  expect(system.openSettings).toHaveBeenCalledTimes(1);
  await tap('Gallery');
  expect(await screen.findByText(/That photo is over 5 MB/)).toBeOnTheScreen();
  expect(media.put).not.toHaveBeenCalled();
});

test('with no media store the editor says so and still prices', async () => {
  await openEditor();
  expect(await screen.findByText(/Photos aren’t available/)).toBeOnTheScreen();
  await type('Price', '4,10');
  expect(await screen.findByText('15.58 PEN')).toBeOnTheScreen();
});
