import type {Server} from '../../functions/core/server';
import {claimPurchase} from '../../functions/plans/claimPurchase';
import {readPlan} from '../../functions/plans/standing';
import type {PaidPlan} from '../../models/plans/plan';
import {LOCAL_PERIOD_MS, localTokenOf, type LocalPurchase} from './localToken';

/** Buys a plan in the local store with no app. By default it renews for ever. */
export async function grantLocalPlan(
  server: Server,
  supplier: {id: string},
  plan: PaidPlan,
  terms: Partial<LocalPurchase> = {},
) {
  const {accountToken} = await readPlan(server, supplier, {store: 'play'});
  const paidUntil = server.now() + LOCAL_PERIOD_MS;
  return claimPurchase(server, supplier, {
    storeToken: localTokenOf({
      accountToken,
      plan,
      paidUntil,
      renews: true,
      ...terms,
    }),
  });
}
