import fc from 'fast-check';
import {editsFor} from '../../models/basket/apply';
import {rankSuppliers} from '../../models/basket/market';
import {whyMissing} from '../../models/basket/need';
import {planBaskets} from '../../models/basket/plan';
import {offerOf} from '../../models/listings/offer';
import {sumItems} from '../../models/lists/totals';
import {sumMoney} from '../../models/money/decimal';
import {draftRequests} from '../../models/requests/draft';
import {enumerated, finish, solved} from '../support/basket';
import {aList, itemFor} from '../support/lists';
import {aProduct, aSupplier, LIMA, ownRate, ratesOf} from '../support/samples';

const money = max =>
  fc.bigInt({min: 100n, max}).map(cents => String(cents).replace(/..$/, '.$&'));
const kilos = size => ({size, unit: 'kg'});

const anOffer = (supplierId, fields, business = aSupplier()) =>
  offerOf(
    {...aProduct({id: supplierId}, {currency: 'PEN', ...fields}), ...LIMA},
    'PEN',
    ratesOf(),
    business,
  );

function plansFor(itemFields, offers) {
  const {items} = aList({}, itemFields);
  const offersByItem = Object.fromEntries(items.map(({id}) => [id, offers]));
  return {items, plans: finish(planBaskets(items, {offersByItem}, LIMA, 1))};
}

test('the solver agrees with brute force, with ties and with totals past 2^53', () => {
  const tables = fc
    .tuple(
      fc.integer({min: 1, max: 8}),
      fc.constantFrom(103n, 9999n, 10n ** 19n),
    )
    .chain(([items, dearest]) =>
      fc.array(
        fc.array(fc.option(money(dearest), {freq: 3}), {
          minLength: items,
          maxLength: items,
        }),
        {maxLength: 9},
      ),
    );
  fc.assert(
    fc.property(tables, fc.integer({min: 1, max: 3}), (costs, maxStops) => {
      expect(solved(costs, maxStops)).toEqual(enumerated(costs, maxStops));
    }),
    {seed: 7, numRuns: 1000},
  );
});

test('the cost is whole packs within stock, with promotions and the supplier’s rate', () => {
  const {plans} = plansFor(
    [
      {label: 'arroz', wanted: kilos('12'), estPrice: '60.00'},
      {label: 'azafrán', estPrice: '99.00'},
    ],
    [
      anOffer('short', {price: '1.00', stock: 11}),
      anOffer('by the litre', {price: '0.10', pack: {size: '1', unit: 'l'}}),
      anOffer('no rate', {price: '0.10', currency: 'CUP'}),
      anOffer('sack', {price: '150.00', pack: kilos('50')}),
      anOffer(
        'best',
        {
          price: '5.00',
          currency: 'USD',
          pack: kilos('5'),
          promotion: {discountPct: 10, startsAt: 0, endsAt: 2},
        },
        aSupplier(ownRate('3.8')),
      ),
    ],
  );
  expect(plans).toMatchObject([
    {
      total: '51.30',
      saving: {amount: '8.70', items: 1},
      missing: [{label: 'azafrán'}],
      stops: [{supplierId: 'best', lines: [{packs: 3}]}],
    },
  ]);
});

test('a name that only mentions the word is bought only when pinned', () => {
  const sweet = anOffer('one', {name: 'Dulce de leche'});
  const unasked = plansFor(['leche'], [sweet]);
  expect([unasked.plans, whyMissing(unasked.items[0], [sweet], 1)]).toEqual([
    [],
    'unsure',
  ]);
  const pinned = plansFor(
    [{label: 'leche', basketChoice: {kind: 'pinned', productId: sweet.id}}],
    [sweet, anOffer('two', {name: 'Leche', price: '1.00'})],
  );
  expect(pinned.plans).toMatchObject([{total: '10.00'}]);
});

test('two items never count on the same stock', () => {
  const {plans} = plansFor(
    [
      {label: 'arroz', quantity: '15'},
      {label: 'arroz extra', quantity: '15'},
    ],
    [anOffer('one', {stock: 20})],
  );
  expect(plans[0].missing).toMatchObject([{label: 'arroz extra'}]);
});

test("a plan's total is that of the list it makes, and of the requests it sends", () => {
  const goods = ['arroz', 'sal', 'papa', 'leche'];
  const offers = fc.array(
    fc.record({
      supplierId: fc.constantFrom('a', 'b', 'c', 'd'),
      name: fc.constantFrom(...goods),
      price: money(9999n),
      currency: fc.constantFrom('PEN', 'USD', 'EUR'),
      pack: fc.constantFrom('0.75', '1', '5').map(kilos),
    }),
    {minLength: 4, maxLength: 14},
  );
  fc.assert(
    fc.property(offers, drawn => {
      const {plans} = plansFor(
        goods.map(label => ({label, wanted: kilos('7.5')})),
        drawn.map(fields => anOffer(fields.supplierId, fields)),
      );
      expect(plans.length).toBeGreaterThan(0);
      for (const plan of plans) {
        const wanted = plan.stops
          .flatMap(stop => stop.lines)
          .map(({offer, packs}) => ({offer, quantity: packs}));
        expect(
          sumMoney(draftRequests(wanted, 1).map(draft => draft.totalLocal)),
        ).toBe(plan.total);
        expect(sumItems(editsFor(plan, 1))).toBe(plan.total);
      }
    }),
    {seed: 3, numRuns: 200},
  );
});

test('the only seller of an item is among the 30, however many sell the rest', () => {
  const common = Array.from({length: 40}, (_, index) =>
    anOffer(`shop ${index}`),
  );
  const ranked = rankSuppliers(
    [common, common, [anOffer('saffron seller')]],
    LIMA,
  );
  expect([ranked.length, ranked[1]]).toEqual([30, 'saffron seller']);
});

test('a count is of the usual pack, and an amount is never met by a pack of unknown size', () => {
  const sizes = [
    anOffer('one', {price: '0.50', pack: kilos('0.05')}),
    anOffer('two', {price: '4.00'}),
  ];
  expect(
    plansFor([{label: 'arroz', quantity: '3'}], sizes).plans,
  ).toMatchObject([{total: '12.00'}]);

  expect(plansFor(['saco de arroz'], sizes).plans).toEqual([]);

  const unsized = anOffer('one', {pack: null});
  const basketChoice = {kind: 'pinned', productId: unsized.id};
  expect(
    plansFor([{label: 'arroz', wanted: kilos('10'), basketChoice}], [unsized])
      .plans,
  ).toEqual([]);
});

test('another size, or a stand-in for a product of unknown size, is not chosen unasked', () => {
  const cups = (name, price) => anOffer(name, {name, price, pack: null});
  const [large, small, rival] = [
    cups('Vasos 16 oz', '9.00'),
    cups('Vasos 4 oz', '2.00'),
    cups('Vasos 16 oz Sol', '8.00'),
  ];
  expect(plansFor([large.name], [large, small, rival]).plans).toMatchObject([
    {total: '8.00'},
  ]);
  expect(
    plansFor([itemFor(large, {})], [large, small, rival]).plans,
  ).toMatchObject([{total: '9.00'}]);
});
