import {createHash} from 'node:crypto';
import {warn} from 'firebase-functions/logger';
import type {Subscription} from '../../models/plans/subscription';
import type {RefusalCode} from '../../models/refusal';
import type {Server} from '../core/server';
import {billingAccountOf} from './collections';
import type {Receipt} from './receiptChecker';

type Question = Pick<Subscription, 'supplierId' | 'storeToken' | 'checkedAt'>;

export function subscriptionOf(
  {purchaseId, replaces, plan, nextPlan, status, expiresAt}: Receipt,
  {supplierId, storeToken, checkedAt}: Question,
): Subscription {
  const idOf = (purchase: string) =>
    createHash('sha256').update(`${supplierId} ${purchase}`).digest('hex');
  const ranOut = status === 'cancelled' && expiresAt <= checkedAt;
  return {
    id: idOf(purchaseId),
    supplierId,
    plan,
    storeToken,
    status: ranOut ? 'expired' : status,
    expiresAt,
    nextPlan: status === 'active' && nextPlan !== plan ? nextPlan : null,
    replaces: replaces && idOf(replaces),
    checkedAt,
  };
}

/** Why a real purchase earns this supplier nothing, or null if it counts. */
export async function objectionTo(
  server: Server,
  supplierId: string,
  {accountToken, isTest}: Receipt,
): Promise<RefusalCode | null> {
  const account = (await billingAccountOf(server, supplierId).get()).data();
  if (!accountToken || accountToken.toLowerCase() !== account?.accountToken) {
    return 'plans.refusals.otherAccount';
  }
  return isTest && !server.receipts?.reviewerIds.includes(supplierId)
    ? 'plans.refusals.testPurchase'
    : null;
}

export const logStoreFailure = (error: unknown) =>
  warn('A store gave no answer', {cause: String(error)});

/** The plan stands if this fails: the daily check tries again, and Google Play waits three days. */
export const acknowledge = (receipt: Receipt) =>
  receipt.acknowledge?.().catch(logStoreFailure);
