import type {ProductActions} from '../../models/products/actions';
import {
  newProductSchema,
  productIdsSchema,
} from '../../models/products/schemas';
import type {Area} from '../core/area';
import {createProduct, deleteProducts, publishProducts} from './catalog';

const bySupplier = {access: 'supplier', perMinute: 120} as const;

export const productsArea: Area<keyof ProductActions> = {
  actions: {
    createProduct: {
      ...bySupplier,
      schema: newProductSchema,
      run: createProduct,
    },
    publishProducts: {
      ...bySupplier,
      schema: productIdsSchema,
      run: publishProducts,
    },
    deleteProducts: {
      ...bySupplier,
      schema: productIdsSchema,
      run: deleteProducts,
    },
  },
};
