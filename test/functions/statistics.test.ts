import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {runTriggers} from '../../functions/areas';
import {products, requests, suppliers} from '../../functions/core/collections';
import {salesBookOf, viewsBookOf} from '../../functions/statistics/books';
import {countRequests} from '../../functions/statistics/countRequests';
import {addViews} from '../../functions/statistics/countView';
import {rebuildStatistics} from '../../functions/statistics/rebuild';
import {chunked} from '../../models/collections';
import {DELETED_PARTY, REQUEST_STATUSES} from '../../models/requests/request';
import {DAY, HOUR} from '../../models/time';
import {serverAt} from '../support/clock';
import {
  addProduct,
  addRequest,
  addSupplier,
  addUser,
  setRates,
} from '../support/market';
import {aSale} from '../support/sales';
import {aProduct, aRequest} from '../support/samples';
import {act, refusalOf} from '../support/servers';

const NOW = Date.parse('2027-03-12T12:00:00-05:00');
const GOLD = {plan: 'gold', planExpiresAt: NOW + 30 * DAY};

let server, buyer, supplier, rice, oil;

async function openShop() {
  supplier = await addSupplier(server, GOLD);
  rice = await addProduct(server, supplier, {name: 'Rice', currency: 'PEN'});
  oil = await addProduct(server, supplier, {name: 'Oil', price: '7.35'});
}

beforeEach(async () => {
  server = serverAt(NOW);
  buyer = await addUser(server);
  await openShop();
});

const dashboard = (period = 'week') =>
  act(server, supplier, 'readDashboard', {period});
const trigger = change => runTriggers(server, 'requestWritten', change);
const view = (who, {id}) => act(server, who, 'countView', {productId: id});

async function sell(wanted, daysAgo, fields) {
  const after = await addRequest(
    server,
    buyer,
    supplier,
    aSale(wanted, {at: NOW - daysAgo * DAY - HOUR, ...fields}),
  );
  await trigger({id: after.id, after});
  return after;
}

test('a sale fulfilled on 10 March at 20:30 in Lima is charted on the 10th', async () => {
  await sell([[rice, 3]], 4, {
    updatedAt: Date.parse('2027-03-10T20:30:00-05:00'),
  });
  const {points} = await dashboard();
  expect(points).toHaveLength(7);
  expect(
    points.filter(point => point.requests + point.fulfilled > 0),
  ).toMatchObject([
    {day: '2027-03-08', requests: 1, fulfilled: 0},
    {day: '2027-03-10', requests: 0, sales: {PEN: '30.00'}},
  ]);
});

test('statistics equal a recount after repeated and shuffled triggers, and after a rebuild', async () => {
  const order = fc.record({
    status: fc.constantFrom('fulfilled', 'fulfilled', ...REQUEST_STATUSES),
    hoursAgo: fc.integer({min: 1, max: 35 * 24}),
    hoursOpen: fc.nat(72),
    packs: fc.tuple(
      fc.integer({min: 1, max: 9999}),
      fc.integer({min: 1, max: 9999}),
    ),
  });
  const turns = fc.array(fc.nat(), {minLength: 48, maxLength: 48});
  const limaDay = instant =>
    new Date(instant - 5 * HOUR).toISOString().slice(0, 10);
  const cents = amount => Math.round(Number(amount ?? 0) * 100);
  const total = (items, figureOf) =>
    items.reduce((sum, each) => sum + figureOf(each), 0);

  async function play(orders, places) {
    server = serverAt(NOW);
    await openShop();
    const final = orders.map(({status, hoursAgo, hoursOpen, packs}) => {
      const at = NOW - hoursAgo * HOUR;
      return aRequest(
        buyer,
        supplier,
        aSale(
          [
            [rice, packs[0]],
            [oil, packs[1]],
          ],
          {at, status, createdAt: at - hoursOpen * HOUR},
        ),
      );
    });
    const changes = [];
    for (const after of final) {
      const before = await addRequest(server, buyer, supplier, {
        ...after,
        status: 'pending',
        updatedAt: after.createdAt,
      });
      const [sent, moved] = [
        {id: after.id, after: before},
        {id: after.id, before, after},
      ];
      if (places[changes.length] % 2) {
        await trigger(sent);
      }
      await requests(server).doc(after.id).set(after);
      changes.push(sent, sent, moved, moved);
    }
    const shuffled = [...changes.entries()].sort(
      ([a], [b]) => places[a] - places[b],
    );
    for (const [, change] of shuffled) {
      await trigger(change);
    }

    const shown = await dashboard('month');
    const sold = final.filter(
      each =>
        each.status === 'fulfilled' && limaDay(each.updatedAt) >= '2027-02-11',
    );
    expect(
      shown.points.map(point => [
        point.day,
        point.requests,
        cents(point.sales.PEN),
      ]),
    ).toEqual(
      Array.from({length: 30}, (_, index) =>
        limaDay(NOW - (29 - index) * DAY),
      ).map(day => [
        day,
        final.filter(each => limaDay(each.createdAt) === day).length,
        total(
          sold.filter(each => limaDay(each.updatedAt) === day),
          each => cents(each.totalSupplier),
        ),
      ]),
    );
    expect(shown.topProducts.find(({name}) => name === 'Oil')?.packs ?? 0).toBe(
      total(sold, each => each.lines[1].quantity),
    );
    expect(total(shown.topProducts, each => cents(each.sales.PEN))).toBe(
      cents(shown.totals.sales.PEN),
    );

    await rebuildStatistics(server);
    await trigger(changes[0]);
    expect(await dashboard('month')).toEqual(shown);
  }
  await fc.assert(
    fc.asyncProperty(
      fc.array(order, {minLength: 12, maxLength: 12}),
      turns,
      play,
    ),
    {seed: 5, numRuns: 3, endOnFailure: true},
  );
});

