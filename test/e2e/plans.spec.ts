import {grantLocalPlan} from '../../dev/billing/grantLocalPlan';
import {listings, products} from '../../functions/core/collections';
import {subscriptionsOf} from '../../functions/plans/collections';
import {createPromotion} from '../../functions/plans/promotions';
import {DAY, utcDayOf} from '../../models/time';
import {addSupplier, newTown, stored} from '../support/market';
import {addNumberedProducts, draftNames} from '../support/stocked';
import {expect, test} from './fixtures';

import {asSupplier} from './steps';

async function openFromBusiness(phone, name) {
  await phone.tab('Business');
  await phone.tap(new RegExp(`^${name}`));
}

test('check 9: Gold expires with 40 products published, and reopening unpublishes 10 and ends promotions', async ({
  open,
  server,
}) => {
  const supplier = await addSupplier(server, newTown().point);
  const phone = await open(asSupplier(supplier));
  await expect(phone.text('0.00 PEN')).toBeVisible();
  const app = phone.page.url();
  await phone.page.goto('about:blank');

  // While the app is closed, a month of Gold comes and goes.
  const then = {...server, now: () => Date.now() - 30.1 * DAY};
  await grantLocalPlan(then, supplier, 'gold', {renews: false});
  const catalog = await addNumberedProducts(then, supplier, 40);
  await createPromotion(then, supplier, {
    productId: catalog[39].id,
    discountPct: 20,
    firstDay: utcDayOf(then.now()),
    lastDay: utcDayOf(Date.now() + 9 * DAY),
  });
  expect(await draftNames(server, supplier)).toEqual([]);

  // The emulator would queue the app's call behind these products' triggers.
  const listed = listings(server).where('supplierId', '==', supplier.id);
  await expect
    .poll(async () => (await listed.get()).size, {timeout: 90_000})
    .toBe(40);

  await phone.page.goto(app);
  const notice = phone.text(
    'Your Gold plan ended, and you’re now on Free. Your 10 oldest products were unpublished, and are kept as drafts. 1 promotion ended.',
  );
  await expect(notice).toBeVisible();
  expect(await draftNames(server, supplier)).toEqual(
    catalog.slice(0, 10).map(({name}) => name),
  );
  expect((await stored(products(server), catalog[39])).promotion).toBeNull();

  phone.network.setAt(/dismissPlanChange/, 'loseReplies');
  await phone.tap('Got it');
  await expect(phone.text(/^Can’t reach the server/)).toBeVisible();
  phone.network.set('up');
  await expect(notice).toBeHidden();

  await phone.tab('Catalog');
  await expect(phone.radio('Drafts (10)')).toBeVisible();
  await openFromBusiness(phone, 'Promotions');
  await expect(
    phone.text('Promotions come with Gold and Diamond'),
  ).toBeVisible();
});

test('a purchase can be cancelled, fail, expire, be granted, be restored and end', async ({
  open,
  server,
}) => {
  const phone = await open(asSupplier(await addSupplier(server)));
  await openFromBusiness(phone, 'Plans');
  await expect(phone.text('US$9.99 a month')).toBeVisible();
  await expect(phone.text('Local billing')).toBeHidden();
  await phone.page.goto(`${phone.page.url()}#controls`);

  for (const [simulation, outcome] of [
    ['Cancel the next purchase', /^Purchase cancelled/],
    ['Fail the next purchase', /couldn’t complete the purchase/],
    ['Expire the next purchase', /has already expired/],
  ]) {
    await phone.tap(simulation);
    await phone.tap('Subscribe to Gold');
    await expect(phone.text(outcome)).toBeVisible();
    await expect(phone.text('0 of 30 products')).toBeVisible();
  }

  await phone.tap('Subscribe to Diamond');
  await expect(phone.text('0 products, with no limit')).toBeVisible();
  await expect(phone.text(/^Renews on/)).toBeVisible();
  await phone.tap('Restore purchases');
  await expect(phone.text('Your Diamond plan is restored')).toBeVisible();

  await phone.tap('Stop the plan renewing');
  await expect(phone.text(/^Ends on .* won’t renew/)).toBeVisible();
  await phone.tap('Expire the plan now');
  await expect(phone.text(/^Your Diamond plan ended/)).toBeVisible();
  await expect(phone.text('0 of 30 products')).toBeVisible();
});

test('a purchase that never reached the server completes at the next start', async ({
  open,
  server,
}) => {
  const supplier = await addSupplier(server);
  const held = async () =>
    (await subscriptionsOf(server, supplier.id).get()).size;
  const phone = await open(asSupplier(supplier));
  await openFromBusiness(phone, 'Plans');
  phone.network.setAt(/claimPurchase/, 'cut');
  await phone.tap('Subscribe to Gold');
  await expect(phone.text(/^Your purchase is saved/)).toBeVisible();
  const app = phone.page.url();
  await phone.page.goto('about:blank');
  expect(await held()).toBe(0);

  phone.network.set('up');
  await phone.page.goto(app);
  await expect(phone.text('Conversion')).toBeVisible();
  await openFromBusiness(phone, 'Plans');
  await expect(phone.button('Subscribe to Diamond')).toBeEnabled();
  expect(await held()).toBe(1);
});
