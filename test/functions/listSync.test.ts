import {setTimeout as sleep} from 'node:timers/promises';
import fc from 'fast-check';
import {disableNetwork, enableNetwork} from 'firebase/firestore';
import {requests} from '../../functions/core/collections';
import {fromDocument, LIST_COLLECTIONS} from '../../models/lists/documents';
import {valuesToChange} from '../../models/lists/itemValues';
import {DAY, HOUR, SECOND} from '../../models/time';
import {watchRequestsOfItems} from '../../src/services/listRequests.service';
import {listServer} from '../../src/services/lists.service';
import {addList, listSnapshots, storedLists} from '../support/lists';
import {addProduct, addSupplier, addUser, setRates} from '../support/market';
import {anOrder} from '../support/orders';
import {act, backendOf, isolatedServer} from '../support/servers';
import {syncedPhone} from '../support/syncedPhone';
import {checkHistory, histories} from '../support/syncHistories';

const server = isolatedServer();

async function eventually(check, deadline = Date.now() + 30 * SECOND) {
  try {
    await check();
  } catch (error) {
    if (Date.now() > deadline) {
      throw error;
    }
    await sleep(50);
    await eventually(check, deadline);
  }
}

async function emulatorWorld() {
  const user = await addUser(server);
  const backends = await Promise.all(
    [1, 2, 3].map(() => backendOf(server, user)),
  );
  let waitingSince;
  return {
    uid: user.id,
    now: Date.now,
    pass: () => sleep(40),
    eventually,
    // Under racing writes the emulator can garble or drop a listener's messages
    // (firebase-tools issue 8654). Phones then reconnect, as the app's would.
    async afterSilence(phones) {
      waitingSince ??= Date.now();
      if (Date.now() - waitingSince > 5 * SECOND) {
        waitingSince = undefined;
        phones.forEach(phone => phone.disconnect());
        await Promise.all(
          backends.map(({db}) =>
            disableNetwork(db).then(() => enableNetwork(db)),
          ),
        );
        phones.forEach(phone => phone.connect());
      }
    },
    stored: async () => (await listSnapshots(server, user)).map(fromDocument),
    serverFor(skew, index) {
      const real = listServer(backends[index], user.id);
      return {
        ...real,
        // Steps are closer than a round trip, whose error would blur their order.
        async readTime() {
          const {serverTime} = await real.readTime();
          return {serverTime, phoneTime: serverTime + skew()};
        },
      };
    },
  };
}

test('a sample of the histories converges on Firestore, under the real rules', () =>
  fc.assert(
    fc.asyncProperty(histories, async history =>
      checkHistory(await emulatorWorld(), history),
    ),
    {seed: 20270108, numRuns: 6, endOnFailure: true},
  ));

test('a phone a day ahead learns the time, replaces a map whole, and pulls only changes', async () => {
  const user = await addUser(server);
  const {items} = await addList(
    {...server, now: () => Date.now() - HOUR},
    user,
    {},
    [{label: 'Sal', basketChoice: {kind: 'pinned', productId: 'p1'}}, 'Ajo'],
  );
  const ahead = () => Date.now() + DAY;
  const real = listServer(await backendOf(server, user), user.id, ahead);
  const phone = await syncedPhone(user.id, real, ahead);
  await phone.connect();

  const basketChoice = {kind: 'leftOut'};
  phone.edit([{...items[0], values: valuesToChange(items[0], {basketChoice})}]);
  await eventually(async () =>
    expect((await storedLists(server, user))[0].items).toEqual([
      {...items[0], basketChoice},
      items[1],
    ]),
  );
  phone.disconnect();

  const pulled = [];
  const stops = LIST_COLLECTIONS.map(name =>
    real.watch(
      name,
      phone.ledger.pulledTo,
    )(({changed}) => pulled.push(...changed)),
  );
  await eventually(() =>
    expect(new Set(pulled.map(({id}) => id))).toEqual(new Set([items[0].id])),
  );
  stops.forEach(stop => stop());
});

test('two phones that send one item at once make one request, until it is cancelled', async () => {
  const [buyer, supplier] = await Promise.all([
    addUser(server),
    addSupplier(server),
    setRates(server),
  ]);
  const product = await addProduct(server, supplier);
  const others = Array.from({length: 40}, (_, index) => `other${index}`);
  const send = listItemIds =>
    act(
      server,
      buyer,
      'sendRequest',
      anOrder(supplier, [[product, 1]], {listItemIds}),
    ).then(
      () => 'sent',
      error => error.reason.code,
    );

  const outcomes = await Promise.all([
    send(['rice']),
    send([...others, 'rice']),
  ]);
  expect(outcomes.sort()).toEqual([
    'requests.refusals.itemsAlreadySent',
    'sent',
  ]);

  const [{id}] = (await requests(server).get()).docs;
  await act(server, buyer, 'cancelRequest', {id});
  expect(await send([...others, 'rice'])).toBe('sent');

  let seen = [];
  const backend = await backendOf(server, buyer);
  const stop = watchRequestsOfItems(backend, buyer.id, [...others, 'rice'])(
    found => (seen = found),
  );
  await eventually(() =>
    expect(seen.map(({status}) => status).sort()).toEqual([
      'cancelled',
      'pending',
    ]),
  );
  stop();
});
