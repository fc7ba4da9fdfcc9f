import {groupBy, unique} from '../collections';
import {distanceKm, type Point} from '../geo/point';
import type {Listing} from '../listings/listing';
import type {Offer} from '../listings/offer';
import type {ListItem} from '../lists/list';
import {soughtKeys} from './match';
import {pinnedIdOf} from './need';

export const MAX_BASKET_SUPPLIERS = 30;

/** What to look for on behalf of one item. */
export interface Sought {
  itemId: string;
  keys: string[];
  /** Its linked and pinned products, which count whatever their names. */
  productIds: string[];
}

export interface BasketSearch {
  sought: Sought[];
  origin: Point;
  currency: string;
}

/** Every offer that mentions each item, among one set of suppliers. */
export interface BasketMarket {
  supplierCount: number;
  offersByItem: Partial<Record<string, Offer[]>>;
}

export const soughtFor = (item: ListItem): Sought => ({
  itemId: item.id,
  keys: soughtKeys(item.label),
  productIds: unique([pinnedIdOf(item), item.link?.productId]).flatMap(
    id => id ?? [],
  ),
});

/**
 * Orders the suppliers seen in a sample of each item's listings: first those
 * that add the most items not yet on offer, then those that sell the most, and
 * of equals the nearest.
 */
export function rankSuppliers(samples: Listing[][], origin: Point) {
  const sightings = samples.flatMap((listings, item) =>
    listings.map(listing => ({listing, item})),
  );
  const waiting = [
    ...groupBy(sightings, ({listing}) => listing.supplierId),
  ].map(([id, seen]) => ({
    id,
    items: unique(seen.map(({item}) => item)),
    km: distanceKm(origin, seen[0].listing),
  }));

  const onOffer = new Set<number>();
  const added = ({items}: {items: number[]}) =>
    items.filter(item => !onOffer.has(item)).length;
  const ranked: string[] = [];
  while (ranked.length < MAX_BASKET_SUPPLIERS) {
    const next = waiting
      .sort(
        (a, b) =>
          added(b) - added(a) || b.items.length - a.items.length || a.km - b.km,
      )
      .shift();
    if (!next) {
      break;
    }
    ranked.push(next.id);
    next.items.forEach(item => onOffer.add(item));
  }
  return ranked;
}
