import {runTriggers} from '../../functions/areas';
import {suppliers} from '../../functions/core/collections';
import {
  messages,
  syncAllThreads,
  threads,
} from '../../functions/messages/threads';
import {MAX_BODY, MESSAGES_A_MINUTE} from '../../models/messages/message';
import {
  markRead,
  sendMessage,
  setBlock,
  watchInbox,
} from '../../src/services/messages.service';
import {addSupplier, addUser} from '../support/market';
import {addMessage, aMessage, pairOf, storedBodies} from '../support/messages';
import {act, backendOf, isolatedServer, refusalOf} from '../support/servers';

let server, buyer, supplier, pair;

beforeEach(async () => {
  server = isolatedServer();
  [buyer, supplier] = await Promise.all([addUser(server), addSupplier(server)]);
  pair = pairOf(buyer, supplier);
});

const fire = message =>
  runTriggers(server, 'messageWritten', {id: message.id, after: message});
const contentsOf = async collection =>
  (await collection.get()).docs.map(each => each.data());

async function inboxOf(user) {
  const backend = await backendOf(server, user);
  let stop;
  return new Promise((resolve, reject) => {
    stop = watchInbox(backend, user.id, 20)(resolve, reject);
  }).finally(() => stop());
}

describe('a thread’s summary', () => {
  test('counts each message once, however the triggers come', async () => {
    const first = await addMessage(server, pair, buyer, 'Rice?', {
      sentAt: 1000,
    });
    const second = await addMessage(server, pair, buyer, 'Oil?', {
      sentAt: 2000,
    });
    const third = await addMessage(
      server,
      pair,
      supplier,
      `Both\n\n${'🍚'.repeat(200)}`,
      {sentAt: 3000},
    );
    for (const message of [third, first, third, second, first]) {
      await fire(message);
    }
    expect(await contentsOf(threads(server))).toMatchObject([
      {
        fromBuyer: 2,
        fromSupplier: 1,
        preview: `Both ${'🍚'.repeat(115)}`,
        lastSenderId: supplier.id,
        lastSentAt: 3000,
      },
    ]);
  });

  test('is right after a burst whose triggers overlap', async () => {
    const runs = [];
    for (let sentAt = 1; sentAt <= 12; sentAt++) {
      runs.push(
        fire(await addMessage(server, pair, buyer, `Line ${sentAt}`, {sentAt})),
      );
    }
    await Promise.all(runs);
    expect(await contentsOf(threads(server))).toMatchObject([
      {fromBuyer: 12, preview: 'Line 12'},
    ]);
  });

  test.each([
    ['the buyer', () => `users/${buyer.id}`],
    ['the supplier’s account', () => `users/${supplier.id}`],
    ['the business', () => `suppliers/${supplier.id}`],
  ])('is not written once %s is gone', async (_, pathOf) => {
    const message = await addMessage(server, pair, buyer, 'Rice?');
    await server.db.doc(pathOf()).delete();
    await fire(message);
    expect(await contentsOf(threads(server))).toEqual([]);
  });

  test('follows a new business name, and can be rebuilt', async () => {
    const {id} = await addMessage(server, pair, buyer, 'Rice?');
    await syncAllThreads(server);
    await suppliers(server).doc(supplier.id).update({name: 'Renamed'});
    await runTriggers(server, 'supplierWritten', {
      id: supplier.id,
      before: supplier,
      after: {...supplier, name: 'Renamed'},
    });
    expect(await inboxOf(buyer)).toMatchObject([{title: 'Renamed'}]);

    await messages(server).doc(id).delete();
    await syncAllThreads(server);
    expect(await inboxOf(buyer)).toEqual([]);
  });
});

test('one inbox holds both roles, each thread with what is unread', async () => {
  const mill = await addSupplier(server, {name: 'Test Mill'});
  await addMessage(server, pair, buyer, 'Rice?', {sentAt: 1000});
  await addMessage(server, pair, buyer, 'Oil?', {sentAt: 2000});
  await addMessage(server, pair, buyer, 'Salt?', {sentAt: 3000});
  await addMessage(server, pairOf(supplier, mill), supplier, 'Flour?');
  await syncAllThreads(server);
  await markRead(await backendOf(server, supplier), supplier.id, pair, 1);
  expect(await inboxOf(supplier)).toMatchObject([
    {title: 'Test Mill', unread: 0},
    {title: 'Test Kitchen', unread: 2},
  ]);
});

