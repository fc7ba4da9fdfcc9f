import type {basket as english} from '../en/basket';

export const basket: typeof english = {};
