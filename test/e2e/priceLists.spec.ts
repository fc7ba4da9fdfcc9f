import {readFileSync} from 'node:fs';
import {storedCatalog} from '../support/catalogs';
import {addProduct, addSupplier, addUser, newTown} from '../support/market';
import {csvOf, listRows} from '../support/priceLists';
import {ownRate} from '../support/samples';
import {expect, test} from './fixtures';
import {chooseFile} from './steps';

async function startImport(phone, content) {
  await phone.tab('Catalog');
  await phone.tap('Add');
  await phone.tap('Import a price list');
  await chooseFile(phone, content);
}

test('a supplier imports a list, changes it and imports again, and a buyer finds the new price', async ({
  server,
  open,
}) => {
  const {point, city} = newTown();
  const supplier = await addSupplier(server, {...point, ...ownRate('4')});
  const phone = await open({user: supplier.owner, role: 'supplier'});
  const listWith = price =>
    `Lista semanal\nCódigo;Descripción;Precio;Al mayor\n001;Quinua roja 5 kg;12,00;${price}\n002;Piña;3,00;2,50\n003;Café;5,00;consultar`;

  await startImport(phone, '%PDF-1.7');
  await expect(phone.text(/That’s a PDF/)).toBeVisible();
  await chooseFile(phone, listWith('10,00'));
  await phone.choose('Price', {label: 'D · Al mayor'});
  await phone.tap('Preview');
  await expect(phone.text(/Enter the starting stock/)).toBeVisible();
  await phone.fill('Starting stock', '40');
  await phone.tap('Preview');
  await phone.radio('Problems (1)').click();
  await expect(phone.text('Row 5')).toBeVisible();
  await expect(phone.text('“consultar” isn’t a price.')).toBeVisible();
  expect(await storedCatalog(server, supplier)).toEqual([]);
  await phone.tap('Import 2 products');
  await phone.tap('View catalog');
  await expect(phone.radio('All (2)')).toBeVisible();

  await phone.restart();
  await startImport(phone, listWith('11,25'));
  await expect(phone.text('Price: 10.00 USD → 11.25 USD')).toBeVisible();
  await expect(phone.radio('Unchanged (1)')).toBeVisible();
  await phone.tap('Import 1 product');
  await expect(phone.text('Price list imported')).toBeVisible();

  const buyer = await open({user: await addUser(server, {city})});
  await expect(buyer.text('Piña')).toBeVisible();
  await buyer.page.getByRole('searchbox').fill('quinua');
  await expect(buyer.text('Piña')).toBeHidden();
  await expect(buyer.text('45.00 PEN')).toBeVisible();
  expect(await storedCatalog(server, supplier)).toHaveLength(2);
});

test("an import keeps to the plan's room, and a lost reply adds nothing twice", async ({
  server,
  open,
}) => {
  const supplier = await addSupplier(server, {published: false});
  const phone = await open({user: supplier.owner, role: 'supplier'});
  const file = csvOf(listRows(33));
  await startImport(phone, file);
  await phone.tap('Preview');
  await expect(
    phone.text(/room for 30 more, so the last 3 new products are left out/),
  ).toBeVisible();

  phone.network.setAt(/importProducts/, 'loseReplies');
  await phone.tap('Import 30 products');
  await expect(phone.text(phone.t('common.refusals.offline'))).toBeVisible();
  phone.network.set('up');
  await expect(phone.radio('Unchanged (30)')).toBeVisible();
  await expect(phone.button('Nothing to import')).toBeDisabled();
  expect(await storedCatalog(server, supplier)).toHaveLength(30);
});

test('an exported catalog imports back with no changes', async ({
  server,
  open,
}) => {
  const supplier = await addSupplier(server);
  await addProduct(server, supplier, {
    name: '=Piña',
    code: '007',
    status: 'draft',
  });
  const phone = await open({user: supplier.owner, role: 'supplier'});
  await phone.tab('Catalog');
  await phone.tap('Export');
  const download = phone.page.waitForEvent('download');
  await phone.tap('Export catalog');
  const file = readFileSync(await (await download).path());
  await phone.back();

  await startImport(phone, file);
  await phone.tap('Preview');
  await expect(
    phone.text('Your catalog is up to date with this file.'),
  ).toBeVisible();
  await expect(phone.text('=Piña')).toBeVisible();
});
