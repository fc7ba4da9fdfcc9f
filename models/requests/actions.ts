import type {OrderRequest, RequestStatus} from './request';
import type {Order} from './schemas';

export interface RequestActions {
  /** When prices have changed nothing is sent, and `request` shows the new ones. */
  sendRequest: {input: Order; result: {sent: boolean; request: OrderRequest}};
  cancelRequest: {input: {id: string}; result: null};
}

export type RequestRefusal =
  | `already.${RequestStatus}`
  | 'stockTooLow'
  | 'productDeleted'
  | 'packChanged'
  | 'notOnSale'
  | 'itemsAlreadySent'
  | 'outOfStock'
  | 'mixedCurrencies'
  | 'ownBusiness'
  | 'supplierGone'
  | 'blocked';
