import type {CatalogFilter} from '../../../models/products/catalogFilter';
import type {NewProduct} from '../../../models/products/schemas';
import {callAction} from '../../services/actions.service';
import {
  countByFilter,
  countCatalog,
  editProduct,
  watchCatalog,
  watchProduct,
  watchWholeCatalog,
  type ProductEdit,
} from '../../services/products.service';
import {api} from '../api';
import {fromFeed, fromService} from '../endpoints';

export const {
  useCatalogQuery,
  useWholeCatalogQuery,
  useCatalogCountQuery,
  useFilterCountsQuery,
  useProductQuery,
  useAddProductMutation,
  useEditProductMutation,
  usePublishProductsMutation,
  useRemoveProductsMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    catalog: build.query(
      fromFeed(({backend, uid}, page: {filter: CatalogFilter; count: number}) =>
        watchCatalog(backend, uid, page.filter, page.count),
      ),
    ),
    wholeCatalog: build.query(
      fromFeed(({backend, uid}) => watchWholeCatalog(backend, uid)),
    ),
    catalogCount: build.query(
      fromService(({backend, uid}, filter: CatalogFilter) =>
        countCatalog(backend, uid, filter),
      ),
    ),
    filterCounts: build.query(
      fromService(({backend, uid}) => countByFilter(backend, uid)),
    ),
    product: build.query(
      fromFeed(({backend}, id: string) => watchProduct(backend, id)),
    ),
    addProduct: build.mutation(
      fromService(({backend}, product: NewProduct) =>
        callAction(backend, 'createProduct', product),
      ),
    ),
    editProduct: build.mutation(
      fromService(({backend}, edit: ProductEdit) => editProduct(backend, edit)),
    ),
    publishProducts: build.mutation(
      fromService(({backend}, ids: string[]) =>
        callAction(backend, 'publishProducts', {ids}),
      ),
    ),
    removeProducts: build.mutation(
      fromService(({backend}, ids: string[]) =>
        callAction(backend, 'deleteProducts', {ids}),
      ),
    ),
  }),
});
