import {grantLocalPlan} from '../../dev/billing/grantLocalPlan';
import {rebuildProjections, runTriggers} from '../../functions/areas';
import {
  deletionRequests,
  products,
  requests,
} from '../../functions/core/collections';
import {messages} from '../../functions/messages/threads';
import {
  eraseAccount,
  finishDeletions,
} from '../../functions/privacy/eraseAccount';
import {addDays, utcDayOf} from '../../models/time';
import {addList, itemFor, storedLists} from '../support/lists';
import {
  addProduct,
  addRequest,
  addSupplier,
  addUser,
  stored,
} from '../support/market';
import {anOrder} from '../support/orders';
import {newId} from '../support/samples';
import {act, isolatedServer, refusalOf} from '../support/servers';

const TRIGGER_OF = {
  products: 'productWritten',
  suppliers: 'supplierWritten',
  requests: 'requestWritten',
  messages: 'messageWritten',
};

/** Every document at any depth, by path. */
async function everything(parent) {
  const references = (
    await Promise.all(
      (await parent.listCollections()).map(each => each.listDocuments()),
    )
  ).flat();
  const found = await Promise.all(
    references.map(async reference => {
      const data = (await reference.get()).data();
      return {
        ...(data && {[reference.path]: data}),
        ...(await everything(reference)),
      };
    }),
  );
  return Object.assign({}, ...found);
}

const pathsHolding = (documents, text) =>
  Object.keys(documents).filter(path =>
    (path + JSON.stringify(documents[path])).includes(text),
  );

/** Someone who both buys and sells, with a trace in every collection. */
async function aBusyAccount(server) {
  const business = {
    name: 'Bodega Efímera',
    phone: '+51911222333',
    address: 'Calle Secreta 7',
  };
  const leaver = await addSupplier(server, business, {
    displayName: 'Cocina Efímera',
  });
  const {owner} = leaver;
  const [customer, wholesaler] = [
    await addUser(server),
    await addSupplier(server),
  ];
  const own = await addProduct(server, leaver, {
    photoKeys: [`${leaver.id}/a.jpg`],
  });
  const bought = await addProduct(server, wholesaler, {stock: 10});
  const {lines} = anOrder(wholesaler, [[bought, 4]]);
  const note = `${owner.displayName}, ${business.phone}`;
  const trade = {
    sold: await addRequest(server, customer, leaver, {status: 'fulfilled'}),
    waiting: await addRequest(server, customer, leaver),
    fulfilled: await addRequest(server, owner, wholesaler, {
      status: 'fulfilled',
      lines,
      note,
    }),
    rejected: await addRequest(server, owner, wholesaler, {
      status: 'rejected',
      reason: business.address,
    }),
    accepted: await addRequest(server, owner, wholesaler, {
      status: 'accepted',
      lines,
    }),
  };
  for (const pair of [
    {buyerId: customer.id, supplierId: leaver.id},
    {buyerId: leaver.id, supplierId: wholesaler.id},
  ]) {
    await messages(server)
      .doc(newId())
      .set({
        ...pair,
        senderId: leaver.id,
        body: owner.email,
        sentAt: server.now(),
      });
  }
  for (const path of [
    `favourites/${leaver.id}`,
    `blocks/${leaver.id}`,
    `readMarks/${customer.id}_${leaver.id}`,
  ]) {
    await server.db
      .doc(`users/${customer.id}/${path}`)
      .set({otherId: leaver.id});
  }
  await addList(server, owner, {name: owner.displayName}, ['Sal']);
  await addList(server, customer, {}, [itemFor(own, leaver)]);
  await Promise.all([
    grantLocalPlan(server, leaver, 'gold'),
    grantLocalPlan(server, wholesaler, 'gold'),
  ]);
  const day = addDays(utcDayOf(server.now()), 1);
  await act(server, owner, 'createPromotion', {
    id: newId(),
    productId: own.id,
    discountPct: 10,
    firstDay: day,
    lastDay: day,
  });
  await rebuildProjections(server);
  await act(server, owner, 'countView', {productId: bought.id});
  await act(server, customer, 'countView', {productId: own.id});
  await act(server, customer, 'reportAccount', {
    id: newId(),
    buyerId: customer.id,
    supplierId: leaver.id,
    cause: 'spam',
    alsoBlock: false,
    note: business.name,
  });
  return {
    owner,
    customer,
    wholesaler,
    own,
    bought,
    trade,
    secrets: [owner.email, owner.displayName, ...Object.values(business)],
  };
}

