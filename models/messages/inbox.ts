import type {Instant} from '../time';
import {
  previewOf,
  threadIdOf,
  type Message,
  type Pair,
  type Thread,
} from './message';
import type {Outgoing} from './outbox';

/** A thread as one of its sides sees it. */
export interface InboxRow extends Pair {
  id: string;
  title: string;
  preview: string;
  lastSenderId: string;
  lastSentAt: Instant;
  unread: number;
  hasUnsent: boolean;
}

const receivedIn = (thread: Thread, uid: string) =>
  uid === thread.buyerId ? thread.fromSupplier : thread.fromBuyer;

/** The summary lags behind the messages, and a reader may leave before it catches up. */
export function countSeen(
  thread: Thread | undefined,
  latest: Message[],
  uid: string,
) {
  // The server keeps whole milliseconds, and the app's SDK fractions too.
  const uncounted = latest.filter(
    ({senderId, sentAt}) =>
      senderId !== uid && Math.floor(sentAt) > (thread?.lastSentAt ?? 0),
  );
  return (thread ? receivedIn(thread, uid) : 0) + uncounted.length;
}

export function inboxRowOf(
  thread: Thread,
  uid: string,
  readCount: number,
): InboxRow {
  const {id, buyerId, supplierId, preview, lastSenderId, lastSentAt} = thread;
  return {
    ...{id, buyerId, supplierId, preview, lastSenderId, lastSentAt},
    title: uid === buyerId ? thread.supplierName : thread.buyerName,
    unread: Math.max(0, receivedIn(thread, uid) - readCount),
    hasUnsent: false,
  };
}

/** An unsent first message has no thread yet, and must still be found. */
export function withUnsent(rows: InboxRow[], outbox: Outgoing[]) {
  const byId = new Map(rows.map(row => [row.id, row]));
  for (const {buyerId, supplierId, title, body, senderId, sentAt} of outbox) {
    const id = threadIdOf({buyerId, supplierId});
    byId.set(id, {
      ...(byId.get(id) ?? {id, buyerId, supplierId, title, unread: 0}),
      preview: previewOf(body),
      lastSenderId: senderId,
      lastSentAt: sentAt,
      hasUnsent: true,
    });
  }
  return [...byId.values()].sort((a, b) => b.lastSentAt - a.lastSentAt);
}
