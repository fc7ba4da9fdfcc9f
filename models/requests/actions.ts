export interface RequestActions {}

export type RequestRefusal = never;
