import {useCallback} from 'react';
import {quotePrice} from '../../../models/money/quote';
import type {Product} from '../../../models/products/product';
import {useNow} from '../../hooks/useNow';
import {useOnReturn} from '../../hooks/useOnReturn';
import {useMarketRates, useOwnBusiness} from '../../hooks/useSuppliers';

/** What a buyer in the supplier's local currency sees, once the rates are known. */
export function useOwnQuotes() {
  const now = useNow();
  const supplier = useOwnBusiness().data;
  const {data: rates, retry} = useMarketRates();
  useOnReturn(retry);
  return useCallback(
    (product: Product) =>
      supplier &&
      rates &&
      quotePrice(product, supplier, {
        currency: supplier.localCurrency,
        rates,
        now,
      }),
    [supplier, rates, now],
  );
}
