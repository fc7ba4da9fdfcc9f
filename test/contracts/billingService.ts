import {v4 as uuid} from 'uuid';
import {PAID_PLANS} from '../../models/plans/plan';

/**
 * What the app relies on in a BillingService. Before each test `setUp` gives:
 * - `billing`, on a store account that has bought nothing;
 * - `receipts`, the server's ReceiptChecker for the same store;
 * - `cancelNext()` and `failNext()`, which decide the next purchase;
 * - `stopRenewing()`, as the user would in the store's own settings.
 */
export function describeBillingService(name, setUp) {
  describe(`${name} as a BillingService`, () => {
    const accountToken = uuid();
    let store;
    beforeEach(async () => {
      store = await setUp();
    });

    const buy = plan => store.billing.purchase(plan, accountToken);
    const receiptOf = ({storeToken}) =>
      store.receipts.check(storeToken, Date.now());

    test('offers each paid plan once, with a price and a period', async () => {
      const offers = await store.billing.getPlans();
      expect(offers.map(({plan}) => plan).sort()).toEqual(
        [...PAID_PLANS].sort(),
      );
      for (const {price, period} of offers) {
        expect(price).toMatch(/\p{Nd}/u);
        expect(['month', 'year']).toContain(period);
      }
    });

    test.each(PAID_PLANS)(
      'sells %s with a token that leads the server to the account',
      async plan => {
        const {status, purchase} = await buy(plan);
        expect([status, purchase.plan]).toEqual(['purchased', plan]);
        expect(purchase.expiresAt).toBeGreaterThan(Date.now());
        expect(await receiptOf(purchase)).toMatchObject({
          plan,
          accountToken,
          status: 'active',
        });
      },
    );

    test('resolves, and holds nothing, when a purchase is cancelled or fails', async () => {
      await store.cancelNext();
      expect(await buy('gold')).toEqual({status: 'cancelled'});
      await store.failNext();
      expect(await buy('gold')).toEqual({status: 'failed'});
      expect(await store.billing.restore()).toEqual([]);
    });

    test('replaces one plan with the next, and restores only that one', async () => {
      const gold = await receiptOf((await buy('gold')).purchase);
      await buy('diamond');
      const restored = await store.billing.restore();
      expect(restored.map(({plan}) => plan)).toEqual(['diamond']);
      const {purchaseId, replaces} = await receiptOf(restored[0]);
      expect([purchaseId, replaces]).toContain(gold.purchaseId);
    });

    test('tells its listeners of a change, until they stop listening', async () => {
      await buy('gold');
      const stopped = jest.fn();
      store.billing.onUpdate(stopped)();
      let stop;
      const heard = new Promise(
        resolve => (stop = store.billing.onUpdate(resolve)),
      );
      await store.stopRenewing();
      expect(await receiptOf(await heard)).toMatchObject({status: 'cancelled'});
      expect(stopped).not.toHaveBeenCalled();
      stop();
    });
  });
}
