import type {priceLists as english} from '../en/priceLists';

export const priceLists: typeof english = {};
