export type ListRefusal = never;
