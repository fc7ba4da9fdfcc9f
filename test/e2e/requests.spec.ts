import {products, requests} from '../../functions/core/collections';
import {addRequest} from '../support/market';
import {anOrder} from '../support/orders';
import {aTown} from '../support/town';
import {expect, test} from './fixtures';
import {asSupplier, openRequest, requestOrder} from './steps';

const requestsOf = async (server, buyer) =>
  (await requests(server).where('buyerId', '==', buyer.id).get()).docs.map(
    each => each.data(),
  );

test('check 6: accepting 3 with a stock of 2 is blocked with a stock message', async ({
  open,
  server,
}) => {
  const town = await aTown(server);
  const {supplier, current} = await town.shop({}, {stock: 2});
  const [buyer, seller] = await Promise.all([
    open({user: town.buyer}),
    open(asSupplier(supplier)),
  ]);
  await requestOrder(buyer, 'Arroz extra', 3);

  await expect(
    seller.page.getByRole('tab', {name: 'Requests (1)'}),
  ).toBeVisible();
  await openRequest(seller, 'Test Kitchen');
  await seller.tap('Accept');
  await expect(
    seller.text(/Not enough stock of “Arroz extra”: 3 requested, 2 in stock/),
  ).toBeVisible();
  await expect(seller.text('Pending')).toBeVisible();
  expect((await current()).stock).toBe(2);

  await seller.tap('Restock');
  await seller.tap('+10');
  await seller.tap('Add to stock');
  await seller.tap('Accept');
  await seller.tap('Mark fulfilled');
  await expect(seller.text('Fulfilled')).toBeVisible();
  expect((await current()).stock).toBe(9);
  await buyer.back();
  await expect(
    buyer.page.getByRole('tab', {name: 'Requests (1)'}),
  ).toBeVisible();
});

test('check 7: a cancelled request is Cancelled for both, and cannot be accepted', async ({
  open,
  server,
}) => {
  const town = await aTown(server);
  const {supplier} = await town.shop({}, {});
  const [buyer, seller] = await Promise.all([
    open({user: town.buyer}),
    open(asSupplier(supplier)),
  ]);
  await requestOrder(buyer, 'Arroz extra', 1);
  await openRequest(seller, 'Test Kitchen');
  await expect(seller.button('Accept')).toBeVisible();

  await buyer.back();
  await openRequest(buyer, 'Test Wholesale');
  await buyer.tap('Cancel request');
  await buyer.confirm('Cancel request');
  await expect(buyer.text('Cancelled')).toBeVisible();
  await expect(seller.text('Cancelled')).toBeVisible();
  await expect(seller.button('Accept')).toBeHidden();
});

test('a price that moved is confirmed first', async ({open, server}) => {
  const town = await aTown(server);
  const {product} = await town.shop({}, {});
  const buyer = await open({user: town.buyer});
  await buyer.tap(/Arroz extra/);
  await buyer.tap('Request order');
  await products(server).doc(product.id).update({price: '12.00'});
  await buyer.button('Send request').dblclick();
  await expect(
    buyer.text(/Total: 37.50 PEN \(10.00 USD\) → 45.00 PEN \(12.00 USD\)/),
  ).toBeVisible();
  expect(await requestsOf(server, town.buyer)).toEqual([]);

  await buyer.tap('Send at the new price');
  await expect(buyer.field('Quantity')).toBeHidden();
  expect(await requestsOf(server, town.buyer)).toMatchObject([
    {totalLocal: '45.00'},
  ]);
});

test('a lost reply, a restart and a retry make one request, with its note', async ({
  open,
  server,
}) => {
  const town = await aTown(server);
  await town.shop({}, {});
  const buyer = await open({user: town.buyer});
  await buyer.tap(/Arroz extra/);
  await buyer.tap('Request order');
  await buyer.fill('Note', '<b>Before 9</b>');
  buyer.network.setAt(/sendRequest/, 'loseReplies');
  await buyer.tap('Send request');
  await expect(buyer.text(/^Can’t reach the server/)).toBeVisible();
  await expect(buyer.button('Send request')).toBeDisabled();

  buyer.network.set('up');
  await buyer.restart();
  await requestOrder(buyer, 'Arroz extra', 1);
  await expect(buyer.field('Quantity')).toBeHidden();
  expect(await requestsOf(server, town.buyer)).toMatchObject([
    {note: '<b>Before 9</b>'},
  ]);
});

