import {useCatalogQuery} from '../../features/products/productsApi';
import {useLoadable} from '../../hooks/useLoadable';

const SHOWN_OF_EACH = 8;

const useFirst = (filter: 'out' | 'low') =>
  useLoadable(
    useCatalogQuery({filter, count: SHOWN_OF_EACH + 1}),
    `shortStock/${filter}`,
  ).data ?? [];

/** Live: products that have run out, then those that are running low. */
export function useShortStock() {
  const kinds = [useFirst('out'), useFirst('low')];
  return {
    products: kinds.flatMap(kind => kind.slice(0, SHOWN_OF_EACH)),
    hasMore: kinds.some(kind => kind.length > SHOWN_OF_EACH),
  };
}
