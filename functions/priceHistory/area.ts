import type {Area} from '../core/area';

export const priceHistoryArea: Area = {actions: {}};
