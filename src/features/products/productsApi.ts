import type {ProductChange} from '../../../models/products/bulk';
import type {CatalogFilter} from '../../../models/products/catalogFilter';
import type {NewProduct} from '../../../models/products/schemas';
import {callAction} from '../../services/actions.service';
import {
  actOnProducts,
  changeProducts,
  countByFilter,
  editProduct,
  restock,
  type Restock,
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

  useFilterCountsQuery,
  useProductQuery,
  useAddProductMutation,
  useEditProductMutation,
  useRestockMutation,
  usePublishProductsMutation,
  useUnpublishProductsMutation,
  useChangeProductsMutation,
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
    restock: build.mutation(
      fromService(({backend}, delivery: Restock) => restock(backend, delivery)),
    ),
    publishProducts: build.mutation(
      fromService(({backend}, ids: string[]) =>
        actOnProducts(backend, 'publish', ids),
      ),
    ),
    unpublishProducts: build.mutation(
      fromService(({backend}, ids: string[]) =>
        actOnProducts(backend, 'unpublish', ids),
      ),
    ),
    changeProducts: build.mutation(
      fromService(({backend}, changes: ProductChange[]) =>
        changeProducts(backend, changes),
      ),
    ),
    removeProducts: build.mutation(
      fromService(({backend}, ids: string[]) =>
        actOnProducts(backend, 'delete', ids),
      ),
    ),
  }),
});