test('the longest message can be sent, and sending it again counts as sent', async () => {
  const backend = await backendOf(server, buyer);
  const message = aMessage(pair, buyer, 'ñ€🍚'.repeat(MAX_BODY / 4));
  await Promise.all([
    sendMessage(backend, message),
    sendMessage(backend, message),
  ]);
  await sendMessage(backend, message);
  expect(await storedBodies(server, pair)).toEqual([message.body]);
});

test('a block stops messages both ways until it is lifted', async () => {
  const [buying, selling] = await Promise.all([
    backendOf(server, buyer),
    backendOf(server, supplier),
  ]);
  const message = aMessage(pair, buyer, 'Rice?');
  await setBlock(selling, supplier.id, buyer.id, true);
  // A second try that is still queued on the phone must not pass for delivery.
  const refusals = await Promise.all(
    [
      sendMessage(buying, message),
      sendMessage(buying, message),
      sendMessage(selling, aMessage(pair, supplier, 'No')),
    ].map(refusalOf),
  );
  expect(refusals).toEqual(
    Array(3).fill({code: 'messages.refusals.notDelivered'}),
  );

  await setBlock(selling, supplier.id, buyer.id, false);
  await sendMessage(buying, message);
  expect(await storedBodies(server, pair)).toEqual(['Rice?']);
});

describe('a report', () => {
  const report = (user, fields) =>
    act(server, user, 'reportAccount', {
      ...pair,
      id: 'one',
      cause: 'fraud',
      note: '',
      alsoBlock: true,
      ...fields,
    });
  const filed = () => contentsOf(server.db.collection('reports'));

  test('is filed once, with the latest messages, and can block', async () => {
    await addMessage(server, pair, supplier, 'Pay first');
    await report(buyer);
    await report(buyer);
    expect(await filed()).toMatchObject([
      {
        reporterId: buyer.id,
        reportedId: supplier.id,
        cause: 'fraud',
        status: 'open',
        messages: [{senderId: supplier.id, body: 'Pay first'}],
      },
    ]);
    expect(
      await contentsOf(server.db.collection(`users/${buyer.id}/blocks`)),
    ).toEqual([{otherId: supplier.id}]);
  });

  test('is refused from outside the thread, about oneself or about nobody', async () => {
    const codeOf = async (...call) => (await refusalOf(report(...call))).code;
    expect(await codeOf(await addUser(server))).toBe(
      'common.refusals.notAllowed',
    );
    expect(await codeOf(buyer, {supplierId: buyer.id})).toBe(
      'common.refusals.notAllowed',
    );
    expect(await codeOf(buyer, {supplierId: 'nobody'})).toBe(
      'common.refusals.notFound',
    );
    expect(await codeOf(buyer, {note: 'x'.repeat(1001)})).toBe(
      'common.refusals.tooLong',
    );
    expect(await filed()).toEqual([]);
  });
});

test('a flood pauses its sender, and nobody else, until the pause ends', async () => {
  const send = async sender =>
    sendMessage(await backendOf(server, sender), aMessage(pair, sender, 'Hi'));
  const [earlier] = await Promise.all(
    Array.from({length: MESSAGES_A_MINUTE - 1}, () =>
      addMessage(server, pair, buyer, 'Hi'),
    ),
  );
  await fire(earlier);
  await send(buyer);
  await fire(earlier);
  expect((await refusalOf(send(buyer))).code).toBe('common.refusals.tooOften');
  await send(supplier);

  await server.db
    .doc(`users/${buyer.id}/pauses/messages`)
    .update({endsAt: new Date(0)});
  await send(buyer);
  expect(await storedBodies(server, pair)).toHaveLength(MESSAGES_A_MINUTE + 2);
});
