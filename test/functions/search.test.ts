import fc from 'fast-check';
import {runTriggers} from '../../functions/areas';
import {listings, products, suppliers} from '../../functions/core/collections';
import {syncAllListings} from '../../functions/listings/syncListings';
import {priceHistories} from '../../functions/priceHistory/recordPrice';
import {cellOf} from '../../models/geo/cells';
import {listingOf} from '../../models/listings/listing';
import {quoteOffer} from '../../models/listings/offer';
import {queryKeysOf} from '../../models/search/keys';
import {searchOffers} from '../../src/services/search.service';
import {
  addProduct,
  addSupplier,
  newTown,
  setRates,
  stored,
} from '../support/market';
import {aUser, onPlan, ownRate} from '../support/samples';
import {backendOf, isolatedServer} from '../support/servers';

const server = isolatedServer();
const here = {lat: -12.1, lng: -77.03};
const running = {discountPct: 10, startsAt: 0, endsAt: 9e12};
let backend;
let free;

const search = (text, fields, cursor) =>
  searchOffers(
    backend,
    {
      within: {cell: cellOf(here)},
      keys: queryKeysOf(text),
      category: null,
      currency: 'PEN',
      ...fields,
    },
    cursor,
  );
const namesOf = async (...asked) =>
  (await search(...asked)).offers.map(offer => offer.name);

beforeAll(async () => {
  backend = await backendOf(server, aUser());
  await setRates(server);
  free = await addSupplier(server, {...here, ...ownRate('3.8')});
  const diamond = await addSupplier(server, {...here, ...onPlan('diamond')});
  const far = await addSupplier(server, {lat: -16.4, lng: -71.5});
  await Promise.all([
    addProduct(server, free, {name: 'Sal de mesa'}),
    addProduct(server, free, {name: 'Salsa de soya', promotion: running}),
    addProduct(server, free, {name: 'Sal oculta', status: 'draft'}),
    addProduct(server, diamond, {
      name: 'Sal de Maras',
      promotion: {...running, endsAt: 1},
    }),
    addProduct(server, diamond, {name: 'Salmón fresco', category: 'seafood'}),
    addProduct(server, far, {name: 'Sal del sur'}),
    ...Array.from({length: 45}, (_, index) =>
      addProduct(server, index % 2 ? free : diamond, {
        name: `${index % 3 ? 'Papa' : 'Papaya'} lote ${index}`,
      }),
    ),
  ]);
  await syncAllListings(server);
});

test('whole words come before prefixes, and Diamond first within each', async () => {
  expect(await namesOf('sal')).toEqual([
    'Sal de Maras',
    'Sal de mesa',
    'Salmón fresco',
    'Salsa de soya',
  ]);
});

test('words match in any order, whole or begun', async () => {
  expect(await namesOf('SOYA sals')).toEqual(['Salsa de soya']);
  expect(await namesOf('fres salm')).toEqual(['Salmón fresco']);
});

test('the filters narrow and widen it', async () => {
  expect(await namesOf('sal', {category: 'seafood'})).toEqual([
    'Salmón fresco',
  ]);
  expect(await namesOf('', {promotionsOnly: true})).toEqual(['Salsa de soya']);
  expect(await namesOf('sur', {within: {country: 'PE'}})).toEqual([
    'Sal del sur',
  ]);
  expect(await namesOf('sal', {within: {supplierId: free.id}})).toEqual([
    'Sal de mesa',
    'Salsa de soya',
  ]);
});

test("each offer carries its own supplier's rate", async () => {
  const {offers} = await search('sal');
  expect(offers.map(offer => quoteOffer(offer, Date.now()).local)).toEqual([
    '37.50',
    '38.00',
    '37.50',
    '34.20',
  ]);
});

test.each([
  ['a search', 'papa', () => ({}), 45],
  ['a storefront', '', () => ({within: {supplierId: free.id}}), 24],
])(
  'the pages of %s hold every match once',
  async (_, text, fields, matches) => {
    const ids = [];
    let cursor;
    do {
      const page = await search(text, fields(), cursor);
      ids.push(...page.offers.map(offer => offer.id));
      cursor = page.next;
    } while (cursor);
    expect([ids.length, new Set(ids).size]).toEqual([matches, matches]);
  },
);

test('a listing matches its sources after repeated and reordered triggers', async () => {
  const edit = fc.constantFrom(
    ['supplierWritten', {plan: 'diamond'}],
    ['supplierWritten', {plan: 'free'}],
    ['supplierWritten', {published: false}],
    ['supplierWritten', {published: true}],
    ['supplierWritten', {lat: 10.5, lng: -66.9}],
    ['productWritten', {status: 'draft'}],
    ['productWritten', {status: 'published'}],
    ['productWritten', {name: 'Quinua', price: '7.00'}],
  );
  const histories = fc.array(fc.tuple(edit, fc.nat(), fc.nat()), {
    minLength: 2,
    maxLength: 5,
  });
  await fc.assert(
    fc.asyncProperty(histories, async history => {
      const supplier = await addSupplier(server, {
        ...newTown().point,
        country: 'VE',
      });
      const product = await addProduct(server, supplier);
      const deliveries = [
        {
          at: history[0][1] / 2,
          name: 'productWritten',
          change: {id: product.id, after: product},
        },
      ];
      for (const [[name, fields], ...times] of history) {
        const reference =
          name === 'productWritten'
            ? products(server).doc(product.id)
            : suppliers(server).doc(supplier.id);
        const before = (await reference.get()).data();
        await reference.update(fields);
        deliveries.push(
          ...times.map(at => ({
            at,
            name,
            change: {id: reference.id, before, after: {...before, ...fields}},
          })),
        );
      }
      for (const {name, change} of deliveries.sort((a, b) => a.at - b.at)) {
        await runTriggers(server, name, change);
      }
      const expected = listingOf(
        await stored(products(server), product),
        await stored(suppliers(server), supplier),
      );
      expect((await stored(listings(server), product)) ?? null).toEqual(
        expected,
      );
    }),
    {seed: 4, numRuns: 12},
  );
});

test("price history follows a published price, never a draft's, and goes with the product", async () => {
  const product = await addProduct(
    server,
    await addSupplier(server, {...newTown().point, country: 'VE'}),
  );
  const reference = products(server).doc(product.id);
  async function pricesAfter(write) {
    await write;
    await runTriggers(server, 'productWritten', {
      id: product.id,
      after: product,
    });
    return (await stored(priceHistories(server), product))?.points.map(
      point => point.price,
    );
  }
  expect(await pricesAfter()).toEqual(['10.00']);
  expect(await pricesAfter(reference.update({price: '9.00'}))).toEqual([
    '10.00',
    '9.00',
  ]);
  expect(
    await pricesAfter(reference.update({price: '1.00', status: 'draft'})),
  ).toEqual(['10.00', '9.00']);
  expect(await pricesAfter(reference.delete())).toBeUndefined();
});
