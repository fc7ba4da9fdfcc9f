import {localTokenOf} from '../../dev/billing/localToken';
import {suppliers} from '../../functions/core/collections';
import {subscriptions} from '../../functions/plans/collections';
import {settleDuePlans} from '../../functions/plans/expiry';
import {storeReceipts} from '../../functions/plans/stores/storeReceipts';
import {DAY, MINUTE} from '../../models/time';
import {serverAt} from '../support/clock';
import {addSupplier, stored} from '../support/market';
import {act, refusalOf} from '../support/servers';
import {loopbackStores, STORE_SETTINGS} from '../support/stores';

jest.spyOn(require('firebase-functions/logger'), 'warn').mockReturnValue();

const START = Date.parse('2027-03-01T12:00:00Z');
const PAID_UNTIL = START + 30 * DAY;

let stores, server, supplier, accountToken;

beforeEach(async () => {
  stores = await loopbackStores();
  server = serverAt(START);
  configure({});
  supplier = await addSupplier(server);
  ({accountToken} = await act(server, supplier, 'readPlan', {store: 'play'}));
});
afterEach(() => stores.close());

function configure(settings) {
  server.receipts = storeReceipts(
    {...STORE_SETTINGS, ...settings},
    stores.access,
  );
}

const claim = (storeToken, who = supplier) =>
  act(server, who, 'claimPurchase', {storeToken});
const refusalTo = async (...args) =>
  (await refusalOf(claim(...args))).code.split('.').at(-1);
const planOf = async (who = supplier) =>
  (await stored(suppliers(server), who)).plan;

const item = (plan, expiry = PAID_UNTIL, autoRenewEnabled = true) => ({
  productId: `plan.${plan}`,
  expiryTime: new Date(expiry).toISOString(),
  autoRenewingPlan: {autoRenewEnabled},
});
const onPlay = ({state = 'ACTIVE', ...fields} = {}) => ({
  subscriptionState: `SUBSCRIPTION_STATE_${state}`,
  acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
  externalAccountIdentifiers: {obfuscatedExternalAccountId: accountToken},
  lineItems: [item('gold')],
  ...fields,
});
const onAppStore = fields => ({
  productId: 'plan.gold',
  expiresDate: PAID_UNTIL,
  appAccountToken: accountToken,
  ...fields,
});
const acknowledgements = () =>
  stores.paths.filter(path => path.endsWith(':acknowledge'));

test("plan and expiry are the store's, and a second check changes nothing", async () => {
  stores.play.one = onPlay();
  await act(server, supplier, 'claimPurchase', {
    storeToken: 'play:one',
    plan: 'diamond',
    expiresAt: START + 999 * DAY,
  });
  expect(await stored(suppliers(server), supplier)).toMatchObject({
    plan: 'gold',
    planExpiresAt: PAID_UNTIL,
  });

  const writeTimes = async () =>
    [
      ...(await subscriptions(server).get()).docs,
      ...(await suppliers(server).get()).docs,
    ].map(each => each.updateTime);
  const before = await writeTimes();
  server.advance(MINUTE);
  await claim('play:one');
  expect(await writeTimes()).toEqual(before);
  expect(acknowledgements()).toHaveLength(1);
});

test('a purchase counts only for the account whose UUID it carries', async () => {
  const other = await addSupplier(server);
  stores.play.one = onPlay();
  stores.play.unmarked = onPlay({externalAccountIdentifiers: undefined});
  expect(await refusalTo('play:one', other)).toBe('otherAccount');
  expect(await refusalTo('play:unmarked', other)).toBe('otherAccount');
  expect(
    (await act(server, other, 'readPlan', {store: 'play'})).accountToken,
  ).not.toBe(accountToken);
  expect(
    (await act(server, supplier, 'readPlan', {store: 'play'})).accountToken,
  ).toBe(accountToken);
  expect(await refusalTo('play:one', other)).toBe('otherAccount');
  expect([await planOf(other), acknowledgements()]).toEqual(['free', []]);
});

test('unconfigured, the server refuses every token, and configured, a local one', async () => {
  stores.play.one = onPlay();
  const local = localTokenOf({
    accountToken,
    plan: 'gold',
    paidUntil: PAID_UNTIL,
    renews: true,
  });
  expect(await refusalTo(local)).toBe('purchasesUnavailable');

  server.receipts = storeReceipts({PLAY_PACKAGE_NAME: ''}, stores.access);
  for (const token of [local, 'play:one', 'appStore:1']) {
    expect(await refusalTo(token)).toBe('purchasesUnavailable');
  }
  expect(
    await act(server, supplier, 'readPlan', {store: 'play'}),
  ).toMatchObject({
    takesPurchases: false,
    subscription: null,
  });
  expect(stores.paths).toEqual([]);
});

