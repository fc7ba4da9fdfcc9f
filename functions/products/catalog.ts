import type {Transaction} from 'firebase-admin/firestore';
import {chunked, unique} from '../../models/collections';
import {PRODUCT_LIMIT, roomLeft} from '../../models/plans/plan';
import {
  applyChanges,
  type ChangeOutcome,
  type ProductChange,
} from '../../models/products/bulk';
import type {Product} from '../../models/products/product';
import type {NewProduct} from '../../models/products/schemas';
import {Refusal} from '../../models/refusal';
import type {Supplier} from '../../models/suppliers/supplier';
import type {Caller} from '../core/area';
import {listings, products, readEach} from '../core/collections';
import type {Server} from '../core/server';
import {bulkWriter, inCommits, PRODUCTS_A_COMMIT} from './bulkWrite';
import {countProducts, withBusiness, withCatalogLock} from './catalogLock';

/** Those of `ids` that exist. One that is someone else's refuses the lot. */
async function readOwn(
  server: Server,
  transaction: Transaction,
  caller: Caller,
  ids: string[],
) {
  const found = (
    await readEach(transaction, products(server), unique(ids))
  ).filter(product => product !== undefined);
  if (found.some(product => product.supplierId !== caller.id)) {
    throw new Refusal('common.refusals.notAllowed');
  }
  return found;
}

export async function checkRoom(
  server: Server,
  transaction: Transaction,
  {id, plan}: Supplier,
  which: 'all' | 'published',
  wanted: number,
) {
  const limit = PRODUCT_LIMIT[plan];
  if (limit === null || wanted === 0) {
    return;
  }
  const room = roomLeft(
    plan,
    await countProducts(server, transaction, id, which),
  );
  if (wanted > room) {
    throw new Refusal(
      `products.refusals.${which === 'all' ? 'catalogFull' : 'publishedFull'}`,
      {limit, room},
    );
  }
}

/** A repeat with the same id saves over the first and adds nothing. */
export async function createProduct(
  server: Server,
  caller: Caller,
  {publish, ...details}: NewProduct,
) {
  if (details.photoKeys.some(key => !key.startsWith(`${caller.id}/`))) {
    throw new Refusal('common.refusals.notAllowed');
  }
  await withCatalogLock(server, caller.id, async (transaction, supplier) => {
    const [known] = await readOwn(server, transaction, caller, [details.id]);
    if (!known) {
      await checkRoom(server, transaction, supplier, 'all', 1);
    } else if (publish && known.status === 'draft') {
      await checkRoom(server, transaction, supplier, 'published', 1);
    }
    transaction.set(products(server).doc(details.id), {
      ...details,
      supplierId: caller.id,
      status: publish ? 'published' : 'draft',
      promotion: known?.promotion ?? null,
      createdAt: known?.createdAt ?? server.now(),
      updatedAt: server.now(),
    });
  });
  return null;
}

const setStatus =
  (status: Product['status']) =>
  async (server: Server, caller: Caller, {ids}: {ids: string[]}) => {
    let found = 0;
    for (const some of chunked(ids, PRODUCTS_A_COMMIT)) {
      found += await withCatalogLock(
        server,
        caller.id,
        async (transaction, supplier) => {
          const own = await readOwn(server, transaction, caller, some);
          const due = own.filter(product => product.status !== status);
          if (status === 'published') {
            await checkRoom(server, transaction, supplier, status, due.length);
          }
          await bulkWriter(server, transaction, supplier).update(
            due.map(product => ({...product, status})),
          );
          return own.length;
        },
      );
    }
    if (found === 0) {
      throw new Refusal('common.refusals.notFound');
    }
    return null;
  };

export const publishProducts = setStatus('published');
export const unpublishProducts = setStatus('draft');

export async function changeProducts(
  server: Server,
  caller: Caller,
  {changes}: {changes: ProductChange[]},
): Promise<ChangeOutcome> {
  const counts = await inCommits(changes, some =>
    withBusiness(server, caller.id, async (transaction, supplier) => {
      const own = await readOwn(
        server,
        transaction,
        caller,
        some.map(({id}) => id),
      );
      const {edited, doneBefore} = applyChanges(own, some);
      await bulkWriter(server, transaction, supplier).update(edited);
      return doneBefore + edited.length;
    }),
  );
  const changed = counts.reduce((sum, count) => sum + count, 0);
  return {changed, skipped: changes.length - changed};
}

export const removePhotos = (server: Server, owners: Product[]) =>
  Promise.all(
    owners
      .flatMap(product => product.photoKeys)
      .map(key => server.media?.remove(key)),
  );

export async function deleteProducts(
  server: Server,
  caller: Caller,
  {ids}: {ids: string[]},
) {
  for (const some of chunked(ids, PRODUCTS_A_COMMIT)) {
    await server.db.runTransaction(async transaction => {
      const own = await readOwn(server, transaction, caller, some);
      // Photos first: once the product is gone, nothing remembers their keys.
      await removePhotos(server, own);
      for (const {id} of own) {
        transaction.delete(products(server).doc(id));
        transaction.delete(listings(server).doc(id));
      }
    });
  }
  return null;
}