test.each(['in one go', 'after being interrupted'])(
  'a deletion leaves no trace %s',
  async how => {
    const removed = new Set();
    const now = Date.now();
    const server = isolatedServer({
      now: () => now,
      media: {remove: async key => removed.add(key)},
    });
    const {owner, customer, wholesaler, own, bought, trade, secrets} =
      await aBusyAccount(server);
    const figures = () =>
      act(server, wholesaler, 'readDashboard', {period: 'week'});
    const [before, figuresBefore] = [
      await everything(server.db),
      await figures(),
    ];
    expect(
      secrets.filter(secret => pathsHolding(before, secret).length === 0),
    ).toEqual([]);

    await act(server, owner, 'deleteAccount');
    await expect(server.auth.getUser(owner.id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
    if (how === 'in one go') {
      await runTriggers(server, 'deletionRequestWritten', {
        id: owner.id,
        after: {status: 'pending'},
      });
    } else {
      const failing = {
        ...server,
        media: {
          remove: () => Promise.reject(new Error('The photo store is down')),
        },
      };
      await expect(eraseAccount(failing, owner.id)).rejects.toThrow('down');
      expect((await stored(deletionRequests(server), owner)).status).toBe(
        'pending',
      );
      await finishDeletions(server);
    }

    // Each source's trigger now arrives, late, and must bring nothing back.
    const erased = await everything(server.db);
    for (const [collection, id, deeper] of Object.keys(before).map(path =>
      path.split('/'),
    )) {
      if (TRIGGER_OF[collection] && !deeper) {
        const path = `${collection}/${id}`;
        await runTriggers(server, TRIGGER_OF[collection], {
          id,
          before: before[path],
          after: erased[path],
        });
        await runTriggers(server, TRIGGER_OF[collection], {
          id,
          after: before[path],
        });
      }
    }
    expect((await refusalOf(act(server, owner, 'register', owner))).code).toBe(
      'common.refusals.signedOut',
    );

    const after = await everything(server.db);
    expect(secrets.flatMap(secret => pathsHolding(after, secret))).toEqual([]);
    expect(pathsHolding(after, owner.id)).toEqual([
      `deletionRequests/${owner.id}`,
    ]);
    expect(after[`deletionRequests/${owner.id}`].status).toBe('done');
    expect([...removed]).toEqual(own.photoKeys);

    const statuses = await Promise.all(
      Object.values(trade).map(
        async request => (await stored(requests(server), request)).status,
      ),
    );
    expect(statuses).toEqual([
      'fulfilled',
      'cancelled',
      'fulfilled',
      'rejected',
      'cancelled',
    ]);
    expect((await stored(products(server), bought)).stock).toBe(14);
    expect(await figures()).toEqual(figuresBefore);
    expect(await storedLists(server, customer)).toMatchObject([
      {items: [{label: own.name, estPrice: own.price}]},
    ]);
  },
);

test('deleting needs a password typed in the last five minutes', async () => {
  const server = isolatedServer();
  const stale = {
    ...(await addUser(server)),
    signedInAt: server.now() - 301_000,
  };
  expect((await refusalOf(act(server, stale, 'deleteAccount'))).code).toBe(
    'privacy.refusals.passwordNeeded',
  );
});

test("the download holds the user's data and no stranger's", async () => {
  const server = isolatedServer();
  const {owner, secrets} = await aBusyAccount(server);
  const downloadOf = async user =>
    Buffer.from(
      (await act(server, user, 'exportMyData')).base64,
      'base64',
    ).toString();
  const counts = Object.entries(JSON.parse(await downloadOf(owner))).map(
    ([kind, found]) => [kind, found.length],
  );
  expect(Object.fromEntries(counts)).toMatchObject({
    lists: 1,
    requests: 5,
    messages: 2,
    products: 1,
    promotions: 1,
    subscriptions: 1,
  });
  const strangers = await downloadOf(await addUser(server));
  expect(secrets.filter(secret => strangers.includes(secret))).toEqual([]);
});
