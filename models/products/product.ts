import type {Decimal} from '../money/decimal';
import type {PromotionWindow} from '../money/quote';
import type {Instant} from '../time';
import type {Category} from './category';
import type {Amount} from './pack';

export const PRICE_RANGE = {min: 0.01, max: 9_999_999};
export const STOCK_RANGE = {min: 0, max: 9_999_999};
export const MAX_PRODUCT_NAME = 120;
export const MAX_DESCRIPTION = 2000;
export const MAX_CODE = 64;
export const PACK_RANGE = {min: 0.001, max: 100_000};
export const PACK_PLACES = 3;
export const MAX_PHOTOS = 6;
export const LOW_STOCK = 5;

export interface Product {
  id: string;
  supplierId: string;
  name: string;
  description: string;
  category: Category;
  /** The supplier's own product code, or empty. */
  code: string;
  /** Null when the supplier gave no unit, so there is no unit price. */
  pack: Amount | null;
  /** For one pack. */
  price: Decimal;
  currency: string;
  /** In packs. */
  stock: number;
  /** So that a retry of it is known. */
  lastRestock?: {id: string; added: number};
  photoKeys: string[];
  status: 'draft' | 'published';
  /** The server's copy of the product's scheduled or running promotion. */
  promotion: PromotionWindow | null;
  createdAt: Instant;
  updatedAt: Instant;
}

export type StockLevel = 'out' | 'low' | 'available';

export function stockLevelOf(stock: number): StockLevel {
  if (stock <= 0) {
    return 'out';
  }
  return stock <= LOW_STOCK ? 'low' : 'available';
}
