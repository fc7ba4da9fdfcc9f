import type {Role} from '../../models/accounts/user';
import {groupBy} from '../../models/collections';
import {anonymised} from '../../models/privacy/deletion';
import {STOCK_RANGE} from '../../models/products/product';
import {wholePacks} from '../../models/requests/draft';
import {DELETED_PARTY, otherParty} from '../../models/requests/request';
import {products, readEach, requests} from '../core/collections';
import type {Server} from '../core/server';

const REQUESTS_A_TRANSACTION = 50;

/** Returns how many it did. Each leaves the query, so a rerun resumes. */
const anonymiseSome = (server: Server, userId: string, role: Role) =>
  server.db.runTransaction(async transaction => {
    const now = server.now();
    const {docs} = await transaction.get(
      requests(server)
        .where(`${role}Id`, '==', userId)
        .limit(REQUESTS_A_TRANSACTION),
    );
    const accepted = docs
      .map(each => each.data())
      .filter(({status}) => status === 'accepted');
    const held = groupBy(
      accepted.flatMap(request => request.lines),
      line => line.productId,
    );

    for (const product of await readEach(transaction, products(server), [
      ...held.keys(),
    ])) {
      if (product) {
        transaction.update(products(server).doc(product.id), {
          stock: Math.min(
            STOCK_RANGE.max,
            product.stock + wholePacks(held.get(product.id) ?? []),
          ),
          updatedAt: new Date(now),
        });
      }
    }
    for (const request of docs) {
      if (otherParty(request.data(), role).id === DELETED_PARTY) {
        transaction.delete(request.ref);
      } else {
        transaction.set(request.ref, anonymised(request.data(), role, now));
      }
    }
    return docs.length;
  });

export async function anonymiseRequests(server: Server, userId: string) {
  for (const role of ['buyer', 'supplier'] as const) {
    let done = REQUESTS_A_TRANSACTION;
    while (done === REQUESTS_A_TRANSACTION) {
      done = await anonymiseSome(server, userId, role);
    }
  }
}
