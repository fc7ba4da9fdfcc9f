import {cellsWithin} from '../geo/cells';
import type {Point} from '../geo/point';
import type {Product} from '../products/product';
import {searchKeysOf, type SearchKeys} from '../search/keys';
import type {Supplier} from '../suppliers/supplier';

export const NEARBY_KM = 10;

type Shown = Omit<Product, 'code' | 'status' | 'createdAt' | 'updatedAt'>;

/** What buyers see of a published product. It has the product's id. */
export interface Listing extends Shown, Point {
  supplierName: string;
  diamond: boolean;
}

/** A listing as stored, with the fields that queries need. */
export interface IndexedListing extends Listing, SearchKeys {
  country: string;
  hasPromotion: boolean;
  /** The cells from which its supplier counts as nearby. */
  reach: string[];
}

const shownOf = ({
  id,
  supplierId,
  name,
  description,
  category,
  pack,
  price,
  currency,
  stock,
  photoKeys,
  promotion,
}: Shown): Shown => ({
  id,
  supplierId,
  name,
  description,
  category,
  pack,
  price,
  currency,
  stock,
  photoKeys,
  promotion,
});

/** Null when buyers must not see the product. */
export function listingOf(
  product: Product,
  supplier: Supplier,
): IndexedListing | null {
  if (product.status !== 'published' || !supplier.published) {
    return null;
  }
  return {
    ...shownOf(product),
    ...searchKeysOf(product.name, product.pack),
    supplierName: supplier.name,
    lat: supplier.lat,
    lng: supplier.lng,
    diamond: supplier.plan === 'diamond',
    country: supplier.country,
    hasPromotion: product.promotion !== null,
    reach: cellsWithin(supplier, NEARBY_KM),
  };
}

export function withoutIndex(listing: IndexedListing): Listing {
  const {supplierName, lat, lng, diamond} = listing;
  return {...shownOf(listing), supplierName, lat, lng, diamond};
}
