export interface ProductActions {}

export type ProductRefusal = never;
