import fc from 'fast-check';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import {documentsOfList} from '../../models/lists/documents';
import {HOUR, MINUTE} from '../../models/time';
import {isDenied} from '../../src/services/failure.service';
import {addList, aList, itemFor} from '../support/lists';
import {aProduct, aSupplier, aUser} from '../support/samples';
import {backendOf, isolatedServer} from '../support/servers';

const SEEDED_AT = Date.now() - HOUR;
const server = isolatedServer({now: () => SEEDED_AT});
const [owner, stranger, deleted] = [aUser(), aUser(), aUser()];
const supplier = aSupplier();
const FULL_ITEM = itemFor(aProduct(supplier), supplier, {
  wanted: {size: '2.5', unit: 'kg'},
  basketChoice: {kind: 'pinned', productId: 'p1'},
});
const {link} = FULL_ITEM;
const dbs = {};

beforeAll(async () => {
  for (const [who, user] of Object.entries({
    owner,
    stranger,
    deleted,
    signedOut: null,
  })) {
    dbs[who] = (await backendOf(server, user)).db;
  }
  await server.db.doc(`users/${owner.id}`).set(owner);
  await server.db.doc(`users/${stranger.id}`).set(stranger);
});

const isAllowed = work =>
  work.then(
    () => true,
    error => (isDenied(error) ? false : Promise.reject(error)),
  );

function fresh(kind, user = owner) {
  if (kind === 'clock') {
    return {
      path: `users/${user.id}/clock/server`,
      data: {readAt: serverTimestamp()},
    };
  }
  const [list, item] = documentsOfList(
    user.id,
    aList({budget: '200.00'}, [FULL_ITEM]),
    SEEDED_AT,
  );
  const {path, data} = {list, item}[kind];
  return {path, data: {...data, syncedAt: serverTimestamp()}};
}

async function seeded(kind, user) {
  const {path, data} = fresh(kind, user);
  const time = kind === 'clock' ? 'readAt' : 'syncedAt';
  await server.db.doc(path).set({...data, [time]: new Date(SEEDED_AT)});
  return {path, data};
}

const edit = (path, values, stamp = SEEDED_AT + 1) =>
  isAllowed(
    updateDoc(doc(dbs.owner, path), {
      ...values,
      ...Object.fromEntries(
        Object.keys(values).map(field => [`updatedAt.${field}`, stamp]),
      ),
      syncedAt: serverTimestamp(),
    }),
  );

describe.each(['list', 'item', 'clock'])('who may do what to a %s', kind => {
  const reads = kind === 'clock' ? ['get'] : ['get', 'list'];
  test.each([
    ['owner', [...reads, 'update', 'create']],
    ['stranger', []],
    ['signedOut', []],
    ['deleted', reads],
  ])('%s: %j', async (who, expected) => {
    const {path, data} = await seeded(
      kind,
      who === 'deleted' ? deleted : owner,
    );
    const target = doc(dbs[who], path);
    const operations = {
      get: () => getDoc(target),
      list: () => getDocs(collection(dbs[who], target.parent.path)),
      listEveryones: () => getDocs(collectionGroup(dbs[who], target.parent.id)),
      update: () => setDoc(target, data),
      delete: () => deleteDoc(target),
      create: () =>
        server.db
          .doc(path)
          .delete()
          .then(() => setDoc(target, data)),
    };
    const allowed = [];
    for (const [name, operation] of Object.entries(operations)) {
      allowed.push(...((await isAllowed(operation())) ? [name] : []));
    }
    expect(allowed).toEqual(expected);
  });
});

const purchase = fields => ({
  purchase: {link, estPrice: '1.00', quantity: '1', ...fields},
});

