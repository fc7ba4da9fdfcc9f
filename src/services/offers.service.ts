import {doc, documentId, query, where} from 'firebase/firestore';
import {chunked, indexById, unique} from '../../models/collections';
import {
  withoutIndex,
  type IndexedListing,
  type Listing,
} from '../../models/listings/listing';
import {offerOf, type Offer} from '../../models/listings/offer';
import type {PriceHistory} from '../../models/priceHistory/priceHistory';
import type {Backend} from './backend.service';
import {
  collectionOf,
  listings,
  MAX_IN_VALUES,
  readAll,
  readOne,
  watchOne,
  type Feed,
} from './documents.service';
import {forgetRates, recentMarketRates, recentSupplier} from './rates.service';

/**
 * Adds each listing's rate. If a supplier doesn't load the whole call fails,
 * since the market rate in place of its own would be a wrong price.
 */
export async function priceListings(
  backend: Backend,
  found: IndexedListing[],
  currency: string,
): Promise<Offer[]> {
  const foreign = found.filter(listing => listing.currency !== currency);
  const [rates, ...owners] = await Promise.all([
    foreign.length > 0 ? recentMarketRates(backend) : {},
    ...unique(foreign.map(listing => listing.supplierId)).map(id =>
      recentSupplier(backend, id),
    ),
  ]);
  const ownerById = indexById(owners.filter(owner => owner !== null));
  return found.flatMap(listing => {
    const owner = ownerById[listing.supplierId] ?? null;
    return owner || listing.currency === currency
      ? offerOf(withoutIndex(listing), currency, rates, owner)
      : [];
  });
}

export async function readListings(backend: Backend, productIds: string[]) {
  const found = await Promise.all(
    chunked(unique(productIds), MAX_IN_VALUES).map(ids =>
      readAll(query(listings(backend), where(documentId(), 'in', ids))),
    ),
  );
  return found.flat();
}

/** At this moment's prices and rates. Products no longer on sale are left out. */
export async function readOffers(
  backend: Backend,
  productIds: string[],
  currency: string,
) {
  forgetRates(backend);
  return priceListings(
    backend,
    await readListings(backend, productIds),
    currency,
  );
}

export const watchListing =
  (backend: Backend, id: string): Feed<Listing | null> =>
  (onValue, onError) =>
    watchOne(doc(listings(backend), id))(
      listing => onValue(listing && withoutIndex(listing)),
      onError,
    );

export const readPriceHistory = (backend: Backend, productId: string) =>
  readOne(
    doc(collectionOf<PriceHistory>(backend, 'priceHistories'), productId),
  );
