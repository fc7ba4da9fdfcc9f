import type {Point} from '../geo/point';
import type {Product} from '../products/product';
import type {Supplier} from '../suppliers/supplier';

/** What buyers see of a published product. It has the product's id. */
export interface Listing
  extends
    Point,
    Pick<
      Product,
      | 'id'
      | 'supplierId'
      | 'name'
      | 'description'
      | 'category'
      | 'pack'
      | 'price'
      | 'currency'
      | 'stock'
      | 'photoKeys'
      | 'promotion'
    > {
  supplierName: string;
  country: string;
  diamond: boolean;
}

/** A listing with its supplier, without whose rate it can't be priced. */
export interface Offer {
  listing: Listing;
  supplier: Supplier;
}
