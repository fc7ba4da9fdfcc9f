import type {ReceiptChecker} from '../../functions/plans/receiptChecker';
import {STORES} from '../../models/plans/subscription';
import {expiryOf, readLocalToken} from './localToken';

export const localReceipts: ReceiptChecker = {
  stores: STORES,
  reviewerIds: [],
  async check(storeToken, now) {
    const purchase = readLocalToken(storeToken);
    return (
      purchase && {
        // One subscription an account, which each new token replaces.
        purchaseId: purchase.accountToken,
        replaces: null,
        accountToken: purchase.accountToken,
        plan: purchase.plan,
        nextPlan: null,
        status: purchase.renews ? 'active' : 'cancelled',
        expiresAt: expiryOf(purchase, now),
        isTest: false,
      }
    );
  },
};
