import type {NewProduct} from './schemas';

export interface ProductActions {
  createProduct: {input: NewProduct; result: null};
  publishProducts: {input: {ids: string[]}; result: null};
  deleteProducts: {input: {ids: string[]}; result: null};
}

export type ProductRefusal =
  | 'catalogFull'
  | 'publishedFull'
  | 'stockMoved'
  | 'photoTooLarge'
  | 'uploadFailed'
  | 'uploadsUnfinished';
