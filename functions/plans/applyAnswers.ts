import type {Transaction} from 'firebase-admin/firestore';
import {
  isPaid,
  PRODUCT_LIMIT,
  rankOf,
  type Plan,
} from '../../models/plans/plan';
import {
  leadingOf,
  withAnswers,
  type Subscription,
} from '../../models/plans/subscription';
import type {Supplier} from '../../models/suppliers/supplier';
import {suppliers} from '../core/collections';
import type {Server} from '../core/server';
import {
  catalogOf,
  countProducts,
  withCatalogLock,
} from '../products/catalogLock';
import {BATCH_SIZE, closeBatch} from './closePromotions';
import {
  billingAccountOf,
  openPromotions,
  subscriptions,
  subscriptionsOf,
} from './collections';

async function oldestOverLimit(
  server: Server,
  transaction: Transaction,
  supplierId: string,
  plan: Plan,
) {
  const published = await countProducts(
    server,
    transaction,
    supplierId,
    'published',
  );
  const excess = published - (PRODUCT_LIMIT[plan] ?? Infinity);
  if (excess <= 0) {
    return [];
  }
  const oldest = catalogOf(server, supplierId)
    .where('status', '==', 'published')
    .orderBy('createdAt')
    .limit(Math.min(excess, BATCH_SIZE));
  return (await transaction.get(oldest)).docs;
}

/** Takes away one batch of what `plan` lacks. Returns whether that was all. */
async function trimTo(
  server: Server,
  transaction: Transaction,
  supplier: Supplier,
  plan: Plan,
) {
  const account = billingAccountOf(server, supplier.id);
  const untold = (await transaction.get(account)).data()?.change;
  const excess = await oldestOverLimit(server, transaction, supplier.id, plan);
  const open = openPromotions(server).where('supplierId', '==', supplier.id);
  const closed = isPaid(plan)
    ? []
    : await closeBatch(server, transaction, open, 'plan');

  for (const {ref} of excess) {
    transaction.update(ref, {
      status: 'draft',
      updatedAt: new Date(server.now()),
    });
  }
  const cutShort = closed.filter(({endsAt}) => endsAt > server.now());
  const change = {
    from:
      untold && rankOf(untold.from) > rankOf(supplier.plan)
        ? untold.from
        : supplier.plan,
    to: plan,
    unpublished: (untold?.unpublished ?? 0) + excess.length,
    promotionsEnded: (untold?.promotionsEnded ?? 0) + cutShort.length,
  };
  transaction.set(account, {change}, {merge: true});
  return Math.max(excess.length, closed.length) < BATCH_SIZE;
}

/**
 * Brings a supplier's plan, catalog and promotions in line with the stores'
 * answers, and returns the subscriptions. Those and the plan are written with
 * the last batch, so an interrupted run is still due and the next resumes it.
 */
export async function applyAnswers(
  server: Server,
  supplierId: string,
  answers: Subscription[],
): Promise<Subscription[]> {
  const applied = await withCatalogLock(
    server,
    supplierId,
    async (transaction, supplier) => {
      const {docs} = await transaction.get(subscriptionsOf(server, supplierId));
      const known = docs.map(each => each.data());
      const held = withAnswers(known, answers);
      const {plan, expiresAt} =
        leadingOf(held, server.now()) ??
        ({plan: 'free', expiresAt: null} as const);

      const stepsDown = rankOf(plan) < rankOf(supplier.plan);
      if (stepsDown && !(await trimTo(server, transaction, supplier, plan))) {
        return null;
      }
      for (const changed of held.filter(each => !known.includes(each))) {
        transaction.set(subscriptions(server).doc(changed.id), changed);
      }
      if (plan !== supplier.plan || expiresAt !== supplier.planExpiresAt) {
        transaction.update(suppliers(server).doc(supplierId), {
          plan,
          planExpiresAt: expiresAt === null ? null : new Date(expiresAt),
        });
      }
      return held;
    },
  );
  return applied ?? applyAnswers(server, supplierId, answers);
}
