import {useCatalogQuery} from '../../features/products/productsApi';
import {useLoadable} from '../../hooks/useLoadable';

const SHOWN_OF_EACH = 8;

const KINDS = ['out', 'low'] as const;

const useFirst = (filter: (typeof KINDS)[number]) =>
  useLoadable(
    useCatalogQuery({filter, count: SHOWN_OF_EACH + 1}),
    `shortStock/${filter}`,
  ).data ?? [];

/** Live: products that have run out, then those that are running low. */
export function useShortStock() {
  const found = {out: useFirst('out'), low: useFirst('low')};
  return {
    products: KINDS.flatMap(kind => found[kind].slice(0, SHOWN_OF_EACH)),
    /** The catalog's filter that holds more than are shown. */
    moreUnder: KINDS.find(kind => found[kind].length > SHOWN_OF_EACH),
  };
}
