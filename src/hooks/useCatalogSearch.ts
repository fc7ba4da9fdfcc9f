import {useMemo} from 'react';
import type {Product} from '../../models/products/product';
import {
  matchesKeys,
  queryKeysOf,
  searchKeysOf,
  type SearchKeys,
} from '../../models/search/keys';
import type {Loadable} from '../components/Loaded';
import {useWholeCatalogQuery} from '../features/products/productsApi';
import {useLoadable} from './useLoadable';

const keysByProduct = new WeakMap<Product, SearchKeys>();

function keysOf(product: Product) {
  const keys =
    keysByProduct.get(product) ??
    searchKeysOf(`${product.name} ${product.code}`);
  keysByProduct.set(product, keys);
  return keys;
}

export function matchingProducts(products: Product[], text: string) {
  const keys = queryKeysOf(text);
  return keys.length > 0
    ? products.filter(product => matchesKeys(keysOf(product), keys))
    : products;
}

/**
 * The supplier's own products by name or code. Drafts have no listing to
 * query, so it reads the whole catalog, and only once `active`.
 */
export function useCatalogSearch(
  text: string,
  active: boolean,
): Loadable<Product[]> {
  const catalog = useLoadable(useWholeCatalogQuery(undefined, {skip: !active}));
  const data = useMemo(
    () => catalog.data && matchingProducts(catalog.data, text),
    [catalog.data, text],
  );
  return {...catalog, data};
}
