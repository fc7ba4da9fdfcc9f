import {runTriggers} from '../../functions/areas';
import {products} from '../../functions/core/collections';
import {plansArea} from '../../functions/plans/area';
import {promotions} from '../../functions/plans/collections';
import {quotePrice} from '../../models/money/quote';
import {serverAt} from '../support/clock';
import {addProduct, addSupplier, addUser, stored} from '../support/market';
import {anOrder} from '../support/orders';
import {act, refusalOf} from '../support/servers';

const GOLD = {plan: 'gold', planExpiresAt: Date.parse('2028-01-01')};

let server, supplier, product;

beforeEach(async () => {
  server = serverAt('2027-03-10T12:00:00-05:00');
  supplier = await addSupplier(server, GOLD);
  product = await addProduct(server, supplier, {currency: 'PEN'});
});

const promote = (fields, who = supplier) =>
  act(server, who, 'createPromotion', {
    productId: product.id,
    discountPct: 20,
    firstDay: '2027-03-15',
    lastDay: '2027-03-15',
    ...fields,
  });
const records = async () =>
  (await promotions(server).orderBy('startsAt').get()).docs.map(each =>
    each.data(),
  );
const copy = async () => (await stored(products(server), product)).promotion;
const sweep = () => plansArea.schedules.closePromotions.run(server);

test('in Lima, 20% off 10 PEN from 15 to 15 March covers that whole day, shown and frozen alike', async () => {
  const buyer = await addUser(server);
  await promote();
  const promoted = await stored(products(server), product);
  for (const [time, price] of [
    ['14T23:59', '10.00'],
    ['15T00:00', '8.00'],
    ['15T23:30', '8.00'],
    ['16T00:00', '10.00'],
  ]) {
    const now = server.setTime(`2027-03-${time}:00-05:00`);
    const {request} = await act(
      server,
      buyer,
      'sendRequest',
      anOrder(supplier, [[product, 1]]),
    );
    const shown = quotePrice(promoted, supplier, {
      currency: 'PEN',
      rates: {},
      now,
    });
    expect([time, shown.local, request.totalLocal]).toEqual([
      time,
      price,
      price,
    ]);
  }
});

test('a day on which the clocks skip midnight is still covered whole', async () => {
  supplier = await addSupplier(server, {...GOLD, timeZone: 'America/Santiago'});
  product = await addProduct(server, supplier);
  server.setTime('2024-09-01');
  await promote({firstDay: '2024-09-08', lastDay: '2024-09-08'});
  expect(await copy()).toMatchObject({
    startsAt: Date.parse('2024-09-08T04:00Z'),
    endsAt: Date.parse('2024-09-09T03:00Z'),
  });
});

test('a repeat makes one promotion, and a different one is refused', async () => {
  await Promise.all([promote(), promote()]);
  expect((await refusalOf(promote({discountPct: 30}))).code).toBe(
    'plans.refusals.alreadyPromoted',
  );
  expect(await records()).toHaveLength(1);
});

test('bad input is refused by its cause', async () => {
  const cheapest = await addProduct(server, supplier, {price: '0.01'});
  for (const [fields, code] of [
    [{discountPct: 0}, 'outOfRange'],
    [{discountPct: 91}, 'outOfRange'],
    [{discountPct: 12.5}, 'notWhole'],
    [{lastDay: '2027-03-14'}, 'endsBeforeStart'],
    [{firstDay: '2027-03-01', lastDay: '2027-03-09'}, 'endsInThePast'],
    [{lastDay: '2030-01-01'}, 'endsTooLate'],
    [{lastDay: '2027-04-31'}, 'invalidInput'],
    [{lastDay: 'soon'}, 'invalidInput'],
    [{productId: cheapest.id, discountPct: 90}, 'discountedToNothing'],
  ]) {
    expect((await refusalOf(promote(fields))).code).toContain(code);
  }
  expect(await records()).toEqual([]);
});

test("Free gets none, and nobody starts or ends another's", async () => {
  const [free, rival] = [
    await addSupplier(server),
    await addSupplier(server, GOLD),
  ];
  const {id: productId} = await addProduct(server, free);
  expect(
    (await refusalOf(promote({productId, plan: 'gold'}, free))).code,
  ).toContain('needsPaidPlan');
  expect((await refusalOf(promote({}, rival))).code).toContain('notFound');

  await promote();
  const [{id}] = await records();
  expect(
    (await refusalOf(act(server, rival, 'endPromotion', {id}))).code,
  ).toContain('notFound');
  expect(await copy()).toMatchObject({discountPct: 20});
});

test('ending early clears the product, and a repeat spares the next promotion', async () => {
  await promote();
  const [{id}] = await records();
  await act(server, supplier, 'endPromotion', {id});
  expect(await copy()).toBeNull();
  expect(await records()).toMatchObject([
    {endedBy: 'supplier', endsAt: server.now()},
  ]);

  await promote();
  await act(server, supplier, 'endPromotion', {id});
  expect(await copy()).toMatchObject({discountPct: 20});
});

test('the schedule clears what has ended, and not what came after it', async () => {
  await promote();
  server.setTime('2027-03-16T00:00:00-05:00');
  await promote({discountPct: 30, lastDay: '2027-03-16'});
  await sweep();
  expect(await records()).toMatchObject([
    {endedBy: 'calendar'},
    {endedBy: null, firstDay: '2027-03-16'},
  ]);
  expect(await copy()).toMatchObject({discountPct: 30});

  server.setTime('2027-03-17T00:01:00-05:00');
  await sweep();
  expect(await copy()).toBeNull();
});

test('deleting the product ends its promotion', async () => {
  await promote();
  const before = await stored(products(server), product);
  await act(server, supplier, 'deleteProducts', {ids: [product.id]});
  await runTriggers(server, 'productWritten', {id: product.id, before});
  expect(await records()).toMatchObject([{endedBy: 'deletion'}]);
});
