export interface PlanActions {}

export type PlanRefusal = never;