test.each([
  ['list', {name: 'n'.repeat(60), budget: '9999999999999.00'}, true],
  ['list', {budget: null, position: -0.5, deleted: true}, true],
  ['list', {name: ' '}, false],
  ['list', {name: 'n'.repeat(61)}, false],
  ['list', {budget: '0.00'}, false],
  ['list', {budget: 200}, false],
  ['list', {budget: '10000000000000.00'}, false],
  ['list', {currency: 'soles'}, false],
  ['list', {deleted: 'yes'}, false],
  ['list', {position: NaN}, false],
  ['list', {plan: 'gold'}, false],
  ['item', {label: 'ñ'.repeat(120), bought: true, wanted: null}, true],
  [
    'item',
    {count: {quantity: '0.01', pack: null}, basketChoice: {kind: 'leftOut'}},
    true,
  ],
  ['item', purchase({link: null, estPrice: null, quantity: '9999'}), true],
  ['item', purchase({estPrice: '0.00'}), true],
  ['item', {label: ''}, false],
  ['item', {label: 'n'.repeat(121)}, false],
  ['item', {bought: 1}, false],
  ['item', {position: '1'}, false],
  ['item', {count: {quantity: '0', pack: null}}, false],
  ['item', {count: {quantity: '10000', pack: null}}, false],
  ['item', {count: {quantity: '1', pack: 'kg'}}, false],
  ['item', {wanted: {size: '1', unit: 'kgs'}}, false],
  ['item', {wanted: {size: '1', unit: 'kg', more: 1}}, false],
  ['item', {basketChoice: {kind: 'pinned'}}, false],
  ['item', {basketChoice: {kind: 'leftOut', productId: 'p1'}}, false],
  ['item', purchase({estPrice: '-1.00'}), false],
  ['item', purchase({quantity: '1.005'}), false],
  ['item', purchase({link: {...link, productId: 'a/b'}}), false],
  ['item', purchase({link: {...link, supplierName: ''}}), false],
  ['item', purchase({link: {...link, more: 1}}), false],
  ['item', {note: 'x'}, false],
])('a %s with %j is allowed: %s', async (kind, values, expected) => {
  const {path, data} = fresh(kind);
  expect({
    create: await isAllowed(setDoc(doc(dbs.owner, path), {...data, ...values})),
    update: await edit((await seeded(kind)).path, values),
  }).toEqual({create: expected, update: expected});
});

test.each([
  ['list', {currency: 'USD', 'updatedAt.currency': SEEDED_AT + 1}],
  ['list', {syncedAt: new Date()}],
  ['item', {listId: 'another'}],
  ['item', {syncedAt: new Date()}],
  ['item', {'updatedAt.note': SEEDED_AT}],
])('a %s refuses %j', async (kind, fields) => {
  const target = doc(dbs.owner, (await seeded(kind)).path);
  expect(
    await isAllowed(
      updateDoc(target, {syncedAt: serverTimestamp(), ...fields}),
    ),
  ).toBe(false);
});

test('the clock takes only the server’s time', async () => {
  const target = doc(dbs.owner, fresh('clock').path);
  expect(await isAllowed(setDoc(target, {readAt: new Date()}))).toBe(false);
});

const NEW_VALUES = {
  list: {name: 'Feria', budget: '5.00', position: 7, deleted: true},
  item: {
    label: 'Sal',
    ...purchase({}),
    count: {quantity: '3', pack: link.pack},
    wanted: {size: '3', unit: 'dozen'},
    bought: true,
    basketChoice: {kind: 'pinned', productId: 'p2'},
    position: 7,
    deleted: true,
  },
};

test.each(['list', 'item'])(
  'each field of a %s changes only under a later stamp',
  async kind => {
    const {path} = await seeded(kind);
    for (const [field, value] of Object.entries(NEW_VALUES[kind])) {
      for (const stamp of [SEEDED_AT - 1, SEEDED_AT, Date.now() + 6 * MINUTE]) {
        expect([
          field,
          stamp,
          await edit(path, {[field]: value}, stamp),
        ]).toEqual([field, stamp, false]);
      }
    }
    // All at once is the most work that the rules can be given.
    expect(await edit(path, NEW_VALUES[kind], Date.now() + 4 * MINUTE)).toBe(
      true,
    );
  },
);

test('in whatever order writes arrive, each field keeps its latest', async () => {
  const write = fc.record({
    field: fc.constantFrom('label', 'position'),
    value: fc.integer({min: 1, max: 3}),
    age: fc.integer({min: -1, max: 4}),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(write, {minLength: 3, maxLength: 6}),
      async writes => {
        const {items} = await addList(server, owner, {}, ['1']);
        const path = `users/${owner.id}/listItems/${items[0].id}`;
        const expected = {
          label: '1',
          position: 1,
          updatedAt: {label: SEEDED_AT, position: SEEDED_AT},
        };
        for (const {field, value: number, age} of writes) {
          const value = field === 'label' ? String(number) : number;
          const stamp = SEEDED_AT + age;
          const wins =
            stamp > expected.updatedAt[field] ||
            (stamp === expected.updatedAt[field] && value === expected[field]);
          expect(await edit(path, {[field]: value}, stamp)).toBe(wins);
          if (wins) {
            expected[field] = value;
            expected.updatedAt[field] = stamp;
          }
        }
        expect((await server.db.doc(path).get()).data()).toMatchObject(
          expected,
        );
      },
    ),
    {seed: 3, numRuns: 15},
  );
});
