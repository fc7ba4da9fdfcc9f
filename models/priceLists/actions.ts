export interface PriceListActions {}

export type PriceListRefusal = never;
