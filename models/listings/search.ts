import Big from 'big.js';
import {groupBy} from '../collections';
import type {Category} from '../products/category';
import {measureOf, unitPriceOf} from '../products/pack';
import type {Instant} from '../time';
import {quoteOffer, type Offer} from './offer';

export const SEARCH_PAGE = 20;

/** How many matches "Cheapest first" sorts. */
export const MOST_SORTED = 200;

export interface OfferSearch {
  /** A cell rather than a position, so the server never learns where a buyer is. */
  within: {cell: string} | {country: string} | {supplierId: string};
  keys: string[];
  category: Category | null;
  promotionsOnly: boolean;
  cheapestFirst: boolean;
  currency: string;
}

/**
 * By unit price. A kilo and a litre don't compare, so each measure is sorted
 * apart, the commonest first; then come packs of no stated size, by pack
 * price, and last the prices that have no rate.
 */
export function sortCheapestFirst(offers: Offer[], now: Instant) {
  const priced = offers.flatMap(offer => {
    const {local} = quoteOffer(offer, now);
    const {pack} = offer;
    return local === null
      ? []
      : {
          offer,
          measure: pack && measureOf(pack.unit),
          price: pack ? unitPriceOf(local, pack) : Big(local),
        };
  });
  const weightOf = (group: typeof priced) =>
    group[0]?.measure ? group.length : 0;
  return [
    ...[...groupBy(priced, each => each.measure).values()]
      .sort((a, b) => weightOf(b) - weightOf(a))
      .flatMap(group => group.sort((a, b) => a.price.cmp(b.price)))
      .map(({offer}) => offer),
    ...offers.filter(offer => offer.conversion.source === 'missing'),
  ];
}
