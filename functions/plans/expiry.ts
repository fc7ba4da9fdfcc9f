import {chunked, unique} from '../../models/collections';
import {
  isInForce,
  isPastExpiry,
  type Subscription,
} from '../../models/plans/subscription';
import {Refusal} from '../../models/refusal';
import {HOUR} from '../../models/time';
import {suppliers} from '../core/collections';
import {pagesOf} from '../core/pages';
import type {Server} from '../core/server';
import {applyAnswers} from './applyAnswers';
import {subscriptions, subscriptionsOf} from './collections';
import {
  acknowledge,
  logStoreFailure,
  objectionTo,
  subscriptionOf,
} from './receipts';

/** With an hourly run, no answer gets older than a day. */
const RECHECK_AFTER_MS = 23 * HOUR;
const SUPPLIERS_AT_ONCE = 10;
const UNEXPIRED = ['active', 'cancelled'];

/** Null leaves the subscription as it is, to run into its grace. */
async function askAgain(
  server: Server,
  known: Subscription,
): Promise<Subscription | null> {
  const checkedAt = server.now();
  const ended = {...known, status: 'expired', checkedAt} as const;
  const receipt = await server.receipts
    ?.check(known.storeToken, checkedAt)
    .catch(logStoreFailure);
  if (!receipt) {
    // A mistyped setting also makes a store deny a purchase, so paid time stands.
    return receipt === null && !isInForce(known, checkedAt) ? ended : null;
  }
  if (await objectionTo(server, known.supplierId, receipt)) {
    return ended;
  }
  await acknowledge(receipt);
  return {...subscriptionOf(receipt, {...known, checkedAt}), id: known.id};
}

/** Asks the stores again, and follows their answers. */
export async function settlePlan(server: Server, supplierId: string) {
  const {docs} = await subscriptionsOf(server, supplierId)
    .where('status', 'in', UNEXPIRED)
    .get();
  const answers = await Promise.all(
    docs.map(each => askAgain(server, each.data())),
  );
  return applyAnswers(
    server,
    supplierId,
    answers.filter(answer => answer !== null),
  );
}

async function readSupplier(server: Server, id: string) {
  const supplier = (await suppliers(server).doc(id).get()).data();
  if (!supplier) {
    throw new Refusal('common.refusals.needsBusiness');
  }
  return supplier;
}

/** The supplier, after a plan that is past its expiry has renewed or ended. */
export async function settledSupplier(server: Server, id: string) {
  const supplier = await readSupplier(server, id);
  if (!isPastExpiry(supplier, server.now())) {
    return supplier;
  }
  await settlePlan(server, id);
  return readSupplier(server, id);
}

async function* dueSuppliers(server: Server) {
  const now = server.now();
  for await (const page of pagesOf(
    suppliers(server).where('planExpiresAt', '<=', new Date(now)),
  )) {
    yield* chunked(
      page.map(({id}) => id),
      SUPPLIERS_AT_ONCE,
    );
  }
  const stale = subscriptions(server)
    .where('status', 'in', UNEXPIRED)
    .where('checkedAt', '<=', new Date(now - RECHECK_AFTER_MS));
  for await (const page of pagesOf(stale)) {
    yield* chunked(
      unique(page.map(each => each.data().supplierId)),
      SUPPLIERS_AT_ONCE,
    );
  }
}

/** One supplier's failure stops no other, and fails the run so that it is retried. */
export async function settleDuePlans(server: Server) {
  const failures: unknown[] = [];
  for await (const ids of dueSuppliers(server)) {
    await Promise.all(
      ids.map(id =>
        settlePlan(server, id).catch((error: unknown) => {
          // The only refusal is of a business that is being deleted.
          if (!(error instanceof Refusal)) {
            failures.push(error);
          }
        }),
      ),
    );
  }
  if (failures.length > 0) {
    throw new AggregateError(failures, 'Some plans were not settled');
  }
}
