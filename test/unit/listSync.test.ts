import fc from 'fast-check';
import {itemCreation, itemOf, listCreation} from '../../models/lists/documents';
import {valuesToChange} from '../../models/lists/itemValues';
import {DAY, MINUTE} from '../../models/time';
import {copyAt, unsentCopies} from '../../src/sync/ledger';
import {aList, itemFor} from '../support/lists';
import {memoryWorld} from '../support/memoryListServer';
import {aProduct, aSupplier} from '../support/samples';
import {syncedPhone} from '../support/syncedPhone';
import {checkHistory, histories} from '../support/syncHistories';

test('in 1,000 histories, three phones end with the last edit of every field', () =>
  fc.assert(
    fc.asyncProperty(histories, history =>
      checkHistory(memoryWorld(), history),
    ),
    {seed: 20270108, numRuns: 1000},
  ));

const supplier = aSupplier();
const small = itemFor(aProduct(supplier, {price: '4.00'}), supplier, {
  quantity: '10',
});
const large = itemFor(
  aProduct(supplier, {price: '18.00', pack: {size: '5', unit: 'kg'}}),
  supplier,
  {quantity: '2'},
);

/** Two phones that share a list of two items, and have both lost their signal. */
async function twoPhones() {
  const world = memoryWorld();
  const clock = {error: 0};
  const {list, items} = aList({}, [small, 'Sal']);
  const server = world.serverFor(() => clock.error);
  const first = await syncedPhone(
    world.uid,
    server,
    () => world.now() + clock.error,
  );
  const second = await syncedPhone(
    world.uid,
    world.serverFor(() => 0),
    world.now,
  );
  const itemOn = (phone, index = 0) =>
    itemOf(copyAt(phone.ledger, items[index]));

  async function sync(...phones) {
    for (const phone of phones) {
      phone.connect();
      await world.eventually(phone.disconnect);
    }
  }
  async function edit(phone, fields, index = 0) {
    await world.pass(5 * MINUTE);
    const {id, listId} = items[index];
    phone.edit([
      {id, listId, values: valuesToChange(itemOn(phone, index), fields)},
    ]);
  }

  first.edit([listCreation(list), ...items.map(itemCreation)]);
  await sync(first, second);
  return {world, server, clock, list, items, first, second, itemOn, sync, edit};
}

test.each([
  [
    'a quantity and a price both stand',
    {quantity: '3'},
    {estPrice: '4.20'},
    {...small, quantity: '3', estPrice: '4.20'},
  ],
  [
    'a later price keeps its own product and quantity',
    large,
    {estPrice: '4.20'},
    {...small, estPrice: '4.20'},
  ],
  [
    'a count of small packs never counts large ones',
    large,
    {quantity: '11'},
    large,
  ],
])('on two phones, %s', async (_, earlier, later, expected) => {
  const {first, second, itemOn, sync, edit} = await twoPhones();
  await edit(first, earlier);
  await edit(second, later);
  await sync(second, first, second);
  expect(itemOn(first)).toMatchObject(expected);
  expect(itemOn(second)).toEqual(itemOn(first));
});

describe.each([DAY, -DAY])('a clock moved by %i ms while offline', error => {
  test.each([
    ['first', 'second'],
    ['second', 'first'],
  ])('puts the %s phone’s edit before the %s’s', async (...order) => {
    const pair = await twoPhones();
    pair.clock.error = error;
    for (const label of order) {
      await pair.edit(pair[label], {label});
    }
    await pair.world.pass(5 * MINUTE);
    await pair.sync(pair.second, pair.first, pair.second);
    expect(order.map(name => pair.itemOn(pair[name]).label)).toEqual([
      order[1],
      order[1],
    ]);
  });
});

test('an edit that the server refuses is kept and reported, and holds up no other', async () => {
  const {server, items, first, second, itemOn, sync, edit} = await twoPhones();
  const {write} = server;
  server.write = async fields => fields.id !== items[0].id && write(fields);
  await edit(first, {bought: true});
  await edit(first, {bought: true}, 1);
  await sync(first, second);
  expect(first.errors.map(error => error.reason.code)).toEqual([
    'common.refusals.notAllowed',
  ]);
  expect(unsentCopies(first.ledger).map(({id}) => id)).toEqual([items[0].id]);
  expect(itemOn(second, 1).bought).toBe(true);
});

test('an edit to an item that the server has lost sends the whole item', async () => {
  const {world, items, first, sync, edit} = await twoPhones();
  world.documents.delete(items[0].id);
  await edit(first, {bought: true});
  await sync(first);
  expect(itemOf(world.documents.get(items[0].id))).toEqual({
    ...items[0],
    bought: true,
  });
});

test('a deleted list is cleared off a phone, and an undo that arrives days late refills it', async () => {
  const {world, list, items, first, second, itemOn, sync} = await twoPhones();
  const mark = deleted =>
    first.edit([{id: list.id, listId: list.id, values: {deleted}}]);
  mark(true);
  await sync(first);
  mark(false);
  await world.pass(3 * DAY);
  await sync(second);
  await second.restart();
  await second.restart();
  expect(await second.storage.getAllKeys()).toHaveLength(2);

  await sync(first, second);
  expect([itemOn(second), itemOn(second, 1)]).toEqual(items);
});

test('a long backlog is let go of once taken, and later edits still arrive', async () => {
  const world = memoryWorld();
  const server = world.serverFor(() => 0);
  const {list, items} = aList({}, Array(60).fill('Sal'));
  const first = await syncedPhone(world.uid, server, world.now);
  first.edit([listCreation(list), ...items.map(itemCreation)]);
  await first.connect();
  await world.eventually(() => expect(world.documents.size).toBe(61));
  await world.pass(DAY);

  const watch = jest.fn(server.watch);
  const second = await syncedPhone(world.uid, {...server, watch}, world.now);
  await second.connect();
  expect(watch).toHaveBeenLastCalledWith('listItems', world.now() - MINUTE);

  first.edit([{id: items[0].id, listId: list.id, values: {bought: true}}]);
  await world.eventually(() =>
    expect(itemOf(copyAt(second.ledger, items[0])).bought).toBe(true),
  );
});