test('a phone is offered plans only if its own store can be asked', async () => {
  configure({APP_STORE_KEY_ID: ''});
  const isOpen = async store =>
    (await act(server, supplier, 'readPlan', {store})).takesPurchases;
  expect([await isOpen('play'), await isOpen('appStore')]).toEqual([
    true,
    false,
  ]);
});

test('a plan cancelled in one store soon shows so on a phone of the other', async () => {
  stores.play.one = onPlay();
  await claim('play:one');
  stores.play.one = onPlay({state: 'CANCELED'});
  server.advance(2 * MINUTE);
  expect(
    await act(server, supplier, 'readPlan', {store: 'appStore'}),
  ).toMatchObject({subscription: {status: 'cancelled'}});
});

test('a malformed token is refused without asking a store', async () => {
  for (const token of ['play:', 'play:..', 'play:a/b', 'appStore:1?x']) {
    expect(await refusalTo(token)).toBe('unknownPurchase');
  }
  expect(await refusalTo(`play:${'a'.repeat(2000)}`)).toBe('tooLong');
  expect(stores.paths).toEqual([]);
});

test.each([
  ['play:one', true],
  ['appStore:1', true],
  ['appStore:1', false],
])(
  'the test purchase %s counts only for a review account (released: %s)',
  async (token, released) => {
    stores.released = released;
    stores.play.one = onPlay({testPurchase: {}});
    stores.Sandbox[1] = onAppStore();
    expect(await refusalTo(token)).toBe('testPurchase');
    configure({REVIEW_ACCOUNT_IDS: `someone, ${supplier.id}`});
    await claim(token);
    expect(await planOf()).toBe('gold');
  },
);

test("the stores' errors tell an unknown purchase from an outage", async () => {
  const refusalsAt = async statuses => {
    const refusals = new Set();
    for (const status of statuses) {
      stores.play.one = status;
      stores.Production[1] = status === 410 ? undefined : status;
      refusals
        .add(await refusalTo('play:one'))
        .add(await refusalTo('appStore:1'));
    }
    return [...refusals];
  };
  expect(await refusalsAt([400, 404, 410])).toEqual(['unknownPurchase']);
  expect(await refusalsAt([401, 429, 500])).toEqual(['storeUnreachable']);
  expect(await planOf()).toBe('free');
});

