import type {ChangeOutcome, ProductChange} from './bulk';
import type {NewProduct} from './schemas';

export interface ProductActions {
  createProduct: {input: NewProduct; result: null};
  publishProducts: {input: {ids: string[]}; result: null};
  unpublishProducts: {input: {ids: string[]}; result: null};
  changeProducts: {input: {changes: ProductChange[]}; result: ChangeOutcome};
  deleteProducts: {input: {ids: string[]}; result: null};
}

export type ProductRefusal =
  | 'catalogFull'
  | 'publishedFull'
  | 'stockMoved'
  | 'photoTooLarge'
  | 'uploadFailed'
  | 'uploadsUnfinished';
