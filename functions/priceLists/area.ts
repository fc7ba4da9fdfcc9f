import type {PriceListActions} from '../../models/priceLists/actions';
import type {Area} from '../core/area';

export const priceListsArea: Area<keyof PriceListActions> = {actions: {}};
