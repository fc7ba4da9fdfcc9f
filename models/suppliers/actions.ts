import type {Business} from './business';

export interface SupplierActions {
  openBusiness: {input: Business; result: null};
}

export type SupplierRefusal = 'badPhone' | 'pinNeeded' | 'rateNeeded';
