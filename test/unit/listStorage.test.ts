import {createAsyncStorage} from '@react-native-async-storage/async-storage/jest';
import {itemCreation, listCreation} from '../../models/lists/documents';
import {emptyLedger, unsentCopies} from '../../src/sync/ledger';
import {withEdits} from '../../src/sync/merge';
import {ledgerStorage} from '../../src/sync/storage';
import {aList} from '../support/lists';
import {newId} from '../support/samples';

const CLOCK = {offset: 5, earliest: 900};

async function withUnsentList(
  labels,
  uid = 'ana',
  storage = createAsyncStorage(newId()),
) {
  const {list, items} = aList({}, labels);
  const {ledger: empty, keep} = await ledgerStorage(storage).open(uid);
  const ledger = withEdits(
    {...empty, pulledTo: 900, clock: CLOCK},
    [listCreation(list), ...items.map(itemCreation)],
    1000,
  );
  await keep(ledger);
  const reopen = async (as = uid) =>
    (await ledgerStorage(storage).open(as)).ledger;
  return {storage, items, ledger, keep, reopen};
}

const ticked = (ledger, {id, listId}) =>
  withEdits(ledger, [{id, listId, values: {bought: true}}], 2000);

test('an edit and its outbox entry are one small write', async () => {
  const {storage, items, ledger, keep} = await withUnsentList(['Sal', 'Ajo']);
  const setMany = jest.spyOn(storage, 'setMany');
  await keep(ticked(ledger, items[0]));
  const written = setMany.mock.calls.flatMap(([entries]) =>
    Object.entries(entries),
  );
  expect(written.map(([key, text]) => [key, JSON.parse(text)])).toMatchObject([
    [
      `lists/ana/v1/${items[0].id}`,
      {values: {bought: true}, outbox: {bought: {madeAt: 2005}}},
    ],
  ]);
});

test.each([
  '{"id":',
  '',
  'null',
  '[]',
  '{"id":"a","listId":"b","values":{},"updatedAt":{},"outbox":{}}',
])(
  'a value damaged to %j loses nothing else, and all is pulled again',
  async text => {
    const {storage, items, reopen} = await withUnsentList(['Sal', 'Ajo']);
    await storage.setItem(`lists/ana/v1/${items[0].id}`, text);
    for (const ledger of [await reopen(), await reopen()]) {
      expect(unsentCopies(ledger).map(({id}) => id)).toEqual([
        items[1].listId,
        items[1].id,
      ]);
      expect(ledger).toMatchObject({pulledTo: 0, clock: CLOCK});
    }
  },
);

test('full storage keeps what it had, claims no more, and catches up once there is room', async () => {
  const {storage, items, ledger, keep, reopen} = await withUnsentList([
    'Sal',
    'Ajo',
  ]);
  jest
    .spyOn(storage, 'setMany')
    .mockRejectedValueOnce(new Error('disk is full'));
  const unsaved = {...ticked(ledger, items[0]), pulledTo: 3000};
  await expect(keep(unsaved)).rejects.toThrow('disk is full');
  expect(await reopen()).toEqual(ledger);

  const later = ticked(unsaved, items[1]);
  await keep(later);
  expect(await reopen()).toEqual(later);
});

test('no call names more keys than an old Android’s SQLite takes', async () => {
  const {storage, ledger, reopen} = await withUnsentList(
    Array(1200).fill('Sal'),
  );
  const spies = ['getMany', 'removeMany'].map(name =>
    jest.spyOn(storage, name),
  );
  expect(await reopen()).toEqual(ledger);
  await ledgerStorage(storage).erase('ana');
  expect(await storage.getAllKeys()).toEqual([]);
  expect(
    Math.max(
      ...spies.flatMap(spy => spy.mock.calls.map(([keys]) => keys.length)),
    ),
  ).toBeLessThan(999);
});

test('accounts on one phone are kept, and erased, apart', async () => {
  const {storage, reopen} = await withUnsentList(['Sal']);
  expect(await reopen('anabel')).toEqual(emptyLedger('anabel'));
  const other = await withUnsentList(['Ajo'], 'anabel', storage);
  await ledgerStorage(storage).erase('ana');
  expect([await reopen(), await reopen('anabel')]).toEqual([
    emptyLedger('ana'),
    other.ledger,
  ]);
});