test('triggers that run at once, beside a rebuild, count each request once', async () => {
  const sales = await Promise.all(
    [1, 2].map(packs =>
      addRequest(
        server,
        buyer,
        supplier,
        aSale([[rice, packs]], {at: NOW - HOUR}),
      ),
    ),
  );
  await Promise.all(
    [...sales, ...sales]
      .map(after => trigger({id: after.id, after}))
      .concat(rebuildStatistics(server)),
  );
  expect((await dashboard()).totals).toMatchObject({
    requests: 2,
    sales: {PEN: '30.00'},
  });
});

test('a sale shows before its trigger has run', async () => {
  await addRequest(server, buyer, supplier, aSale([[rice, 1]], {at: NOW}));
  expect((await dashboard()).totals.sales).toEqual({PEN: '10.00'});
});

test('currencies stay apart, with no rate and after a change of currency', async () => {
  await setRates(server, {USD: '1', PEN: '3.75', VES: '50'});
  await sell([[rice, 1]], 9);
  await sell([[rice, 30]], 3);
  await suppliers(server).doc(supplier.id).update({localCurrency: 'VES'});
  await sell([[oil, 1]], 2, {supplierCurrency: 'VES', rate: 50});
  await sell([[oil, 2]], 2, {supplierCurrency: 'VES', rate: null});

  const {totals, topProducts, paid} = await dashboard();
  expect(totals.sales).toEqual({PEN: '300.00', VES: '367.50', USD: '14.70'});
  expect(totals.asPriced).toEqual({PEN: '300.00', USD: '22.05'});
  expect(topProducts).toMatchObject([
    {name: 'Rice', sales: {PEN: '300.00'}},
    {name: 'Oil', packs: 3, sales: {VES: '367.50', USD: '14.70'}},
  ]);
  expect(paid.changes).toMatchObject({sales: null, fulfilled: 200});
});

test('top products keep their order when their currency has no rate', async () => {
  const salt = await addProduct(server, supplier, {
    name: 'Salt',
    price: '73.50',
  });
  await sell([[oil, 1]], 1, {rate: null});
  await sell([[salt, 1]], 1, {rate: null});
  expect((await dashboard()).topProducts).toMatchObject([
    {name: 'Salt', share: 1},
    {name: 'Oil', share: expect.closeTo(0.1)},
  ]);
});

