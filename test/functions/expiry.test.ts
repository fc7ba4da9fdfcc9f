import {grantLocalPlan} from '../../dev/billing/grantLocalPlan';
import {localReceipts} from '../../dev/billing/localReceipts';
import {products, suppliers} from '../../functions/core/collections';
import {promotions} from '../../functions/plans/collections';
import {settleDuePlans} from '../../functions/plans/expiry';
import {DAY, HOUR} from '../../models/time';
import {serverAt} from '../support/clock';
import {addSupplier, stored} from '../support/market';
import {act, refusalOf} from '../support/servers';
import {addNumberedProducts, draftNames} from '../support/stocked';

jest.spyOn(require('firebase-functions/logger'), 'warn').mockReturnValue();

async function business(plan, size, terms) {
  const server = serverAt('2027-03-01T12:00:00Z');
  const supplier = await addSupplier(server);
  const {expiresAt} = await grantLocalPlan(server, supplier, plan, terms);
  const catalog = await addNumberedProducts(server, supplier, size);
  const promoted = catalog.at(-1);
  await act(server, supplier, 'createPromotion', {
    productId: promoted.id,
    discountPct: 20,
    firstDay: '2027-03-01',
    lastDay: '2027-12-31',
  });
  return {
    server,
    supplier,
    expiresAt,
    oldest: count => catalog.slice(0, count).map(({name}) => name),
    state: async () => ({
      plan: (await stored(suppliers(server), supplier)).plan,
      drafts: await draftNames(server, supplier),
      promoted: (await stored(products(server), promoted)).promotion !== null,
    }),
  };
}

const UNTOUCHED = {plan: 'gold', drafts: [], promoted: true};

test.each([
  ['the schedule', settleDuePlans],
  [
    'opening the app',
    (server, supplier) => act(server, supplier, 'readPlan', {store: 'play'}),
  ],
  [
    'both at once',
    (server, supplier) =>
      Promise.all([
        settleDuePlans(server),
        act(server, supplier, 'readPlan', {store: 'play'}),
      ]),
  ],
])(
  '%s ends an expired plan, and the supplier is told until they dismiss it',
  async (_, settle) => {
    const {server, supplier, expiresAt, oldest, state} = await business(
      'gold',
      40,
      {renews: false},
    );
    server.setTime(expiresAt - 1);
    await settle(server, supplier);
    expect(await state()).toEqual(UNTOUCHED);

    server.setTime(expiresAt);
    await settle(server, supplier);
    expect(await state()).toEqual({
      plan: 'free',
      drafts: oldest(10),
      promoted: false,
    });
    expect((await promotions(server).get()).docs[0].data()).toMatchObject({
      endedBy: 'plan',
      endsAt: expiresAt,
    });
    expect(
      (await act(server, supplier, 'readPlan', {store: 'play'})).change,
    ).toEqual({
      from: 'gold',
      to: 'free',
      unpublished: 10,
      promotionsEnded: 1,
    });

    await act(server, supplier, 'dismissPlanChange');
    await act(server, supplier, 'dismissPlanChange');
    expect(
      (await act(server, supplier, 'readPlan', {store: 'play'})).change,
    ).toBeNull();
  },
);

test('a plan that the store has renewed goes on', async () => {
  const {server, supplier, expiresAt, state} = await business('gold', 40);
  server.setTime(expiresAt + 5 * DAY);
  await settleDuePlans(server);
  expect(await state()).toEqual(UNTOUCHED);
  expect((await stored(suppliers(server), supplier)).planExpiresAt).toBe(
    expiresAt + 30 * DAY,
  );
});

test('a store outage gets 48 hours, and the plan comes back with the store', async () => {
  const {server, supplier, expiresAt, state} = await business('gold', 40);
  server.receipts = {check: () => Promise.reject(new Error('503'))};
  server.setTime(expiresAt + 48 * HOUR - 1);
  await settleDuePlans(server);
  expect(await state()).toEqual(UNTOUCHED);

  server.advance(1);
  await settleDuePlans(server);
  expect((await state()).plan).toBe('free');

  server.receipts = localReceipts;
  await settleDuePlans(server);
  expect((await state()).plan).toBe('gold');
  expect(
    (await act(server, supplier, 'readPlan', {store: 'play'})).change
      .unpublished,
  ).toBe(10);
});

test('Diamond to Gold trims to 300 and keeps promotions', async () => {
  const {server, supplier, oldest, state} = await business('diamond', 303);
  await grantLocalPlan(server, supplier, 'gold');
  expect(await state()).toEqual({
    plan: 'gold',
    drafts: oldest(3),
    promoted: true,
  });
});

test('a run that is cut off after its first batch is resumed by the next', async () => {
  const {server, supplier, expiresAt, oldest, state} = await business(
    'gold',
    260,
    {renews: false},
  );
  server.setTime(expiresAt);
  const runTransaction = server.db.runTransaction.bind(server.db);
  const cut = jest
    .spyOn(server.db, 'runTransaction')
    .mockImplementationOnce(runTransaction)
    .mockRejectedValue(new Error('Cut off'));
  await expect(settleDuePlans(server)).rejects.toThrow('not settled');
  expect(await state()).toMatchObject({plan: 'gold', drafts: oldest(200)});

  cut.mockRestore();
  await settleDuePlans(server);
  expect(await state()).toEqual({
    plan: 'free',
    drafts: oldest(230),
    promoted: false,
  });
  expect(
    (await act(server, supplier, 'readPlan', {store: 'play'})).change,
  ).toMatchObject({
    unpublished: 230,
    promotionsEnded: 1,
  });
});

test('paid figures end at the expiry, before any schedule has run', async () => {
  const {server, supplier, expiresAt} = await business('gold', 1, {
    renews: false,
  });
  server.setTime(expiresAt);
  expect(
    await refusalOf(act(server, supplier, 'readDashboard', {period: 'year'})),
  ).toEqual({code: 'plans.refusals.needsPaidPlan'});
});

test('a step down is told from the plan just left, though an older one was never dismissed', async () => {
  const {server, supplier, expiresAt} = await business('gold', 1, {
    renews: false,
  });
  server.setTime(expiresAt);
  await settleDuePlans(server);
  for (const plan of ['diamond', 'gold']) {
    server.advance(HOUR);
    await grantLocalPlan(server, supplier, plan);
  }
  expect(
    (await act(server, supplier, 'readPlan', {store: 'play'})).change,
  ).toMatchObject({from: 'diamond', to: 'gold'});
});
