import {randomUUID} from 'node:crypto';
import type {PlanStanding} from '../../models/plans/actions';
import {
  leadingOf,
  splitToken,
  type Store,
} from '../../models/plans/subscription';
import {MINUTE} from '../../models/time';
import type {Server} from '../core/server';
import {withCatalogLock} from '../products/catalogLock';
import {billingAccountOf, subscriptionsOf} from './collections';
import {settledSupplier, settlePlan} from './expiry';

const issueAccountToken = (server: Server, supplierId: string) =>
  withCatalogLock(server, supplierId, async transaction => {
    const account = billingAccountOf(server, supplierId);
    const accountToken =
      (await transaction.get(account)).data()?.accountToken ?? randomUUID();
    transaction.set(account, {accountToken}, {merge: true});
    return accountToken;
  });

/**
 * One that renews in another store stops purchases on this phone, which can't
 * tell when it is cancelled there. So its store is asked again.
 */
async function readLeading(server: Server, supplierId: string, store: Store) {
  const {docs} = await subscriptionsOf(server, supplierId).get();
  const leading = leadingOf(
    docs.map(each => each.data()),
    server.now(),
  );
  return leading?.status === 'active' &&
    splitToken(leading.storeToken).store !== store &&
    leading.checkedAt < server.now() - MINUTE
    ? leadingOf(await settlePlan(server, supplierId), server.now())
    : leading;
}

export async function readPlan(
  server: Server,
  {id}: {id: string},
  {store}: {store: Store},
): Promise<PlanStanding> {
  await settledSupplier(server, id);
  const [account, subscription = null] = await Promise.all([
    billingAccountOf(server, id).get(),
    readLeading(server, id, store),
  ]);
  const {accountToken, change = null} = account.data() ?? {};
  return {
    accountToken: accountToken ?? (await issueAccountToken(server, id)),
    takesPurchases: !!server.receipts?.stores.includes(store),
    subscription,
    change,
  };
}

export const dismissPlanChange = (server: Server, {id}: {id: string}) =>
  withCatalogLock(server, id, async transaction => {
    transaction.set(
      billingAccountOf(server, id),
      {change: null},
      {merge: true},
    );
    return null;
  });
