import {randomUUID} from 'node:crypto';
import type {Transaction} from 'firebase-admin/firestore';
import {PRODUCT_LIMIT} from '../../models/plans/plan';
import {identityOf} from '../../models/priceLists/matching';
import type {AddedProduct, Import} from '../../models/priceLists/schemas';
import type {Product} from '../../models/products/product';
import {Refusal} from '../../models/refusal';
import type {Supplier} from '../../models/suppliers/supplier';
import type {Caller} from '../core/area';
import {products} from '../core/collections';
import type {Server} from '../core/server';
import {bulkWriter, inCommits} from '../products/bulkWrite';
import {changeProducts, checkRoom} from '../products/catalog';
import {
  catalogOf,
  lockOf,
  withBusiness,
  withCatalogLock,
} from '../products/catalogLock';

/** Those that the catalog doesn't have yet, from an earlier try for instance. */
async function missingProducts(
  server: Server,
  supplierId: string,
  added: AddedProduct[],
) {
  const catalog = await catalogOf(server, supplierId)
    .select('name', 'code', 'pack')
    .get();
  const missing = new Map(added.map(each => [identityOf(each), each]));
  catalog.forEach(known => missing.delete(identityOf(known.data() as Product)));
  const now = server.now();
  return [...missing.values()].map(({publish, ...values}, index): Product => ({
    ...values,
    id: products(server).doc().id,
    supplierId,
    photoKeys: [],
    status: publish ? 'published' : 'draft',
    promotion: null,
    // The catalog shows the newest first, and so keeps the file's order.
    createdAt: now - index,
    updatedAt: now,
  }));
}

/**
 * A retry can arrive while the first try still runs. Each run takes the turn
 * before it reads the catalog, and writes only while it holds it.
 */
async function addProducts(
  server: Server,
  supplierId: string,
  added: AddedProduct[],
) {
  const turn = lockOf(server, supplierId, 'import');
  const run = randomUUID();
  await withBusiness(server, supplierId, async transaction => {
    transaction.set(turn, {run});
  });
  const missing = await missingProducts(server, supplierId, added);

  await inCommits(missing, async some => {
    async function add(transaction: Transaction, supplier: Supplier) {
      if ((await transaction.get(turn)).get('run') !== run) {
        throw new Refusal('priceLists.refusals.superseded');
      }
      await checkRoom(server, transaction, supplier, 'all', missing.length);
      bulkWriter(server, transaction, supplier).add(some);
      return true;
    }
    // With no limit there is nothing to count, so commits needn't wait for the lock.
    const isDone = await withBusiness(
      server,
      supplierId,
      async (transaction, supplier) =>
        PRODUCT_LIMIT[supplier.plan] === null && add(transaction, supplier),
    );
    return isDone || withCatalogLock(server, supplierId, add);
  });
}

/** Adding goes first, so that the plan's refusal leaves everything as it was. */
export async function importProducts(
  server: Server,
  caller: Caller,
  {added, changes}: Import,
) {
  if (added.length > 0) {
    await addProducts(server, caller.id, added);
  }
  return {
    added: added.length,
    ...(await changeProducts(server, caller, {changes})),
  };
}
