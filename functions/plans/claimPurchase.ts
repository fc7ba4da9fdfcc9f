import {isDeepStrictEqual} from 'node:util';
import {Refusal} from '../../models/refusal';
import type {Server} from '../core/server';
import {applyAnswers} from './applyAnswers';
import {subscriptions} from './collections';
import {
  acknowledge,
  logStoreFailure,
  objectionTo,
  subscriptionOf,
} from './receipts';

async function readReceipt(
  server: Server,
  supplierId: string,
  storeToken: string,
) {
  if (!server.receipts) {
    throw new Refusal('plans.refusals.purchasesUnavailable');
  }
  const receipt = await server.receipts
    .check(storeToken, server.now())
    .catch((error: unknown) => {
      if (error instanceof Refusal) {
        throw error;
      }
      logStoreFailure(error);
      throw new Refusal('plans.refusals.storeUnreachable');
    });
  if (!receipt) {
    throw new Refusal('plans.refusals.unknownPurchase');
  }
  const objection = await objectionTo(server, supplierId, receipt);
  if (objection) {
    throw new Refusal(objection);
  }
  return receipt;
}

/** The app sends only the token: plan and expiry are the store's word. */
export async function claimPurchase(
  server: Server,
  {id: supplierId}: {id: string},
  {storeToken}: {storeToken: string},
) {
  const checkedAt = server.now();
  const receipt = await readReceipt(server, supplierId, storeToken);
  const answer = subscriptionOf(receipt, {supplierId, storeToken, checkedAt});
  const known = (await subscriptions(server).doc(answer.id).get()).data();
  const held =
    known && isDeepStrictEqual({...known, checkedAt}, answer)
      ? [known]
      : await applyAnswers(server, supplierId, [answer]);
  await acknowledge(receipt);
  return held.find(({id}) => id === answer.id) ?? answer;
}
