import {
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import {
  MAX_BASKET_SUPPLIERS,
  rankSuppliers,
  type BasketMarket,
  type BasketSearch,
  type Sought,
} from '../../models/basket/market';
import {chunked, indexById, unique} from '../../models/collections';
import {cellOf} from '../../models/geo/cells';
import type {IndexedListing} from '../../models/listings/listing';
import type {Backend} from './backend.service';
import {collectionOf, listings, readAll} from './documents.service';
import {priceListings, readListings} from './offers.service';
import {forgetRates} from './rates.service';
import {isWholeWord, isWithin, MAX_QUERY_KEYS} from './search.service';

/** How many nearby listings of each item are read to find who sells such things. */
const SAMPLE_SIZE = 12;

/** Firestore's 100 filters, of which each supplier in an `in` takes a full set. */
const MAX_FILTERS = 98;
const PAGE = 200;
const ITEMS_AT_ONCE = 8;

const hasAllWords = (keys: string[]) => (listing: IndexedListing) =>
  keys.every(key => listing.whole[key] === true);

async function readAmong(
  backend: Backend,
  supplierIds: string[],
  keys: string[],
  after?: string,
): Promise<IndexedListing[]> {
  if (keys.length === 0 || supplierIds.length === 0) {
    return [];
  }
  const askable = keys.slice(
    0,
    Math.floor(MAX_FILTERS / supplierIds.length) - 1,
  );
  const page = await readAll(
    query(
      listings(backend),
      where('supplierId', 'in', supplierIds),
      ...askable.map(key => isWholeWord(key)),
      orderBy(documentId()),
      ...(after ? [startAfter(after)] : []),
      limit(PAGE),
    ),
  );
  const last = page[PAGE - 1];
  return [
    ...page.filter(hasAllWords(keys)),
    ...(last ? await readAmong(backend, supplierIds, keys, last.id) : []),
  ];
}

/** A few at a time, so that on a weak signal none waits out its patience in a queue. */
async function forEachItem(
  sought: Sought[],
  read: (keys: string[]) => Promise<IndexedListing[]>,
) {
  const found: IndexedListing[][] = [];
  for (const some of chunked(sought, ITEMS_AT_ONCE)) {
    found.push(...(await Promise.all(some.map(({keys}) => read(keys)))));
  }
  return found;
}

/** First chooses the suppliers, then asks for every item among those same ones. */
export async function readBasketMarket(
  backend: Backend,
  uid: string,
  search: BasketSearch,
): Promise<BasketMarket> {
  const {sought, origin} = search;
  const marked = async (name: string) =>
    (
      await readAll(collectionOf<{id: string}>(backend, `users/${uid}/${name}`))
    ).map(({id}) => id);
  const [favouriteIds, blockedIds] = await Promise.all([
    marked('favourites'),
    marked('blocks'),
  ]);
  const isWelcome = (id: string) => id !== uid && !blockedIds.includes(id);

  async function sampleNearby(keys: string[]) {
    const words = keys.slice(0, MAX_QUERY_KEYS).map(key => isWholeWord(key));
    const found =
      words.length > 0
        ? await readAll(
            query(
              listings(backend),
              isWithin({cell: cellOf(origin)}),
              ...words,
              limit(SAMPLE_SIZE),
            ),
          )
        : [];
    return found.filter(
      listing => listing.stock > 0 && isWelcome(listing.supplierId),
    );
  }

  const [named, samples] = await Promise.all([
    readListings(
      backend,
      sought.flatMap(item => item.productIds),
    ),
    forEachItem(sought, sampleNearby),
  ]);
  const supplierIds = unique([
    ...named.map(listing => listing.supplierId),
    ...favouriteIds,
    ...rankSuppliers(samples, origin),
  ])
    .filter(isWelcome)
    .slice(0, MAX_BASKET_SUPPLIERS);

  const matches = await forEachItem(sought, keys =>
    readAmong(backend, supplierIds, keys),
  );
  forgetRates(backend);
  const compared = [
    ...named.filter(listing => supplierIds.includes(listing.supplierId)),
    ...matches.flat(),
  ];
  const offerById = indexById(
    await priceListings(backend, compared, search.currency),
  );

  return {
    supplierCount: supplierIds.length,
    offersByItem: Object.fromEntries(
      sought.map(({itemId, productIds}, index) => [
        itemId,
        unique([
          ...productIds,
          ...(matches[index] ?? []).map(({id}) => id),
        ]).flatMap(id => offerById[id] ?? []),
      ]),
    ),
  };
}
