import fc from 'fast-check';
import {
  deleteField,
  doc,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import {CATEGORIES} from '../../models/products/category';
import {UNITS} from '../../models/products/pack';
import {productDetailsSchema} from '../../models/products/schemas';
import {REQUEST_STATUSES} from '../../models/requests/request';
import {movesFor, TRANSITIONS} from '../../models/requests/transitions';
import {newId, ownRate} from '../support/samples';
import {
  business,
  databaseOf,
  isAllowed,
  message,
  owner,
  product,
  put,
  request,
  resetAccounts,
  server,
} from './world';

const now = serverTimestamp();
const long = length => 'x'.repeat(length);

async function ownerMayChange(path, model, change) {
  await put(path, model);
  return isAllowed(updateDoc(doc(await databaseOf('owner'), path), change));
}

const ownerMayCreate = async (path, fields) =>
  isAllowed(setDoc(doc(await databaseOf('owner'), path), fields));

beforeEach(resetAccounts);

test.each([
  {roles: ['buyer', 'supplier', 'admin']},
  {email: 'else@example.com'},
  {createdAt: now},
  {plan: 'diamond'},
  {displayName: ' '},
  {displayName: long(61)},
  {displayName: deleteField()},
  {country: 'Peru'},
  {localCurrency: 'soles'},
  {language: 'fr'},
  {city: {...owner.city, lat: 91}},
  {city: {...owner.city, extra: 1}},
])('a user may not write %j', async change => {
  expect(await ownerMayChange('users/owner', owner, change)).toBe(false);
});

describe('a supplier', () => {
  const rated = {...business, ...ownRate('3.8')};
  const rate = customRate => ({customRate, customRateSetAt: now});

  test.each([
    rate('1000000'),
    rate('0.000001'),
    {useCustomRate: false},
    {published: false},
    {
      localCurrency: 'VES',
      customRate: null,
      customRateSetAt: null,
      useCustomRate: false,
    },
  ])('may write %j', async change => {
    expect(await ownerMayChange('suppliers/owner', rated, change)).toBe(true);
  });

  test.each([
    {plan: 'diamond'},
    {planExpiresAt: new Date('2099-01-01')},
    {ownerId: 'stranger'},
    {timeZone: 'UTC'},
    ...['0', '-1', '1000000.01', '3,80', '1e3', '0.0000001', 3.8].map(rate),
    {customRate: '4'},
    {customRate: null, customRateSetAt: null},
    {localCurrency: 'VES'},
    {lat: 0, lng: 0},
    {lng: 181},
    {lat: NaN},
    {phone: 'call me'},
    {name: ''},
    {category: 'weapons'},
  ])('may not write %j', async change => {
    expect(await ownerMayChange('suppliers/owner', rated, change)).toBe(false);
  });
});

describe("a product's owner", () => {
  const may = (change, status = 'draft') =>
    ownerMayChange(
      'products/one',
      {...product, status},
      {updatedAt: now, ...change},
    );
  const photos = count =>
    Array.from({length: count}, (_, index) => `owner/${index}.jpg`);

  test('may unpublish but not publish', async () => {
    expect([
      await may({status: 'draft'}, 'published'),
      await may({status: 'published'}),
    ]).toEqual([true, false]);
  });

  test.each([
    {price: '0.01'},
    {price: '9999999.00'},
    {stock: 0},
    {pack: null},
    {lastRestock: {id: 'one', added: 10}},
    {photoKeys: photos(6)},
  ])('may write %j', async change => {
    expect(await may(change)).toBe(true);
  });

  test.each([
    {supplierId: 'stranger'},
    {promotion: {discountPct: 50, startsAt: 0, endsAt: 9e12}},
    {createdAt: now},
    {updatedAt: new Date(0)},
    {lastRestock: {id: long(37), added: 10}},
    {lastRestock: {id: 'one', added: 10, plan: 'gold'}},
    ...['0.00', '9999999.01', '1.5', '-1.00', '1,50', 10].map(price => ({
      price,
    })),
    ...[-1, 1.5, '3', 10_000_000].map(stock => ({stock})),
    ...[
      photos(7),
      ['stranger/a.jpg'],
      ['owner/../stranger/a.jpg'],
      ['owner/a.jpg owner/b.jpg'],
      'owner/a.jpg',
    ].map(photoKeys => ({photoKeys})),
    {pack: {size: '0', unit: 'kg'}},
    {pack: {size: '1', unit: 'ton'}},
    {name: long(121)},
  ])('may not write %j', async change => {
    expect(await may(change)).toBe(false);
  });

  test('may write whatever the editor accepts', () =>
    fc.assert(
      fc.asyncProperty(
        fc.record({
          name: fc
            .string({unit: 'grapheme', minLength: 1, maxLength: 30})
            .filter(name => name.trim().length > 0 && name.length <= 120),
          category: fc.constantFrom(...CATEGORIES),
          price: fc
            .integer({min: 1, max: 999_999_900})
            .map(cents => (cents / 100).toFixed(2)),
          stock: fc.integer({min: 0, max: 9_999_999}),
          pack: fc.record({
            size: fc
              .integer({min: 1, max: 1e8})
              .map(size => String(size / 1000)),
            unit: fc.constantFrom(...UNITS),
          }),
        }),
        async typed => {
          const details = productDetailsSchema.validateSync(
            {...product, ...typed},
            {stripUnknown: true},
          );
          expect(await may(details)).toBe(true);
        },
      ),
      {seed: 11, numRuns: 40},
    ));
});

describe("a request's supplier", () => {
  const may = (change, status = 'pending') =>
    ownerMayChange(
      'requests/one',
      {...request, status},
      {updatedAt: now, ...change},
    );

  test.each(REQUEST_STATUSES)(
    'may make just the moves in the table from %s',
    async from => {
      const allowed = [];
      for (const status of REQUEST_STATUSES) {
        if (
          await may(
            {status, reason: status === 'rejected' ? 'No stock' : null},
            from,
          )
        ) {
          allowed.push(status);
        }
      }
      expect(allowed).toEqual(
        movesFor(from, 'supplier').map(move => TRANSITIONS[move].to),
      );
    },
  );

  test.each([
    {totalOriginal: '1.00'},
    {totalLocal: '1.00'},
    {totalSupplier: '1.00'},
    {conversion: {source: 'supplier', times: '9', over: '1'}},
    {lines: []},
    {buyerId: 'stranger'},
    {note: 'Edited'},
    {updatedAt: new Date(0)},
    {status: 'rejected'},
    {status: 'rejected', reason: long(301)},
  ])('may not slip in %j', async change => {
    expect(await may({status: 'accepted', ...change})).toBe(false);
  });
});

describe('a message', () => {
  const maySend = change =>
    ownerMayCreate(`messages/${newId()}`, {...message, ...change});

  test.each([
    {senderId: 'other'},
    {supplierId: 'stranger'},
    {buyerId: 'owner'},
    {buyerId: 'nobody'},
    {buyerId: 'owner', supplierId: 'other'},
    {body: ' '},
    {body: long(2001)},
    {sentAt: new Date(0)},
    {image: 'x'},
  ])('is refused with %j', async change => {
    expect(await maySend(change)).toBe(false);
  });

  test("waits out its sender's pause", async () => {
    const mayWhenEnding = async endsAt => {
      await put('users/owner/pauses/messages', {endsAt});
      return maySend();
    };
    expect(await mayWhenEnding(Date.now() + 3_600_000)).toBe(false);
    expect(await mayWhenEnding(Date.now() - 1000)).toBe(true);
  });

  test.each(['users/owner/blocks/other', 'users/other/blocks/owner'])(
    'is stopped by %s',
    async block => {
      await put(block, {});
      const whileBlocked = await maySend();
      await server.db.doc(block).delete();
      expect([whileBlocked, await maySend()]).toEqual([false, true]);
    },
  );
});

test.each([
  ['blocks/nobody', {otherId: 'nobody'}],
  ['blocks/owner', {otherId: 'owner'}],
  ['favourites/stranger', {otherId: 'other'}],
  ['favourites/stranger', {otherId: 'stranger', note: 'x'}],
  ['readMarks/other_stranger', {otherId: 'other', readCount: 1}],
  ['readMarks/other_owner', {otherId: 'other', readCount: -1}],
])('a user may not write %s as %j', async (path, fields) => {
  expect(await ownerMayCreate(`users/owner/${path}`, fields)).toBe(false);
});
