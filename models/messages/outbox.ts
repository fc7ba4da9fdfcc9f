import type {Reason} from '../refusal';
import type {Message} from './message';

/** A message that the server hasn't confirmed. `sentAt` is by the phone's clock. */
export interface Outgoing extends Message {
  /** The other side's name, for a thread that has no summary yet. */
  title: string;
  /** Null while it is on its way, or waiting for a signal. */
  refusal: Reason | null;
}

export type Shown = Message | Outgoing;

export const isOutgoing = (message: Shown): message is Outgoing =>
  'refusal' in message;

/** A thread as its sender sees it, newest first. */
export const withOutgoing = (
  stored: Message[],
  outgoing: Outgoing[],
): Shown[] => [
  ...outgoing
    .filter(({id}) => !stored.some(message => message.id === id))
    .reverse(),
  ...stored,
];
