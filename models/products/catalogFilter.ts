import {stockLevelOf, type Product} from './product';

export const CATALOG_FILTERS = ['all', 'draft', 'low', 'out'] as const;

export type CatalogFilter = (typeof CATALOG_FILTERS)[number];

export const passesFilter = (product: Product, filter: CatalogFilter) =>
  ['all', product.status, stockLevelOf(product.stock)].includes(filter);
