import type {SupplierActions} from '../../models/suppliers/actions';
import type {Area} from '../core/area';

export const suppliersArea: Area<keyof SupplierActions> = {actions: {}};
