import {isDeepStrictEqual} from 'node:util';
import type {Query} from 'firebase-admin/firestore';
import {indexById, unique} from '../../models/collections';
import {listingOf} from '../../models/listings/listing';
import {listings, products, readEach, suppliers} from '../core/collections';
import {pagesOf} from '../core/pages';
import type {Server} from '../core/server';

/** Makes these products' listings match their sources, writing only what differs. */
export const syncListings = (server: Server, productIds: string[]) =>
  server.db.runTransaction(async transaction => {
    const sources = await readEach(transaction, products(server), productIds);
    const supplierIds = unique(
      sources.flatMap(product => product?.supplierId ?? []),
    );
    const owners = await readEach(transaction, suppliers(server), supplierIds);
    const ownerById = indexById(owners.filter(owner => owner !== undefined));
    const shown = await readEach(transaction, listings(server), productIds);

    productIds.forEach((id, index) => {
      const product = sources[index];
      const owner = product && ownerById[product.supplierId];
      const listing = product && owner && listingOf(product, owner);
      if (listing && !isDeepStrictEqual(listing, shown[index])) {
        transaction.set(listings(server).doc(id), listing);
      } else if (!listing && shown[index]) {
        transaction.delete(listings(server).doc(id));
      }
    });
  });

/** Goes over the listings too, to find any whose product is gone. */
export async function syncAllListings(server: Server, supplierId?: string) {
  const done = new Set<string>();
  for (const collection of [products(server), listings(server)]) {
    const ids: Query = collection.select();
    for await (const page of pagesOf(
      supplierId ? ids.where('supplierId', '==', supplierId) : ids,
    )) {
      const due = page.map(({id}) => id).filter(id => !done.has(id));
      due.forEach(id => done.add(id));
      await syncListings(server, due);
    }
  }
}
