export interface SupplierActions {}

export type SupplierRefusal = never;
