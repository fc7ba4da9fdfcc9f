import type {Query, Transaction} from 'firebase-admin/firestore';
import type {Promotion} from '../../models/promotions/promotion';
import {products, readEach} from '../core/collections';
import type {Server} from '../core/server';
import {promotions} from './collections';

/** Products or promotions changed in one transaction. */
export const BATCH_SIZE = 200;

type Cause = NonNullable<Promotion['endedBy']>;

/** Ends these promotions and takes their copies off the products. Reads, then writes. */
export async function closePromotions(
  server: Server,
  transaction: Transaction,
  open: Promotion[],
  endedBy: Cause,
) {
  const promoted = await readEach(
    transaction,
    products(server),
    open.map(promotion => promotion.productId),
  );
  open.forEach(({id, productId, endsAt}, index) => {
    const now = server.now();
    transaction.update(
      promotions(server).doc(id),
      endsAt <= now ? {endedBy: 'calendar'} : {endedBy, endsAt: new Date(now)},
    );
    // Past its last day, the product may already carry the next one.
    if (promoted[index]?.promotion?.endsAt === endsAt) {
      transaction.update(products(server).doc(productId), {promotion: null});
    }
  });
}

/** Returns those that it closed, as they were. */
export async function closeBatch(
  server: Server,
  transaction: Transaction,
  open: Query<Promotion>,
  endedBy: Cause,
) {
  const {docs} = await transaction.get(open.limit(BATCH_SIZE));
  const batch = docs.map(each => each.data());
  await closePromotions(server, transaction, batch, endedBy);
  return batch;
}

export async function closeAll(
  server: Server,
  open: Query<Promotion>,
  endedBy: Cause,
) {
  let closed;
  do {
    closed = await server.db.runTransaction(transaction =>
      closeBatch(server, transaction, open, endedBy),
    );
  } while (closed.length === BATCH_SIZE);
}
