import type {ProductActions} from '../../models/products/actions';
import {changesSchema, selectionSchema} from '../../models/products/bulk';
import {newProductSchema} from '../../models/products/schemas';
import type {Area} from '../core/area';
import {
  changeProducts,
  createProduct,
  deleteProducts,
  publishProducts,
  unpublishProducts,
} from './catalog';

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
      schema: selectionSchema,
      run: publishProducts,
    },
    unpublishProducts: {
      ...bySupplier,
      schema: selectionSchema,
      run: unpublishProducts,
    },
    changeProducts: {
      ...bySupplier,
      perMinute: 30,
      schema: changesSchema,
      run: changeProducts,
    },
    deleteProducts: {
      ...bySupplier,
      schema: selectionSchema,
      run: deleteProducts,
    },
  },
};
