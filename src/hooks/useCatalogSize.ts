import {useEffect} from 'react';
import {useFilterCountsQuery} from '../features/products/productsApi';
import {useLoadable} from './useLoadable';
import {useOnReturn} from './useOnReturn';
import {useOwnBusiness} from './useSuppliers';

/** Counted again on return, and when a change of plan may have unpublished some. */
export function useCatalogSize() {
  const query = useFilterCountsQuery();
  const {refetch} = query;
  const plan = useOwnBusiness().data?.plan;
  useOnReturn(refetch);
  useEffect(() => {
    refetch();
  }, [refetch, plan]);
  const counts = useLoadable(query, 'catalogCounts').data;
  return counts && {all: counts.all, published: counts.all - counts.draft};
}