describe('Google Play', () => {
  test.each([
    ['ACTIVE', PAID_UNTIL, 'active', 'gold'],
    ['IN_GRACE_PERIOD', PAID_UNTIL, 'active', 'gold'],
    ['CANCELED', PAID_UNTIL, 'cancelled', 'gold'],
    ['CANCELED', START - 1, 'expired', 'free'],
    ['ON_HOLD', START - 1, 'expired', 'free'],
    ['PAUSED', START - 1, 'expired', 'free'],
    ['EXPIRED', PAID_UNTIL, 'expired', 'free'],
  ])('%s until %d is %s', async (state, expiry, status, plan) => {
    stores.play.one = onPlay({state, lineItems: [item('gold', expiry)]});
    expect([(await claim('play:one')).status, await planOf()]).toEqual([
      status,
      plan,
    ]);
  });

  test('an unpaid change or an unknown product leaves the plan as it is', async () => {
    const change = {linkedPurchaseToken: 'one', lineItems: [item('diamond')]};
    stores.play = {
      one: onPlay(),
      pending: onPlay({...change, state: 'PENDING'}),
      dropped: onPlay({...change, state: 'PENDING_PURCHASE_CANCELED'}),
      strange: onPlay({lineItems: [item('stickers')]}),
    };
    await claim('play:one');
    expect(await refusalTo('play:pending')).toBe('purchasePending');
    expect(await refusalTo('play:dropped')).toBe('unknownPurchase');
    expect(await refusalTo('play:strange')).toBe('unknownPurchase');
    expect(await planOf()).toBe('gold');
  });

  test('a linked purchase retires the one before it for good', async () => {
    stores.play.old = onPlay({lineItems: [item('diamond')]});
    stores.play.new = onPlay({linkedPurchaseToken: 'old'});
    await claim('play:old');
    await claim('play:new');
    server.advance(MINUTE);
    expect((await claim('play:old')).status).toBe('expired');
    expect(await planOf()).toBe('gold');
  });

  test('a deferred step down keeps Diamond until Gold begins', async () => {
    const diamond = item('diamond', PAID_UNTIL, false);
    stores.play.one = onPlay({
      lineItems: [diamond, {...item('gold'), expiryTime: undefined}],
    });
    expect((await claim('play:one')).nextPlan).toBe('gold');
    expect(await planOf()).toBe('diamond');

    stores.play.one.lineItems = [diamond, item('gold', PAID_UNTIL + 30 * DAY)];
    server.setTime(PAID_UNTIL);
    await settleDuePlans(server);
    expect(await planOf()).toBe('gold');
  });

  test('a failed acknowledgement costs no plan, and is made the next day', async () => {
    stores.play.one = onPlay();
    stores.acknowledges = false;
    await claim('play:one');
    expect(await planOf()).toBe('gold');

    stores.acknowledges = true;
    server.advance(DAY);
    await settleDuePlans(server);
    expect(stores.play.one.acknowledgementState).toBe(
      'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    );
  });

  test("a plan bought again in the Play Store stays its account's", async () => {
    const {
      externalAccountIdentifiers: expiredExternalAccountIdentifiers,
      ...again
    } = onPlay();
    stores.play.one = {
      ...again,
      outOfAppPurchaseContext: {expiredExternalAccountIdentifiers},
    };
    await claim('play:one');
    server.advance(DAY);
    await settleDuePlans(server);
    expect(await planOf()).toBe('gold');
  });

  test('a refund ends the plan within a day, and a mistyped setting does not', async () => {
    stores.play.one = onPlay();
    await claim('play:one');
    server.advance(DAY);
    configure({PLAY_PACKAGE_NAME: 'app.tset'});
    await settleDuePlans(server);
    expect(await planOf()).toBe('gold');

    configure({});
    stores.play.one = onPlay({state: 'EXPIRED'});
    await settleDuePlans(server);
    expect(await planOf()).toBe('free');
  });
});

describe('the App Store', () => {
  const inGrace = {
    expiresDate: START - 5 * DAY,
    renewal: {gracePeriodExpiresDate: PAID_UNTIL},
  };

  test.each([
    [{status: 1}, 'active', 'gold'],
    [{status: 1, renewal: {autoRenewStatus: 0}}, 'cancelled', 'gold'],
    [{status: 4, ...inGrace}, 'active', 'gold'],
    [{status: 2}, 'expired', 'free'],
    [{status: 3}, 'expired', 'free'],
    [{status: 5}, 'expired', 'free'],
  ])('%j is %s', async (fields, status, plan) => {
    stores.Production[1] = onAppStore(fields);
    expect(await claim('appStore:1')).toMatchObject({
      status,
      expiresAt: PAID_UNTIL,
    });
    expect(await planOf()).toBe(plan);
  });

  test.each([
    ['plan.diamond', 'gold'],
    ['plan.gold', null],
  ])('%s that renews as Gold has %s next', async (productId, nextPlan) => {
    stores.Production[1] = onAppStore({
      productId,
      renewal: {autoRenewProductId: 'plan.gold'},
    });
    expect(await claim('appStore:1')).toMatchObject({nextPlan});
  });

  test("another app's purchase is unknown", async () => {
    stores.Production[1] = onAppStore({bundleId: 'app.other'});
    expect(await refusalTo('appStore:1')).toBe('unknownPurchase');
  });

  test('every transaction of a subscription leads to one record', async () => {
    stores.Production[1] = onAppStore({
      appAccountToken: accountToken.toUpperCase(),
    });
    stores.Production[2] = onAppStore({
      originalTransactionId: '1',
      productId: 'plan.diamond',
    });
    await claim('appStore:1');
    await claim('appStore:2');
    expect([(await subscriptions(server).get()).size, await planOf()]).toEqual([
      1,
      'diamond',
    ]);
  });

  test('a subscription bought anew for another account leaves the first', async () => {
    const other = await addSupplier(server);
    stores.Production[1] = onAppStore();
    await claim('appStore:1');
    stores.Production[1].appAccountToken = (
      await act(server, other, 'readPlan', {store: 'play'})
    ).accountToken;
    await claim('appStore:1', other);
    server.advance(DAY);
    await settleDuePlans(server);
    expect([await planOf(), await planOf(other)]).toEqual(['free', 'gold']);
  });
});
