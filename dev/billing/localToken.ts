// The local store keeps no records on the server: a token spells out its whole
// purchase, so every worker process reads the same from it.
import {PAID_PLANS, type PaidPlan} from '../../models/plans/plan';
import {DAY, type Instant} from '../../models/time';

export const LOCAL_PERIOD_MS = 30 * DAY;

export interface LocalPurchase {
  accountToken: string;
  plan: PaidPlan;
  /** The end of the first period. */
  paidUntil: Instant;
  renews: boolean;
}

export const localTokenOf = ({
  accountToken,
  plan,
  paidUntil,
  renews,
}: LocalPurchase) => ['local', accountToken, plan, paidUntil, renews].join(':');

export function readLocalToken(storeToken: string): LocalPurchase | null {
  const [store, accountToken, name, until, renews] = storeToken.split(':');
  const plan = PAID_PLANS.find(each => each === name);
  const paidUntil = new Date(Number(until)).getTime();
  return store === 'local' && accountToken && plan && paidUntil
    ? {accountToken, plan, paidUntil, renews: renews === 'true'}
    : null;
}

export function expiryOf({paidUntil, renews}: LocalPurchase, now: Instant) {
  const renewals =
    renews && now >= paidUntil
      ? Math.floor((now - paidUntil) / LOCAL_PERIOD_MS) + 1
      : 0;
  return paidUntil + renewals * LOCAL_PERIOD_MS;
}
