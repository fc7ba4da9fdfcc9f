import type {Supplier} from '../suppliers/supplier';
import {HOUR, type Instant} from '../time';
import {rankOf, type PaidPlan, type Plan} from './plan';

/** How long a plan outlasts its expiry while its store gives no answer. */
export const GRACE_HOURS = 48;

export const STORES = ['play', 'appStore'] as const;

export type Store = (typeof STORES)[number];

export interface Subscription {
  id: string;
  supplierId: string;
  plan: PaidPlan;
  /** The store's name, a colon, and the store's own reference. */
  storeToken: string;
  /** A cancelled one is paid up to `expiresAt`, and won't renew. */
  status: 'active' | 'cancelled' | 'expired';
  expiresAt: Instant;
  /** Another plan that the store will renew it as. */
  nextPlan: PaidPlan | null;
  /** The subscription that this one took the place of. */
  replaces: string | null;
  /** When the store said all this. */
  checkedAt: Instant;
}

/** What a step down to a smaller plan did to the business. */
export interface PlanChange {
  from: Plan;
  to: Plan;
  unpublished: number;
  promotionsEnded: number;
}

type Term = Pick<Subscription, 'plan' | 'status' | 'expiresAt'>;

export const graceEndOf = (expiresAt: Instant) =>
  expiresAt + GRACE_HOURS * HOUR;

export const isInForce = ({status, expiresAt}: Term, now: Instant) =>
  status !== 'expired' && now < graceEndOf(expiresAt);

/** The one that sets the plan: the highest in force, and of those the longest. */
export const leadingOf = <Held extends Term>(held: Held[], now: Instant) =>
  held
    .filter(each => isInForce(each, now))
    .sort(
      (a, b) => rankOf(b.plan) - rankOf(a.plan) || b.expiresAt - a.expiresAt,
    )[0];

/** A store's answers over what was known. An older answer never undoes a newer. */
export function withAnswers(known: Subscription[], answers: Subscription[]) {
  const byAge = [...known, ...answers].sort(
    (a, b) => a.checkedAt - b.checkedAt,
  );
  const replaced = new Set(byAge.map(each => each.replaces));
  return [...new Map(byAge.map(each => [each.id, each])).values()].map(
    (each): Subscription =>
      replaced.has(each.id) && each.status !== 'expired'
        ? {...each, status: 'expired'}
        : each,
  );
}

export const isPastExpiry = (
  {planExpiresAt}: Pick<Supplier, 'planExpiresAt'>,
  now: Instant,
) => planExpiresAt !== null && planExpiresAt <= now;

export function splitToken(storeToken: string) {
  const [store = '', ...reference] = storeToken.split(':');
  return {store, reference: reference.join(':')};
}
