import type {Instant} from '../time';

export const MAX_BODY = 2000;

/** The two sides of a thread. */
export interface Pair {
  buyerId: string;
  supplierId: string;
}

export interface Message extends Pair {
  id: string;
  senderId: string;
  body: string;
  sentAt: Instant;
}

/** The server's summary of a pair's messages. */
export interface Thread extends Pair {
  id: string;
  buyerName: string;
  supplierName: string;
  /** How many messages each side has sent. */
  fromBuyer: number;
  fromSupplier: number;
  /** The start of the latest message. */
  preview: string;
  lastSenderId: string;
  lastSentAt: Instant;
}

/** A count and not a time, so that no clock can hide a message. */
export interface ReadMark {
  otherId: string;
  readCount: number;
}

export const threadIdOf = ({buyerId, supplierId}: Pair) =>
  `${buyerId}_${supplierId}`;

export const otherIdOf = ({buyerId, supplierId}: Pair, uid: string) =>
  uid === buyerId ? supplierId : buyerId;

const PREVIEW_LENGTH = 120;

/** One line, cut between characters so that no emoji is halved. */
export const previewOf = (body: string) =>
  [...body.replace(/\s+/g, ' ').trim()].slice(0, PREVIEW_LENGTH).join('');

/** Whoever sends this many waits a minute. */
export const MESSAGES_A_MINUTE = 60;

/** The document `users/{id}/pauses/messages`. */
export interface MessagePause {
  endsAt: Instant;
}
