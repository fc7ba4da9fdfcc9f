import {screen} from '@testing-library/react-native';
import {addSupplier} from '../support/market';
import {openTab, renderApp, tap, type} from '../support/renderApp';
import {liveServer} from '../support/servers';

test('an odd decimal sign is asked about before anything is imported', async () => {
  const {owner} = await addSupplier(liveServer(), {published: false});
  const base64 = Buffer.from(
    'Precios en Bs\nProducto;Precio;Stock\nPiña;1,500;1\nSal;990,5;1',
  ).toString('base64');
  const pick = async () => ({status: 'picked', name: 'lista.csv', base64});
  await renderApp({user: owner, role: 'supplier', services: {files: {pick}}});
  await openTab('Catalog');
  await tap('Import a price list');
  await tap('Choose a file');
  await tap('Preview');
  expect(await screen.findByText('1,500.00 VES')).toBeOnTheScreen();
  await tap('Import 2 products');
  await tap('Yes, import');
  expect(await screen.findByText('Price list imported')).toBeOnTheScreen();
});

test('a list becomes a catalog, with its prices read as the supplier says', async () => {
  const {owner} = await addSupplier(liveServer(), {published: false});
  const base64 = Buffer.from('Producto;Precio\nPiña;2.500').toString('base64');
  const pick = jest
    .fn()
    .mockResolvedValueOnce({status: 'tooLarge'})
    .mockResolvedValueOnce({status: 'picked', name: 'lista.csv', base64});
  await renderApp({user: owner, role: 'supplier', services: {files: {pick}}});
  await openTab('Catalog');
  await tap('Import a price list');
  await tap('Choose a file');
  expect(await screen.findByText(/over 5 MB/)).toBeOnTheScreen();

  await tap('Choose a file');
  await type('Starting stock', '12');
  await tap('Preview');
  expect(await screen.findByText('2.50 USD')).toBeOnTheScreen();
  await tap('Read as 2500');
  await screen.findByText('2,500.00 USD');
  await tap('Import 1 product');
  await tap('View catalog');
  expect(
    await screen.findByRole('switch', {name: 'Published: Piña'}),
  ).toBeChecked();
  expect(screen.getByText('2,500.00 USD')).toBeOnTheScreen();
});
