import type {ProductActions} from '../../models/products/actions';
import type {Area} from '../core/area';

export const productsArea: Area<keyof ProductActions> = {actions: {}};
