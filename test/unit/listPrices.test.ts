import {offerOf} from '../../models/listings/offer';
import {
  changeOfTotal,
  checkPrices,
  linkedTo,
  offerIn,
} from '../../models/lists/prices';
import {
  editsAfterSending,
  reviewList,
  sentItemsOf,
} from '../../models/lists/review';
import {aList, itemFor} from '../support/lists';
import {aProduct, aSupplier, ownRate, ratesOf} from '../support/samples';

const NOW = 1000;
const supplier = aSupplier(ownRate('3.8'));
const anOffer = (fields, seller = supplier, currency = 'PEN') =>
  offerOf(
    {...aProduct(seller, fields), supplierName: seller.name},
    currency,
    ratesOf(),
    seller,
  );
const itemsOf = (...entries) =>
  aList(
    {},
    entries.map(([offer, fields]) =>
      itemFor(offer, supplier, {estPrice: '38.00', ...fields}),
    ),
  ).items;

test('a moved price or rate is added up by the quantities listed', () => {
  const offers = [
    anOffer(),
    anOffer({price: '11.00'}),
    anOffer({promotion: {discountPct: 10, startsAt: 0, endsAt: 2000}}),
  ];
  const {moves} = checkPrices(
    itemsOf([offers[0]], [offers[1], {quantity: '2.5'}], [offers[2]]),
    offers,
    NOW,
  );
  expect(moves.map(({after}) => after.estPrice)).toEqual(['41.80', '34.20']);
  const {way, amount} = changeOfTotal(moves);
  expect([way, amount.toFixed(2)]).toEqual(['up', '5.70']);
});

test('what is gone or out of stock is marked, and an estimate with no rate stands', () => {
  const [gone, out, noRate] = [
    anOffer(),
    anOffer({stock: 0, price: '1.00'}),
    anOffer({currency: 'BOB'}),
  ];
  const items = itemsOf([gone], [out], [noRate]);
  expect(checkPrices(items, [out, noRate], NOW)).toEqual({
    shortages: {[items[0].id]: 'gone', [items[1].id]: 'outOfStock'},
    moves: [],
  });
});

test('ten 1 kg packs become two when the pack grows to 5 kg, in the list and in its request', () => {
  const before = anOffer();
  const offers = [{...before, pack: {size: '5', unit: 'kg'}, price: '45.00'}];
  const items = itemsOf([before, {quantity: '10'}]);
  expect(checkPrices(items, offers, NOW).moves).toMatchObject([
    {after: {quantity: '2', estPrice: '171.00'}},
  ]);
  const {orders} = reviewList(items, {
    offers,
    sent: {},
    buyerId: 'ana',
    now: NOW,
  });
  expect(orders[0].draft.lines).toMatchObject([{quantity: 2}]);
});

test.each([
  ['PEN', supplier, '38.00'],
  ['PEN', undefined, null],
  ['USD', undefined, '10.00'],
  ['EUR', undefined, '9.20'],
  ['BOB', supplier, null],
])(
  'an offer seen in EUR is priced for a list in %s (%#)',
  (currency, loaded, expected) => {
    const offer = offerIn(
      currency,
      anOffer({}, supplier, 'EUR'),
      ratesOf(),
      loaded,
    );
    expect(linkedTo(offer, NOW).estPrice).toBe(expected);
  },
);

test('a review sends each item once, and says why it leaves one out', () => {
  const own = aSupplier();
  const [rice, out, mine, gone] = [
    anOffer(),
    anOffer({stock: 0}),
    anOffer({}, own),
    anOffer(),
  ];
  const items = itemsOf(
    [rice, {id: 'half', quantity: '1.5'}],
    [rice, {id: 'rejected'}],
    [rice, {id: 'resent'}],
    [rice, {id: 'bought', bought: true}],
    [rice, {id: 'notChosen'}],
    [rice, {id: 'notLinked', link: null}],
    [out, {id: 'outOfStock'}],
    [mine, {id: 'ownBusiness'}],
    [gone, {id: 'gone'}],
  );
  const {orders, leftOut} = reviewList(items, {
    offers: [rice, out, mine],
    sent: sentItemsOf([
      {id: 'b', createdAt: 2, status: 'pending', listItemIds: ['resent']},
      {
        id: 'a',
        createdAt: 1,
        status: 'rejected',
        listItemIds: ['rejected', 'resent'],
      },
    ]),
    buyerId: own.id,
    itemIds: items.map(({id}) => id).filter(id => id !== 'notChosen'),
    now: NOW,
  });
  expect(orders).toMatchObject([
    {
      items: [{id: 'half'}, {id: 'rejected'}],
      draft: {lines: [{quantity: 3}], totalLocal: '114.00'},
    },
  ]);
  expect(leftOut.map(({why}) => why)).toEqual(items.slice(3).map(({id}) => id));
});

test('after sending, an item has the packs and the price that were ordered', () => {
  const offer = anOffer({price: '11.00'});
  const items = itemsOf([offer, {quantity: '2.5'}]);
  const [{draft}] = reviewList(items, {
    offers: [offer],
    sent: {},
    buyerId: 'ana',
    now: NOW,
  }).orders;
  expect(
    editsAfterSending(items, {...draft, listItemIds: [items[0].id]}),
  ).toMatchObject([{quantity: '3', estPrice: '41.80'}]);
});
