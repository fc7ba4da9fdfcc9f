import type {Report} from './report';

export interface MessageActions {
  reportAccount: {input: Report; result: null};
}

export type MessageRefusal = 'notDelivered';
