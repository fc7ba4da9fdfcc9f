import {
  and,
  documentId,
  FieldPath,
  limit,
  or,
  orderBy,
  query,
  startAfter,
  where,
  type QueryFilterConstraint,
} from 'firebase/firestore';
import type {IndexedListing} from '../../models/listings/listing';
import type {Offer} from '../../models/listings/offer';
import {
  MOST_SORTED,
  SEARCH_PAGE,
  type OfferSearch,
} from '../../models/listings/search';
import {discountAt} from '../../models/money/quote';
import {matchesKeys} from '../../models/search/keys';
import type {Backend} from './backend.service';
import {listings, readAll} from './documents.service';
import {priceListings} from './offers.service';

/** Keeps a query within Firestore's 100 filters. Further words are checked here. */
export const MAX_QUERY_KEYS = 6;

/** Bounds a page whose matches keep being dropped on the device. */
const MAX_QUERIES_A_PAGE = 20;

export interface SearchCursor {
  tier: number;
  after: string[] | null;
}

export interface SearchPage {
  offers: Offer[];
  /** Null when there are no more matches. */
  next: SearchCursor | null;
}

export const FIRST_PAGE: SearchCursor = {tier: 0, after: null};

export const isWholeWord = (key: string, whole = true) =>
  where(new FieldPath('whole', key), '==', whole);

/** Each name that begins with all the keys, save those that have all whole. */
const isPrefixMatch = (keys: string[]) =>
  or(
    ...keys.map((firstPartial, index) =>
      and(
        ...keys.slice(0, index).map(key => isWholeWord(key)),
        isWholeWord(firstPartial, false),
        ...keys
          .slice(index + 1)
          .map(key => where(new FieldPath('starts', key), '==', true)),
      ),
    ),
  );

export function isWithin(within: OfferSearch['within']) {
  if ('cell' in within) {
    return where('reach', 'array-contains', within.cell);
  }
  return 'country' in within
    ? where('country', '==', within.country)
    : where('supplierId', '==', within.supplierId);
}

/**
 * The queries whose results follow one another: whole words before prefixes,
 * and Diamond first within each. An `orderBy` would need an index for each key.
 */
function tiersOf(search: OfferSearch): QueryFilterConstraint[][] {
  const keys = search.keys.slice(0, MAX_QUERY_KEYS);
  const common = [
    isWithin(search.within),
    ...(search.category ? [where('category', '==', search.category)] : []),
    ...(search.promotionsOnly ? [where('hasPromotion', '==', true)] : []),
  ];
  const byWords: QueryFilterConstraint[][] =
    keys.length > 0
      ? [keys.map(key => isWholeWord(key)), [isPrefixMatch(keys)]]
      : [[]];
  const byPlan =
    search.cheapestFirst || 'supplierId' in search.within
      ? [[]]
      : [true, false].map(diamond => [where('diamond', '==', diamond)]);
  return byWords.flatMap(words =>
    byPlan.map(plan => [...common, ...words, ...plan]),
  );
}

export async function searchOffers(
  backend: Backend,
  search: OfferSearch,
  cursor = FIRST_PAGE,
): Promise<SearchPage> {
  const tiers = tiersOf(search);
  // One past the limit tells whether there were more.
  const size = search.cheapestFirst ? MOST_SORTED + 1 : SEARCH_PAGE;
  const byName = 'supplierId' in search.within && tiers[0]?.length === 1;
  const passes = (listing: IndexedListing) =>
    matchesKeys(listing, search.keys) &&
    (!search.promotionsOnly || discountAt(listing.promotion, Date.now()) > 0);

  const found: IndexedListing[] = [];
  let {tier, after} = cursor;
  for (
    let asked = 0;
    asked < MAX_QUERIES_A_PAGE && found.length < size && tier < tiers.length;
    asked++
  ) {
    // A page at a time, so that each read fits a weak signal's patience.
    const wanted = Math.min(SEARCH_PAGE, size - found.length);
    const batch: IndexedListing[] = await readAll(
      query(
        listings(backend),
        and(...(tiers[tier] ?? [])),
        ...(byName ? [orderBy('name')] : []),
        orderBy(documentId()),
        ...(after ? [startAfter(...after)] : []),
        limit(wanted),
      ),
    );
    found.push(...batch.filter(passes));
    const last = batch[wanted - 1];
    after = last ? [...(byName ? [last.name] : []), last.id] : null;
    tier += last ? 0 : 1;
  }

  return {
    offers: await priceListings(
      backend,
      found.slice(0, MOST_SORTED),
      search.currency,
    ),
    next: tier < tiers.length ? {tier, after} : null,
  };
}
