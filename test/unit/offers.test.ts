import fc from 'fast-check';
import {compareOffers} from '../../models/compare/compare';
import {offerOf, quoteOffer} from '../../models/listings/offer';
import {sortCheapestFirst} from '../../models/listings/search';
import {staleRateDay} from '../../models/money/conversion';
import {
  lowestOf,
  MAX_PRICE_POINTS,
  withPrice,
} from '../../models/priceHistory/priceHistory';
import {draftRequests} from '../../models/requests/draft';
import {matchesKeys, queryKeysOf, searchKeysOf} from '../../models/search/keys';
import {DAY, HOUR} from '../../models/time';
import {aProduct, ratesOf} from '../support/samples';

const anOffer = (fields, supplierId = 'one') =>
  offerOf(
    aProduct({id: supplierId}, {currency: 'PEN', ...fields}),
    'PEN',
    ratesOf(),
    null,
  );
const pack = (size, unit) => ({size, unit});

test.each([
  'Aceite de oliva extra virgen 500 ml',
  'Queso fresco Huacho 1,5 kilos',
  'Cebolla china',
  'Pollo entero y menudencia',
  'Nueces 250g',
  "Hellmann's mayonnaise",
  'Detergente en polvo',
  'Constructor __proto__ 3 m',
  'Гречка ядрица',
])('"%s" stays in the results at every letter typed', name => {
  const keys = searchKeysOf(name);
  const lost = Array.from(name, (_, end) => name.slice(0, end + 1)).filter(
    typed => !matchesKeys(keys, queryKeysOf(typed)),
  );
  expect(lost).toEqual([]);
});

test.each([
  ['limones', 'Limón'],
  ['nuez', 'Nueces'],
  ['uebo', 'Huevos'],
  ['poyo', 'Pollo'],
  ['keso', 'Queso'],
  ['berries', 'Berry mix'],
  ['eggs', 'Egg'],
  ['yogurt', 'Yogur'],
  ['harina pan', 'Harina P.A.N.'],
  ['kilo de arroz', 'Arroz'],
  ['huevos 30 unidades', 'Huevos x 30'],
  ['agua 1.5 litros', 'Agua 1,5 Lt'],
])('"%s" finds "%s" as a whole word', (typed, name) => {
  const {whole} = searchKeysOf(name);
  expect(queryKeysOf(typed).filter(key => !whole[key])).toEqual([]);
});

test.each([
  ['cocacola', 'Coca-Cola'],
  ['arroz 5 kg', 'Arroz', pack('5', 'kg')],
])('"%s" finds "%s"', (typed, ...product) => {
  expect(matchesKeys(searchKeysOf(...product), queryKeysOf(typed))).toBe(true);
});

test('a promotion never makes a product free', () => {
  const offer = anOffer({
    price: '0.04',
    promotion: {discountPct: 90, startsAt: 0, endsAt: 2},
  });
  expect(quoteOffer(offer, 1).local).toBe('0.01');
});

test('cheapest first goes by converted unit price, with what cannot be ranked last', () => {
  const offers = [
    anOffer({name: 'no rate', price: '0.01', currency: 'CUP'}),
    anOffer({name: 'no pack', price: '0.10', pack: null}),
    anOffer({name: 'litre', price: '1.00', pack: pack('1', 'l')}),
    anOffer({name: 'bag', price: '4.50'}),
    anOffer({name: 'dollars', price: '1.00', currency: 'USD'}),
    anOffer({name: 'sack', price: '180.00', pack: pack('50', 'kg')}),
  ];
  expect(sortCheapestFirst(offers, 0).map(offer => offer.name)).toEqual([
    'sack',
    'dollars',
    'bag',
    'litre',
    'no pack',
    'no rate',
  ]);
});

test('Compare leaves a price with no rate out of the ranking, and gives the saving', () => {
  expect(
    compareOffers([
      {price: null, pack: pack('1', 'l')},
      {price: '5.00', pack: pack('1', 'kg')},
      {price: '2.00', pack: pack('500', 'g')},
    ]),
  ).toEqual({
    basis: 'kg',
    unitPrices: [null, '5.00', '4.00'],
    cheapest: [2],
    saving: {amount: '1.00', percent: 20},
  });
});

test('requests are drafted by supplier and currency, in whole packs, 50 lines at most', () => {
  const rice = anOffer({price: '4.10'});
  const drafts = draftRequests(
    [
      {offer: rice, quantity: '1.25'},
      {offer: anOffer({currency: 'USD', price: '4.10'}), quantity: 3},
      {offer: rice, quantity: '1.25'},
      ...Array.from({length: 51}, () => ({
        offer: anOffer({price: '1.00'}, 'two'),
        quantity: 1,
      })),
    ],
    0,
  );
  expect(
    drafts.map(draft => [
      draft.supplierId,
      draft.lines.length,
      draft.totalLocal,
    ]),
  ).toEqual([
    ['one', 1, '12.30'],
    ['one', 1, '46.14'],
    ['two', 50, '50.00'],
    ['two', 1, '1.00'],
  ]);
});

describe('price history', () => {
  const product = aProduct({id: 'one'});

  test('stays bounded and keeps the lowest price, however often it changes', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({min: 100, max: 9999}), {
          minLength: 300,
          maxLength: 600,
        }),
        prices => {
          const history = prices.reduce(
            (known, price, step) =>
              withPrice(
                known,
                {...product, price: `${price}.00`},
                step * 3 * HOUR,
              ) ?? known,
            null,
          );
          expect(history.points.length).toBeLessThanOrEqual(MAX_PRICE_POINTS);
          expect(lowestOf(history.points).price).toBe(
            `${Math.min(...prices)}.00`,
          );
        },
      ),
      {seed: 2, numRuns: 10},
    );
  });

  test('drops what ended over 90 days ago, and starts over in another currency', () => {
    const history = [
      ['1.00', 0],
      ['5.00', 5],
      ['6.00', 100],
    ].reduce(
      (known, [price, day]) => withPrice(known, {...product, price}, day * DAY),
      null,
    );
    expect(history.points).toEqual([
      {price: '5.00', since: 10 * DAY},
      {price: '6.00', since: 100 * DAY},
    ]);
    expect(
      withPrice(history, {...product, currency: 'PEN'}, 101 * DAY).points,
    ).toHaveLength(1);
  });
});

test('a product with no pack size or no stock is left out of the ranking', () => {
  expect(
    compareOffers([
      {price: '4.50', pack: pack('1', 'kg')},
      {price: '180.00', pack: pack('50', 'kg')},
      {price: '2.00', pack: null},
      {price: '1.00', pack: pack('1', 'kg'), soldOut: true},
    ]),
  ).toMatchObject({basis: 'kg', cheapest: [1], saving: {amount: '0.90'}});
});

test('a market rate is stale once the next day’s is due', () => {
  const conversions = [
    {source: 'supplier'},
    {source: 'market', date: '2027-03-09'},
  ];
  const at = time => staleRateDay(conversions, Date.parse(time));
  expect(at('2027-03-10T07:59Z')).toBeUndefined();
  expect(at('2027-03-10T08:00Z')).toBe('2027-03-09');
});
