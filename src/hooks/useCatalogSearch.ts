import {useMemo} from 'react';
import {matchingProducts} from '../../models/products/catalogSearch';
import type {Product} from '../../models/products/product';
import type {Loadable} from '../components/Loaded';
import {useWholeCatalogQuery} from '../features/products/productsApi';
import {useLoadable} from './useLoadable';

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
