import {GOODS} from '../../dev/market/goods';
import {pictureOf} from '../../dev/market/pictures';
import {listings, products} from '../../functions/core/collections';
import {newId} from '../support/samples';
import {aTown} from '../support/town';
import {expect, test} from './fixtures';
import {
  asSupplier,
  openRequest,
  requestOrder,
  finishRegistration,
  signUp,
} from './steps';

async function addPhoto(phone) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Gallery');
  await (
    await chooser
  ).setFiles({
    name: 'rice.png',
    mimeType: 'image/png',
    buffer: pictureOf(GOODS[0]),
  });
}

async function fillNewProduct(phone, name) {
  await phone.tab('Catalog');
  await phone.tap('Add product');
  await phone.fill('Name', name);
  await phone.fill('Price', '10');
  await phone.choose('Unit', 'kg');
  await phone.fill('Stock', '12');
}

test('from empty accounts: publish in dollars, order in soles, accept, and see the stock fall', async ({
  open,
  server,
}) => {
  const name = `Quinua ${parseInt(newId().slice(0, 8), 16)}`;
  const [seller, buyer] = await Promise.all([open(), open()]);
  await signUp(seller);
  await seller.toggle('I’m a supplier').click();
  await finishRegistration(seller, {
    name: 'Owner',
    country: 'PE',
    city: 'Lima',
  });
  await seller.fill('Business name', 'Granos Test');
  await seller.choose('Category', 'pantry');
  await seller.fill('Phone', '987 654 321');
  await seller.fill('Address', 'Av. Larco 345, Miraflores, Lima');
  await seller.choose('Price currency', 'USD');
  await seller.tap('Open my business');

  await seller.tab('Business');
  await seller.tap(/Currency settings/);
  await seller.fill('Your rate', '3.80');
  await expect(seller.toggle('Use my rate')).toBeChecked();
  await seller.tap('Save');
  await fillNewProduct(seller, name);
  await expect(seller.text('38.00 PEN')).toBeVisible();
  await addPhoto(seller);
  await expect(seller.text('Cover')).toBeVisible();
  await seller.tap('Publish');
  // A search isn't live, and a trigger writes the listing a moment later.
  await expect
    .poll(
      async () => (await listings(server).where('name', '==', name).get()).size,
    )
    .toBe(1);

  await signUp(buyer);
  await finishRegistration(buyer, {
    name: 'Cocina Test',
    country: 'PE',
    city: 'Lima',
  });
  await buyer.fill('Search products', name);
  await expect(
    buyer.button(new RegExp(`${name} 38.00 PEN`)).locator('img'),
  ).toHaveJSProperty('naturalWidth', 512);
  await requestOrder(buyer, `${name} 38.00`, 5);

  await openRequest(seller, 'Cocina Test');
  await expect(seller.text('190.00 PEN').first()).toBeVisible();
  await seller.tap('Accept');
  await seller.back();
  await seller.tab('Catalog');
  await expect(seller.text('7 in stock')).toBeVisible();
});

test('an editor opened at stock 12 and saved after 5 were sold leaves 7', async ({
  open,
  server,
}) => {
  const {supplier, product, current} = await (
    await aTown(server)
  ).shop({}, {stock: 12});
  const seller = await open(asSupplier(supplier));
  await seller.tab('Catalog');
  await seller.tap(/^Arroz extra/);
  await seller.fill('Description', 'Grano largo');
  await products(server).doc(product.id).update({stock: 7});
  await seller.tap('Save');
  await expect
    .poll(current)
    .toMatchObject({description: 'Grano largo', stock: 7});

  await seller.tap(/^Arroz extra/);
  await seller.fill('Stock', '17');
  await products(server).doc(product.id).update({stock: 4});
  await seller.tap('Save');
  await expect(seller.text(/Stock went from 7 to 4/)).toBeVisible();
  await expect(seller.field('Stock')).toHaveValue('14');
});

test('a price typed 1.250,50, reopened and saved twice, is still 1250.50', async ({
  open,
  server,
}) => {
  const {supplier, current} = await (await aTown(server)).shop({}, {});
  const seller = await open(asSupplier(supplier));
  await seller.tab('Catalog');
  for (const [label, text] of [
    ['Price', '1.250,50'],
    ['Description', 'one'],
    ['Description', 'two'],
  ]) {
    await seller.tap(/^Arroz extra/);
    await seller.fill(label, text);
    await seller.tap('Save');
  }
  await expect
    .poll(current)
    .toMatchObject({price: '1250.50', description: 'two'});

  await seller.tap(/^Arroz extra/);
  await seller.fill('Name', 'Edited first');
  await seller.tap('Delete product');
  await seller.tap('Delete');
  await expect(seller.heading('Catalog')).toBeVisible();
  expect(await current()).toBeUndefined();
});

test('a failed upload, a lost reply and a restart keep the draft and make one product', async ({
  open,
  server,
}) => {
  const {supplier} = await (await aTown(server)).shop({});
  const seller = await open(asSupplier(supplier));
  await fillNewProduct(seller, 'Lentejas');
  await seller.page.route('**/media/**', route => route.abort(), {times: 1});
  await addPhoto(seller);
  await expect(seller.text(/A photo didn’t upload/)).toBeVisible();
  await seller.tap('Retry upload');
  await expect(seller.text('Cover')).toBeVisible();

  await seller.restart();
  await seller.tab('Catalog');
  await seller.tap('Add product');
  await expect(seller.field('Name')).toHaveValue('Lentejas');
  seller.network.setAt(/createProduct/, 'loseReplies');
  await seller.tap('Save draft');
  await expect(seller.text(/^Can’t reach the server/)).toBeVisible();
  seller.network.set('up');
  await seller.tap('Save draft');
  await expect(seller.heading('Catalog')).toBeVisible();

  const {docs} = await products(server)
    .where('supplierId', '==', supplier.id)
    .get();
  expect(docs.map(each => each.data())).toMatchObject([
    {
      name: 'Lentejas',
      status: 'draft',
      photoKeys: [expect.stringContaining(supplier.id)],
    },
  ]);
});
