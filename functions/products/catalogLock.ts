import type {Transaction} from 'firebase-admin/firestore';
import {Refusal} from '../../models/refusal';
import type {Supplier} from '../../models/suppliers/supplier';
import {products, suppliers} from '../core/collections';
import type {Server} from '../core/server';

const MAX_ATTEMPTS = 12;

const queuesByServer = new WeakMap<Server, Map<string, Promise<unknown>>>();

/** Within one instance a supplier's calls wait in line, which beats fighting over the lock. */
function inTurn<Result>(
  server: Server,
  supplierId: string,
  work: () => Promise<Result>,
) {
  const queues =
    queuesByServer.get(server) ?? new Map<string, Promise<unknown>>();
  queuesByServer.set(server, queues);
  const turn = (queues.get(supplierId) ?? Promise.resolve()).then(work, work);
  queues.set(supplierId, turn);
  return turn.finally(
    () => queues.get(supplierId) === turn && queues.delete(supplierId),
  );
}

type Work<Result> = (
  transaction: Transaction,
  supplier: Supplier,
) => Promise<Result>;

/** A transaction during which the business stays as it was read. Several can run at once. */
export const withBusiness = <Result>(
  server: Server,
  supplierId: string,
  work: Work<Result>,
) =>
  server.db.runTransaction(
    async transaction =>
      work(transaction, await readBusiness(server, transaction, supplierId)),
    {maxAttempts: MAX_ATTEMPTS},
  );

async function readBusiness(
  server: Server,
  transaction: Transaction,
  supplierId: string,
) {
  const supplier = (
    await transaction.get(suppliers(server).doc(supplierId))
  ).data();
  if (!supplier) {
    throw new Refusal('common.refusals.needsBusiness');
  }
  return supplier;
}

export const lockOf = (
  server: Server,
  supplierId: string,
  name: 'catalog' | 'import',
) => suppliers(server).doc(supplierId).collection('locks').doc(name);

/**
 * A transaction for work that depends on how many products a supplier has.
 * Each writes the same document, so no two can both take the last place.
 */
export const withCatalogLock = <Result>(
  server: Server,
  supplierId: string,
  work: Work<Result>,
) =>
  inTurn(server, supplierId, () =>
    server.db.runTransaction(
      async transaction => {
        const lock = lockOf(server, supplierId, 'catalog');
        await transaction.get(lock);
        const result = await work(
          transaction,
          await readBusiness(server, transaction, supplierId),
        );
        transaction.set(lock, {takenAt: new Date(server.now())});
        return result;
      },
      {maxAttempts: MAX_ATTEMPTS},
    ),
  );

export const catalogOf = (server: Server, supplierId: string) =>
  products(server).where('supplierId', '==', supplierId);

export async function countProducts(
  server: Server,
  transaction: Transaction,
  supplierId: string,
  which: 'all' | 'published',
) {
  const catalog = catalogOf(server, supplierId);
  const counted =
    which === 'all' ? catalog : catalog.where('status', '==', which);
  return (await transaction.get(counted.count())).data().count;
}
