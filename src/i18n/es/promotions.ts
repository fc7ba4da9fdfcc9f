import type {promotions as english} from '../en/promotions';

export const promotions: typeof english = {};