test("a view counts once a buyer, product and day, and never the owner's or a draft's", async () => {
  const another = await addUser(server);
  const draft = await addProduct(server, supplier, {status: 'draft'});
  await Promise.all([view(buyer, rice), view(buyer, rice)]);
  for (const [who, product] of [
    [buyer, oil],
    [another, rice],
    [supplier, rice],
    [buyer, draft],
    [buyer, {id: 'gone'}],
  ]) {
    await view(who, product);
  }
  server.setTime('2027-03-12T23:59:00-05:00');
  await view(buyer, rice);
  server.setTime('2027-03-13T00:00:00-05:00');
  await view(buyer, rice);
  await rebuildStatistics(server);

  const {points, paid} = await dashboard();
  expect(points.slice(-2).map(point => point.views)).toEqual([3, 1]);
  expect(paid.mostViewed).toMatchObject([
    {name: 'Rice', views: 3},
    {name: 'Oil', views: 1},
  ]);
});

test('a year is by month, against the same days a year earlier', async () => {
  for (const [packs, daysAgo] of [
    [2, 0],
    [1, 340],
    [50, 350],
    [2, 366],
  ]) {
    await sell([[rice, packs]], daysAgo);
  }
  await server.db.runTransaction(async transaction => {
    addViews(server, transaction, supplier.id, '2027-01-05', {[rice.id]: 8});
    addViews(server, transaction, supplier.id, '2026-01-05', {[rice.id]: 10});
  });
  await products(server).doc(rice.id).delete();

  const {points, topProducts, paid} = await dashboard('year');
  expect(points).toHaveLength(12);
  expect(points[0]).toMatchObject({day: '2026-04-01', sales: {PEN: '10.00'}});
  expect(topProducts).toMatchObject([{name: null, packs: 3}]);
  expect(paid.changes).toEqual({
    requests: 100,
    fulfilled: 100,
    sales: 50,
    views: -20,
    conversion: 15,
  });
});

test('Free is sent no paid figure', async () => {
  await suppliers(server)
    .doc(supplier.id)
    .update({plan: 'free', planExpiresAt: null});
  await view(buyer, rice);
  const {paid, totals, points} = await dashboard('month');
  expect(
    new Set([paid, totals.views, ...points.map(point => point.views)]),
  ).toEqual(new Set([null]));
  for (const period of ['quarter', 'year']) {
    expect((await refusalOf(dashboard(period))).code).toContain(
      'needsPaidPlan',
    );
  }
});

test("a buyer's deletion leaves the figures, and a deleted supplier gets none", async () => {
  const sale = await sell([[rice, 1]], 1);
  const open = await sell([[rice, 1]], 2, {status: 'accepted'});
  const figures = await dashboard();
  for (const [before, changes] of [
    [sale],
    [open, {status: 'cancelled', updatedAt: NOW}],
  ]) {
    const after = await addRequest(server, buyer, supplier, {
      ...before,
      ...changes,
      buyerId: DELETED_PARTY,
    });
    await trigger({id: after.id, before, after});
  }
  expect(await dashboard()).toEqual(figures);

  const business = suppliers(server).doc(supplier.id);
  await server.db.recursiveDelete(business);
  await trigger({id: sale.id, after: sale});
  await view(buyer, rice);
  expect(await business.listCollections()).toEqual([]);
});

test("5,000 products at the highest amounts fit Firestore's limits", async () => {
  const catalog = Array.from({length: 5000}, () =>
    aProduct(supplier, {id: randomUUID(), price: '9999999.00'}),
  );
  const sales = chunked(catalog, 50).map(some =>
    aRequest(
      buyer,
      supplier,
      aSale(
        some.map(product => [product, 9999]),
        {at: NOW - HOUR, rate: 1_000_000},
      ),
    ),
  );
  await countRequests(server, supplier.id, sales);
  await server.db.runTransaction(async transaction =>
    addViews(
      server,
      transaction,
      supplier.id,
      '2027-03-12',
      Object.fromEntries(catalog.slice(0, 400).map(({id}) => [id, 1])),
    ),
  );
  const viewSheet = viewsBookOf(server, supplier.id).sheets.doc('2027-03');
  const salesSheet = salesBookOf(server, supplier.id).sheets.doc('2027-03');
  const bytesOf = async sheet =>
    JSON.stringify((await sheet.get()).data()).length;
  expect(await bytesOf(salesSheet)).toBeLessThan(2 ** 20 / 2);
  expect(((await bytesOf(viewSheet)) / 400) * 5000).toBeLessThan(2 ** 20 / 2);
  expect((await dashboard()).totals.sales).toEqual({
    PEN: '499949950005000000000.00',
  });
});
