import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, useRef, useState} from 'react';
import {
  passesFilter,
  type CatalogFilter,
} from '../../../models/products/catalogFilter';
import {matchingProducts} from '../../../models/products/catalogSearch';
import type {Product} from '../../../models/products/product';
import {
  useCatalogQuery,
  useFilterCountsQuery,
} from '../../features/products/productsApi';
import {useCatalogSearch} from '../../hooks/useCatalogSearch';
import {useDebounced} from '../../hooks/useDebounced';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLivePages} from '../../hooks/useLivePages';
import {useLoadable} from '../../hooks/useLoadable';
import {useOnReturn} from '../../hooks/useOnReturn';

/** Counts can't be listened to, so they are read again when the products change. */
function useFilterCounts(products: Product[] | undefined) {
  const counts = useFilterCountsQuery();
  const {refetch} = counts;
  const focused = useIsFocused();
  const settled = useDebounced(products);
  const counted = useRef(settled);
  useOnReturn(refetch);
  useEffect(() => {
    counted.current ??= products;
  }, [products]);
  useEffect(() => {
    // A read that is under way may have missed the change.
    if (settled && !counts.isFetching) {
      if (focused && counted.current !== settled) {
        refetch();
      }
      counted.current = settled;
    }
  }, [counts.isFetching, focused, refetch, settled]);
  return useLoadable(counts, 'catalogCounts').data;
}

/**
 * The catalog a page at a time. Searching or selecting needs all of it, which
 * is then kept live, since listening costs less than reading it again.
 */
export function useCatalog(
  filter: CatalogFilter,
  text: string,
  selecting: boolean,
) {
  const online = useIsOnline();
  const searching = text.trim() !== '';
  const [needsAll, setNeedsAll] = useState(false);
  if (!needsAll && (searching || selecting)) {
    setNeedsAll(true);
  }
  const pages = useLivePages(`catalog/${filter}`, function usePage(count) {
    return useCatalogQuery({filter, count});
  });
  const whole = useCatalogSearch('', needsAll);
  const source = whole.data || (searching && online) ? whole : pages;
  const data = useMemo(
    () =>
      source.data &&
      matchingProducts(source.data, text).filter(product =>
        passesFilter(product, filter),
      ),
    [source.data, text, filter],
  );
  return {
    shown: {...source, data},
    /** Every product, once they have been read. */
    all: whole.data,
    counts: useFilterCounts(source.isStored ? undefined : source.data),
    showMore: whole.data ? undefined : pages.showMore,
  };
}