test('an accept whose reply is lost lowers stock once', async ({
  open,
  server,
}) => {
  const town = await aTown(server);
  const {supplier, product, current} = await town.shop({}, {});
  await addRequest(server, town.buyer, supplier, {
    lines: anOrder(supplier, [[product, 5]]).lines,
  });
  const seller = await open(asSupplier(supplier));
  await openRequest(seller, 'Test Kitchen');
  seller.network.setFor(/:commit.*accepted/s, 'loseReplies');
  await seller.tap('Accept');
  await expect(seller.button('Mark fulfilled')).toBeEnabled();
  expect((await current()).stock).toBe(15);
});

test('a rejected request shows its reason, and can be shared and ordered again', async ({
  open,
  server,
}) => {
  const town = await aTown(server);
  const {supplier, product} = await town.shop({}, {});
  const [buyer, seller] = await Promise.all([
    open({
      user: town.buyer,
      permissions: ['clipboard-read', 'clipboard-write'],
    }),
    open(asSupplier(supplier)),
  ]);
  await requestOrder(buyer, 'Arroz extra', 2);
  await openRequest(seller, 'Test Kitchen');
  await seller.tap('Reject');
  await seller.tap('Reject request');
  await expect(seller.text('Fill this in.')).toBeVisible();
  await seller.tap('Closed that day');
  await seller.tap('Reject request');
  await products(server).doc(product.id).update({price: '9.00'});
  await expect(buyer.text('33.75 PEN')).toBeVisible();

  await buyer.back();
  await openRequest(buyer, 'Test Wholesale');
  await expect(buyer.text('Closed that day')).toBeVisible();
  await buyer.tap('Share');
  await expect
    .poll(() => buyer.page.evaluate(() => navigator.clipboard.readText()))
    .toContain('• 2 × Arroz extra · 1 kg: 75.00 PEN');
  await buyer.tap('Order again');
  await expect(buyer.text('Down 3.75 PEN')).toBeVisible();
  await buyer.tap('Send request');
  await expect(buyer.button(/Pending.*67.50 PEN/)).toBeVisible();
});

test('with the server silent, Explore and Requests keep their last results and nothing sends', async ({
  open,
  server,
}) => {
  const town = await aTown(server);
  const {supplier} = await town.shop({}, {});
  await addRequest(server, town.buyer, supplier);
  const buyer = await open({user: town.buyer});
  await expect(buyer.button(/37.50 PEN/)).toBeVisible();
  await openRequest(buyer, 'Test Wholesale');

  buyer.network.set('hang');
  await buyer.restart();
  await expect(buyer.text('Updating…')).toBeVisible();
  await buyer.tap(/37.50 PEN/);
  await expect(buyer.text(/^Offline: can’t reach/)).toBeVisible();
  await expect(buyer.button('Request order')).toBeDisabled();
  await buyer.back();
  await openRequest(buyer, 'Test Wholesale');
  await expect(buyer.button('Cancel request')).toBeDisabled();
  await expect(
    buyer.text('You’re offline. This needs a connection.'),
  ).toBeVisible();

  buyer.network.set('up');
  await expect(buyer.button('Cancel request')).toBeEnabled();
});

test('an order changed after a lost reply is not sent on top of the first unasked', async ({
  open,
  server,
}) => {
  const town = await aTown(server);
  await town.shop({}, {});
  const buyer = await open({user: town.buyer});
  buyer.network.setAt(/sendRequest/, 'loseReplies');
  await requestOrder(buyer, 'Arroz extra', 3);
  await expect(buyer.text(/^Can’t reach the server/)).toBeVisible();

  buyer.network.set('up');
  await buyer.fill('Quantity', '4');
  await buyer.tap('Send request');
  await expect(buyer.text(/3 × Arroz extra/)).toBeVisible();
  await buyer.tap('Keep only that one');
  await expect(buyer.button('Send request')).toBeHidden();
  expect(await requestsOf(server, town.buyer)).toMatchObject([
    {lines: [{quantity: 3}]},
  ]);
});
