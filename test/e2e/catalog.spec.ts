import {storedCatalog} from '../support/catalogs';
import {addProduct, addSupplier} from '../support/market';
import {expect, test} from './fixtures';

async function openCatalog({server, open}, products) {
  const supplier = await addSupplier(server, {published: false});
  await Promise.all(
    products.map((fields, index) =>
      addProduct(server, supplier, {
        createdAt: Date.now() - index * 1000,
        ...fields,
      }),
    ),
  );
  const phone = await open({user: supplier.owner, role: 'supplier'});
  await phone.tab('Catalog');
  const storedOf = async field =>
    (await storedCatalog(server, supplier)).map(product => product[field]);
  return {phone, storedOf};
}

/** Listeners go on, so the list shows what each lost call did. */
const loseActionReplies = phone =>
  phone.network.setFor(/unpublishProducts|changeProducts/, 'loseReplies');

const plain = (name, fields) => ({name, pack: null, ...fields});

test('check 8: a Free supplier with 30 products who taps Add product is prompted to upgrade', async ({
  server,
  open,
}) => {
  const {phone} = await openCatalog(
    {server, open},
    Array.from({length: 30}, (_, index) =>
      plain(`Item ${index}`, {status: 'draft'}),
    ),
  );
  await expect(phone.text('30 of 30 products')).toBeVisible();
  await phone.tap('Add');
  await phone.tap('Add product');
  await expect(phone.text('Upgrade to add more products')).toBeVisible();
  await phone.tap('See plans');
  await expect(phone.heading('Plans')).toBeVisible();
});

test('a supplier searches, filters, restocks, publishes and deletes, and sees the catalog offline', async ({
  server,
  open,
}) => {
  const {phone, storedOf} = await openCatalog({server, open}, [
    plain('Azúcar', {code: 'AZ-77'}),
    plain('Café', {stock: 0}),
    plain('Sal', {status: 'draft', stock: 2}),
  ]);
  await phone.fill('Search by name or code', 'az-77');
  await expect(phone.text('Café')).toBeHidden();
  await expect(phone.text('Azúcar')).toBeVisible();
  await phone.tap('Clear');

  await phone.radio('Out of stock (1)').click();
  await phone.tap('Restock Café');
  await phone.tap('+24');
  await phone.tap('Add to stock');
  await expect(phone.radio('Out of stock (0)')).toBeVisible();
  await phone.tap('Show all products');
  await phone.toggle('Published: Sal').click();
  await expect(phone.radio('Drafts (0)')).toBeVisible();

  await phone.tap('Select products');
  await phone.tap('Select all');
  await phone.checkbox(/Sal/).click();
  await loseActionReplies(phone);
  await phone.tap('Unpublish');
  await expect(phone.text(phone.t('common.refusals.offline'))).toBeVisible();
  await expect(phone.text('2 selected')).toBeVisible();
  await expect(phone.radio('Drafts (2)')).toBeVisible();
  await phone.checkbox(/Café/).click();
  await phone.tap('Delete');
  await expect(phone.text('Delete 1 product?')).toBeVisible();
  await phone.tap('Delete');
  await expect(phone.radio('All (2)')).toBeVisible();
  expect(await storedOf('status')).toEqual(['draft', 'published']);

  phone.network.set('cut');
  await phone.restart();
  await phone.tab('Catalog');
  await expect(phone.text('24 in stock')).toBeVisible();
  await expect(phone.toggle('Published: Sal')).toBeDisabled();
});

test('a percentage is applied once, through lost replies and a restart', async ({
  server,
  open,
}) => {
  const {phone, storedOf} = await openCatalog({server, open}, [
    plain('Arroz'),
    plain('Sal', {price: '1.15'}),
  ]);
  await loseActionReplies(phone);
  async function raiseAll() {
    await phone.tap('Select products');
    await phone.tap('Select all');
    await phone.tap('Change prices');
    await phone.fill('Percentage', '7,5');
  }
  await raiseAll();
  for (let tries = 0; tries < 2; tries++) {
    await expect(phone.text('10.00 USD → 10.75 USD')).toBeVisible();
    await phone.tap('Change 2 prices');
    await expect(phone.text(phone.t('common.refusals.offline'))).toBeVisible();
  }

  phone.network.set('up');
  await phone.restart();
  await phone.tab('Catalog');
  await raiseAll();
  await expect(phone.text(/already changed 2 prices/)).toBeVisible();
  await phone.tap('Keep these prices');
  await expect(phone.text('2 prices changed')).toBeVisible();
  expect(await storedOf('price')).toEqual(['10.75', '1.24']);

  await raiseAll();
  await expect(phone.text('10.75 USD → 11.56 USD')).toBeVisible();
});
