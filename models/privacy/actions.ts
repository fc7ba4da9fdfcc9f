export interface PrivacyActions {}

export type PrivacyRefusal = never;
