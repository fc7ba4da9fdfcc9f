import {
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  where,
} from 'firebase/firestore';
import type {ProductChange} from '../../models/products/bulk';
import {
  CATALOG_FILTERS,
  type CatalogFilter,
} from '../../models/products/catalogFilter';
import {LOW_STOCK} from '../../models/products/product';
import type {ProductDetails} from '../../models/products/schemas';
import {isReason, Refusal} from '../../models/refusal';
import {SECOND} from '../../models/time';
import {callAction} from './actions.service';
import type {Backend} from './backend.service';
import {
  products,
  readCount,
  transact,
  watchAll,
  watchOne,
} from './documents.service';

const newestFirst = () => orderBy('createdAt', 'desc');

const CONSTRAINTS = {
  all: () => [newestFirst()],
  draft: () => [where('status', '==', 'draft'), newestFirst()],
  low: () => [
    where('stock', '>', 0),
    where('stock', '<=', LOW_STOCK),
    orderBy('stock'),
  ],
  out: () => [where('stock', '==', 0)],
};

const catalog = (backend: Backend, uid: string, filter: CatalogFilter) =>
  query(
    products(backend),
    where('supplierId', '==', uid),
    ...CONSTRAINTS[filter](),
  );

export const watchCatalog = (
  backend: Backend,
  uid: string,
  filter: CatalogFilter,
  count: number,
) => watchAll(query(catalog(backend, uid, filter), limit(count)));

export const watchWholeCatalog = (backend: Backend, uid: string) =>
  watchAll(catalog(backend, uid, 'all'));

const countCatalog = (backend: Backend, uid: string, filter: CatalogFilter) =>
  readCount(catalog(backend, uid, filter));

export const countByFilter = async (backend: Backend, uid: string) =>
  Object.fromEntries(
    await Promise.all(
      CATALOG_FILTERS.map(async filter => [
        filter,
        await countCatalog(backend, uid, filter),
      ]),
    ),
  ) as Record<CatalogFilter, number>;

export const watchProduct = (backend: Backend, id: string) =>
  watchOne(doc(products(backend), id));

export interface ProductEdit {
  id: string;
  /** Only what the supplier changed, so that nothing stale is written back. */
  changes: Partial<ProductDetails & {status: 'draft'}>;
  /** The stock that they were looking at. */
  seenStock: number;
}

/** Refuses to change a stock that has moved since it was seen. Safe to repeat. */
export const editProduct = (
  backend: Backend,
  {id, changes, seenStock}: ProductEdit,
) =>
  transact(backend, async transaction => {
    const reference = doc(products(backend), id);
    const stock = (await transaction.get(reference)).data()?.stock;
    if (stock === undefined) {
      throw new Refusal('common.refusals.notFound');
    }
    if (
      changes.stock !== undefined &&
      stock !== seenStock &&
      stock !== changes.stock
    ) {
      throw new Refusal('products.refusals.stockMoved', {
        seen: seenStock,
        stock,
      });
    }
    transaction.update(reference, {...changes, updatedAt: serverTimestamp()});
  });

/** The stock as it now is, if that is why an edit was refused. */
export const movedStockOf = (failure: unknown) =>
  isReason(failure) && failure.code === 'products.refusals.stockMoved'
    ? Number(failure.params?.stock)
    : null;

/** How long to wait for a call that writes `count` products. The server gives up at two minutes. */
export const patienceFor = (count: number) =>
  Math.min(20 + count / 30, 130) * SECOND;

export const actOnProducts = (
  backend: Backend,
  verb: 'publish' | 'unpublish' | 'delete',
  ids: string[],
) => callAction(backend, `${verb}Products`, {ids}, patienceFor(ids.length));

export const changeProducts = (backend: Backend, changes: ProductChange[]) =>
  callAction(backend, 'changeProducts', {changes}, patienceFor(changes.length));

export interface Restock {
  productId: string;
  added: number;
  /** The same on a retry, which then takes the place of the earlier try. */
  restockId: string;
}

export const restock = (
  backend: Backend,
  {productId, added, restockId}: Restock,
) =>
  transact(backend, async transaction => {
    const reference = doc(products(backend), productId);
    const product = (await transaction.get(reference)).data();
    if (!product) {
      throw new Refusal('common.refusals.notFound');
    }
    const {stock, lastRestock} = product;
    const addedBefore = lastRestock?.id === restockId ? lastRestock.added : 0;
    transaction.update(reference, {
      stock: Math.max(0, stock - addedBefore + added),
      lastRestock: {id: restockId, added},
      updatedAt: serverTimestamp(),
    });
  });
