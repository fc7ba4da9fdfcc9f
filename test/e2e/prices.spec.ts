import {
  currentRates,
  products,
  suppliers,
} from '../../functions/core/collections';
import {onPlan, ownRate} from '../support/samples';
import {aTown} from '../support/town';
import {expect, test} from './fixtures';
import {asSupplier} from './steps';

const pack = (size, unit = 'kg') => ({size, unit});

async function editRate(
  seller,
  edit = () => seller.toggle('Use my rate').click(),
) {
  await seller.tab('Business');
  await seller.tap(/Currency settings/);
  await edit();
  await seller.tap('Save');
}

test('check 3: 10 USD at a custom rate of 3.80 shows 38.00 PEN and "supplier rate"', async ({
  open,
  server,
}) => {
  const town = await aTown(server);
  const {supplier} = await town.shop({}, {});
  const seller = await open(asSupplier(supplier));
  await editRate(seller, () => seller.fill('Your rate', '38'));
  await expect(seller.heading('Is this rate right?')).toBeVisible();
  await seller.tap('Correct it');
  await seller.fill('Your rate', '3,80');
  await seller.tap('Save');
  await expect(seller.text('Your rate: 1 USD = 3.80 PEN')).toBeVisible();

  const buyer = await open({user: town.buyer});
  await buyer.tap(/Arroz extra 38.00 PEN 10.00 USD/);
  await expect(buyer.text('38.00 PEN')).toBeVisible();
  await expect(buyer.text(/1 USD = 3.80 PEN · supplier rate/)).toBeVisible();
});

test('check 4: with the custom rate off it shows 37.50 PEN and the rate date', async ({
  open,
  server,
}) => {
  const town = await aTown(server);
  const {supplier} = await town.shop(ownRate('3.8'), {});
  const buyer = await open({user: town.buyer});
  await buyer.tap(/Arroz extra 38.00 PEN/);
  await editRate(await open(asSupplier(supplier)));

  const {date} = (await currentRates(server).get()).data().rates.PEN;
  const day = new Date(date).toLocaleDateString('en', {
    dateStyle: 'medium',
    timeZone: 'UTC',
  });
  await expect(buyer.text('37.50 PEN')).toBeVisible();
  await expect(
    buyer.text(`1 USD = 3.75 PEN · market rate from ${day}`),
  ).toBeVisible();
  await buyer.back();
  await expect(buyer.button(/Arroz extra 37.50 PEN/)).toBeVisible();
});

test('with no rate only the original price shows, and no stock means no request', async ({
  open,
  server,
}) => {
  const town = await aTown(server, {localCurrency: 'CUP'});
  await town.shop({}, {stock: 0});
  const buyer = await open({user: town.buyer});
  await buyer.tap(/Arroz extra 10.00 USD.*Out of stock/);
  await expect(buyer.text(/No exchange rate from USD to CUP/)).toBeVisible();
  await expect(buyer.button('Request order')).toBeDisabled();
});

test('check 11: Compare highlights the cheaper converted price', async ({
  open,
  server,
}) => {
  const town = await aTown(server);
  await town.shop(ownRate('3.8'), {name: 'Rice in dollars'});
  await town.shop({}, {name: 'Rice in soles', price: '37.00', currency: 'PEN'});
  const buyer = await open({user: town.buyer});
  for (const name of [/Rice in dollars/, /Rice in soles/]) {
    await buyer.tap(name);
    await buyer.tap('Add to compare');
    await buyer.back();
  }
  await buyer.restart();
  await buyer.tap('Compare (2)');

  await expect(buyer.text('Cheapest per kg').locator('../..')).toContainText(
    'Rice in soles',
  );
  await expect(buyer.text(/saves 1.00 PEN per kg/)).toBeVisible();
  await buyer.tap('Remove Rice in soles');
  await expect(buyer.text('Cheapest per kg')).toBeHidden();
});

test('search forgives spelling, puts Diamond first unless by price, and is remembered', async ({
  open,
  server,
}) => {
  const town = await aTown(server);
  const inSoles = {currency: 'PEN', category: 'produce'};
  await town.shop(onPlan('diamond'), {
    ...inSoles,
    name: 'Cebolla roja',
    price: '3.00',
  });
  await town.shop(
    {name: 'Chacra Test'},
    {...inSoles, name: 'Cebolla blanca', price: '25.00', pack: pack('10')},
    {name: 'Sal'},
  );
  const buyer = await open({user: town.buyer});
  const cards = buyer.button(/ PEN/);

  await buyer.fill('Search products', 'seboyas');
  await expect(cards).toHaveText([/roja.*Diamond/, /blanca/]);
  await buyer.checkbox('Cheapest first').click();
  await expect(cards).toHaveText([/blanca.*2.50 PEN \/ kg/, /roja/]);

  await cards.first().click();
  await buyer.tap('View catalog');
  await buyer.tap('Add to favourites');
  await buyer.fill('Search this catalog', 'sal');
  await expect(cards).toHaveText([/Sal/]);
  await expect(buyer.button('Remove from favourites')).toBeVisible();
  await buyer.restart();
  await buyer.tap('seboyas');
  await buyer.radio('Drinks').click();
  await expect(buyer.text('No products match — try the map.')).toBeVisible();
  await buyer.tab('Profile');
  await buyer.tap('Favourite suppliers');
  await expect(buyer.button(/Chacra Test/)).toBeVisible();
});

test('a product shows its lowest recent price, and says when it goes off sale', async ({
  open,
  server,
}) => {
  const town = await aTown(server);
  const {supplier, product} = await town.shop({}, {price: '8.00'});
  await expect
    .poll(
      async () =>
        (await server.db.doc(`priceHistories/${product.id}`).get()).exists,
    )
    .toBe(true);
  await products(server).doc(product.id).update({price: '11.00'});
  const buyer = await open({user: town.buyer});
  await buyer.tap(/Arroz extra/);
  await expect(buyer.text('Lowest').locator('..')).toContainText('8.00 USD');

  await suppliers(server).doc(supplier.id).update({published: false});
  await expect(buyer.text('This product is no longer on sale')).toBeVisible();
});

test('a rate that was said to fail never lands over a later edit', async ({
  open,
  server,
}) => {
  const {supplier} = await (await aTown(server)).shop({});
  const seller = await open(asSupplier(supplier));
  seller.network.setFor(/:commit/, 'hang');
  await editRate(seller, () => seller.fill('Your rate', '3.9'));
  await seller.back();
  await expect(seller.text(/^That wasn’t saved/)).toBeVisible();

  await seller.network.recover();
  await seller.toggle('Visible to buyers').click();
  await expect(seller.toggle('Visible to buyers')).not.toBeChecked();
  await seller.network.deliverLate(/:commit/);
  expect(
    (await suppliers(server).doc(supplier.id).get()).data().customRate,
  ).toBeNull();
});

test('with no signal, a storefront still shows how to reach the supplier', async ({
  open,
  server,
}) => {
  const town = await aTown(server);
  await town.shop({}, {});
  const buyer = await open({user: town.buyer});
  await buyer.tap(/Arroz extra/);
  await expect(buyer.button('View catalog')).toBeVisible();
  await buyer.setOffline(true);
  await buyer.tap('View catalog');
  await expect(buyer.text(/^Nothing is saved here yet/)).toBeVisible();
  await expect(buyer.button('Call')).toBeEnabled();
});
