import {randomUUID} from 'node:crypto';
import type {PlanStanding} from '../../models/plans/actions';
import {leadingOf} from '../../models/plans/subscription';
import type {Server} from '../core/server';
import {withCatalogLock} from '../products/catalogLock';
import {billingAccountOf, subscriptionsOf} from './collections';
import {settledSupplier} from './expiry';

const issueAccountToken = (server: Server, supplierId: string) =>
  withCatalogLock(server, supplierId, async transaction => {
    const account = billingAccountOf(server, supplierId);
    const accountToken =
      (await transaction.get(account)).data()?.accountToken ?? randomUUID();
    transaction.set(account, {accountToken}, {merge: true});
    return accountToken;
  });

export async function readPlan(
  server: Server,
  {id}: {id: string},
): Promise<PlanStanding> {
  await settledSupplier(server, id);
  const [account, held] = await Promise.all([
    billingAccountOf(server, id).get(),
    subscriptionsOf(server, id).get(),
  ]);
  const {accountToken, change = null} = account.data() ?? {};
  return {
    accountToken: accountToken ?? (await issueAccountToken(server, id)),
    takesPurchases: server.receipts !== null,
    subscription:
      leadingOf(
        held.docs.map(each => each.data()),
        server.now(),
      ) ?? null,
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
