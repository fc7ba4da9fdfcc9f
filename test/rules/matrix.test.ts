import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import {
  business,
  databaseOf,
  isAllowed,
  message,
  owner,
  parties,
  product,
  put,
  request,
  resetAccounts,
  server,
} from './world';

const EVERYONE = ['signedOut', 'stranger', 'other', 'owner'];
const SIGNED_IN = ['stranger', 'other', 'owner'];
const PARTIES = ['other', 'owner'];
const OWNER = ['owner'];

const ofOwner = ['supplierId', '==', 'owner'];
const readBy = who => ({get: who, list: who});
const serverOnly = (path, readers, filter) => ({
  path,
  model: {...parties, count: 1},
  change: {count: 2},
  filter,
  allowed: readBy(readers),
});
const mark = name => ({
  path: `users/owner/${name}/stranger`,
  model: {otherId: 'stranger'},
  change: {otherId: 'stranger'},
  allowed: {...readBy(OWNER), create: OWNER, update: OWNER, delete: OWNER},
});

const COLLECTIONS = [
  {
    path: 'users/owner',
    model: owner,
    change: {displayName: 'Renamed'},
    allowed: {get: OWNER, update: OWNER},
  },
  {
    path: 'users/owner/readMarks/other_owner',
    model: {otherId: 'other', readCount: 1},
    change: {readCount: 2},
    allowed: {...readBy(OWNER), create: OWNER, update: OWNER},
  },
  {
    ...serverOnly('users/owner/pauses/messages', []),
    model: {endsAt: 1},
    allowed: {get: OWNER},
  },
  mark('blocks'),
  mark('favourites'),
  {
    path: 'suppliers/owner',
    model: business,
    change: {name: 'Renamed'},
    filter: ['published', '==', true],
    allowed: {...readBy(SIGNED_IN), update: OWNER},
  },
  {
    path: 'suppliers/owner',
    model: {...business, published: false},
    change: {name: 'Renamed'},
    allowed: {get: OWNER, update: OWNER},
  },
  {
    path: 'products/one',
    model: product,
    change: {stock: 3, updatedAt: serverTimestamp()},
    filter: ofOwner,
    allowed: {...readBy(OWNER), update: OWNER},
  },
  {
    path: 'requests/one',
    model: request,
    change: {status: 'accepted', updatedAt: serverTimestamp()},
    party: true,
    allowed: {...readBy(PARTIES), update: OWNER},
  },
  {
    path: 'messages/one',
    model: {...message, sentAt: 1},
    created: message,
    change: {body: 'Edited'},
    party: true,
    allowed: {...readBy(PARTIES), create: OWNER},
  },
  {...serverOnly('threads/other_owner', PARTIES), party: true},
  {...serverOnly('priceHistories/listed', []), allowed: {get: SIGNED_IN}},
  serverOnly('priceHistories/unlisted', []),
  serverOnly('promotions/one', OWNER, ofOwner),
  serverOnly('subscriptions/one', OWNER, ofOwner),
  ...['listings/one', 'tiles/one', 'rates/current'].map(path =>
    serverOnly(path, SIGNED_IN),
  ),
  ...[
    'deletionRequests/owner',
    'reports/one',
    'suppliers/owner/billing/account',
    'suppliers/owner/statistics/current',
    'suppliers/owner/statistics/sales0/years/2027',
    'suppliers/owner/statistics/views/sheets/2027-01',
    'users/owner/viewMarks/recent',
    'suppliers/owner/locks/catalog',
    'users/owner/quotas/sendRequest',
    'anything/else',
  ].map(path => serverOnly(path, [])),
];

/** Which operations the rules let `who` do, each tried on fresh data. */
async function operationsOpenTo(
  who,
  {path, model, created = model, change, filter, party},
  prepare = () => {},
) {
  const db = await databaseOf(who);
  const reference = doc(db, path);
  const asked = party
    ? who === 'other'
      ? ['buyerId', '==', 'other']
      : ofOwner
    : filter;
  const attempts = {
    get: () => getDocFromServer(reference),
    list: () =>
      getDocsFromServer(
        query(
          collection(db, reference.parent.path),
          ...(asked ? [where(...asked)] : []),
        ),
      ),
    update: () => updateDoc(reference, change),
    delete: () => deleteDoc(reference),
    create: () =>
      server.db
        .doc(path)
        .delete()
        .then(() => setDoc(reference, created)),
  };
  await resetAccounts();
  await put(path, model);
  await prepare();
  const open = [];
  for (const [name, attempt] of Object.entries(attempts)) {
    if (await isAllowed(attempt())) {
      open.push(name);
    }
  }
  return open.sort();
}

beforeAll(() => put('listings/listed', {}));

describe.each(COLLECTIONS)('$path', entry => {
  test.each(EVERYONE)('%s', async who => {
    const expected = Object.keys(entry.allowed).filter(operation =>
      entry.allowed[operation].includes(who),
    );
    expect(await operationsOpenTo(who, entry)).toEqual(expected.sort());
  });

  test('the token of a deleted owner writes nothing', async () => {
    const open = await operationsOpenTo('owner', entry, () =>
      server.db.doc('users/owner').delete(),
    );
    expect(
      open.filter(operation => !['get', 'list'].includes(operation)),
    ).toEqual([]);
  });
});

test('only someone signed in may learn that a product is gone', async () => {
  const asks = async who =>
    isAllowed(getDocFromServer(doc(await databaseOf(who), 'products/gone')));
  expect([await asks('signedOut'), await asks('owner')]).toEqual([false, true]);
});
