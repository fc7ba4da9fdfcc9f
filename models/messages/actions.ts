export interface MessageActions {}

export type MessageRefusal = never;
