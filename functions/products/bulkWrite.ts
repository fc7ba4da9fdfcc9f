import type {Transaction} from 'firebase-admin/firestore';
import {chunked} from '../../models/collections';
import {listingOf} from '../../models/listings/listing';
import {
  withPrice,
  type PriceHistory,
} from '../../models/priceHistory/priceHistory';
import type {Product} from '../../models/products/product';
import type {Supplier} from '../../models/suppliers/supplier';
import {touches, type DocumentChange} from '../core/area';
import {listings, products, readEach} from '../core/collections';
import type {Server} from '../core/server';
import {priceHistories} from '../priceHistory/recordPrice';

/**
 * More than any limited plan holds, so its limit refuses the first commit or
 * none; and few enough that the longest texts stay under a commit's 10 MiB.
 */
export const PRODUCTS_A_COMMIT = 400;

const COMMITS_AT_ONCE = 4;

/** Runs `commit` over the items, a few commits at a time. None is still running when it fails. */
export async function inCommits<Item, Result>(
  items: Item[],
  commit: (some: Item[]) => Promise<Result>,
) {
  const results: Result[] = [];
  for (const round of chunked(
    chunked(items, PRODUCTS_A_COMMIT),
    COMMITS_AT_ONCE,
  )) {
    const commits = round.map(commit);
    await Promise.allSettled(commits);
    results.push(...(await Promise.all(commits)));
  }
  return results;
}

/** Whether this write brought the listing and price history along, leaving its trigger no work. */
export const isProjected = (change: DocumentChange) =>
  change.after?.projectedAt !== undefined && touches(change, ['projectedAt']);

/**
 * Writes products with their listings and price histories, so that buyers get
 * a whole list's prices at once instead of one trigger at a time.
 */
export function bulkWriter(
  server: Server,
  transaction: Transaction,
  supplier: Supplier,
) {
  const now = server.now();

  function write(product: Product, known?: PriceHistory) {
    const stamped = {...product, updatedAt: now, projectedAt: now};
    transaction.set(products(server).doc(product.id), stamped);
    const history =
      product.status === 'published' && withPrice(known, product, now);
    if (history) {
      transaction.set(priceHistories(server).doc(product.id), history);
    }
    const listing = listingOf(product, supplier);
    if (listing) {
      transaction.set(listings(server).doc(product.id), listing);
    }
    return listing;
  }

  return {
    add: (added: Product[]) => added.forEach(product => write(product)),
    async update(edited: Product[]) {
      const histories = await readEach(
        transaction,
        priceHistories(server),
        edited.map(({id}) => id),
      );
      edited.forEach((product, index) => {
        if (!write(product, histories[index])) {
          transaction.delete(listings(server).doc(product.id));
        }
      });
    },
  };
}
