import {dayIn} from '../../functions/core/calendar';
import {promotions} from '../../functions/plans/collections';
import {addDays} from '../../models/time';
import {onPlan, ownRate} from '../support/samples';
import {aTown} from '../support/town';
import {expect, test} from './fixtures';
import {asSupplier, requestOrder} from './steps';

test('a promotion is saved once through faults, reaches the buyer and the dashboard, and ends early', async ({
  open,
  server,
}) => {
  const town = await aTown(server);
  const {supplier} = await town.shop(
    {...onPlan('gold'), ...ownRate('3.8')},
    {name: 'Harina', stock: 5},
    {name: 'Aceite', price: '7.00'},
  );
  const records = async () =>
    (
      await promotions(server).where('supplierId', '==', supplier.id).get()
    ).docs.map(each => each.data());
  const lastDay = addDays(dayIn(supplier.timeZone, Date.now()), 20);
  const shop = await open(asSupplier(supplier));

  await test.step('the form outlives a restart and a lost reply', async () => {
    const openEditor = async () => {
      await shop.tab('Business');
      await shop.tap(/^Promotions/);
      await shop.tap('New promotion');
    };
    await expect(shop.heading('Steps to your first sale')).toBeVisible();
    await openEditor();
    await shop.fill('Discount', '95');
    await shop.tap('Save promotion');
    await expect(shop.text('Choose one.')).toBeVisible();
    await expect(shop.text('Enter a number from 1 to 90.')).toBeVisible();
    await shop.fill('Discount', '20');
    await shop.tap(/^Last day/);
    await shop.fill('Last day', lastDay);
    await shop.tap(/^Product:/);
    await shop.tap(/^Harina/);
    await expect(shop.text('30.40 PEN')).toBeVisible();

    await shop.restart();
    await openEditor();
    await expect(shop.text('30.40 PEN')).toBeVisible();
    shop.network.setAt(/createPromotion/, 'loseReplies');
    await shop.tap('Save promotion');
    await expect(shop.text(/^Can’t reach the server/)).toBeVisible();
    shop.network.set('up');
    await shop.tap('Save promotion');
    await expect(shop.text('Running')).toBeVisible();
    expect(await records()).toMatchObject([{discountPct: 20, lastDay}]);
  });

  const listing = server.db.doc(`listings/${(await records())[0].productId}`);
  await expect
    .poll(async () => (await listing.get()).get('hasPromotion'))
    .toBe(true);
  const buyer = await open({user: town.buyer});
  await test.step('the buyer finds it under Offers and orders at its price', async () => {
    await buyer.checkbox('Offers').click();
    await expect(buyer.text('30.40 PEN')).toBeVisible();
    await expect(buyer.text('Aceite')).toBeHidden();
    await requestOrder(buyer, 'Harina', 2);
    const viewed = server.db.doc(`users/${town.buyer.id}/viewMarks/recent`);
    await expect.poll(async () => (await viewed.get()).exists).toBe(true);
  });

  await test.step('the dashboard shows the request, the sale, the view and the stock', async () => {
    await shop.back();
    await shop.tab('Requests');
    await shop.radio(/^Accepted/).click();
    await shop.tab('Dashboard');
    await shop.tap(/^1 request is waiting/);
    await shop.tap(/Test Kitchen/);
    await shop.tap('Accept');
    await shop.tap('Mark fulfilled');
    await expect(shop.text('Fulfilled')).toBeVisible();
    await shop.back();
    await shop.tab('Dashboard');
    // The total, the day in the chart and the top product.
    await expect(shop.text('60.80 PEN')).toHaveCount(3);
    await expect(shop.text('100%')).toBeVisible();
    await expect(shop.heading('Steps to your first sale')).toBeHidden();

    await shop.tap('Restock Harina: 3 left');
    await shop.tap('+10');
    await shop.tap('Add to stock');
    await expect(shop.text('Restocked Harina')).toBeVisible();
    await expect(shop.text('Low stock')).toBeHidden();
    await expect(shop.heading('Low stock')).toBeHidden();
  });

  await test.step('ending it holds even when the reply is lost', async () => {
    await shop.tab('Business');
    await shop.tap(/^Promotions/);
    await shop.tap('End now: Harina');
    shop.network.setAt(/endPromotion/, 'loseReplies');
    await shop.tap('End promotion');
    await expect(shop.text(/^Can’t reach the server/)).toBeVisible();
    shop.network.set('up');
    await expect(shop.text(/^You ended it on/)).toBeVisible();
    await buyer.restart();
    await buyer.tap(/Harina/);
    await expect(buyer.text('10.00 USD')).toBeVisible();
  });
});
