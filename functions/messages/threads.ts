import {
  previewOf,
  threadIdOf,
  type Message,
  type Pair,
  type Thread,
} from '../../models/messages/message';
import {collectionOf, readEach, suppliers, users} from '../core/collections';
import {pagesOf} from '../core/pages';
import type {Server} from '../core/server';

export const messages = (server: Server) =>
  collectionOf<Message>(server, 'messages');

export const threads = (server: Server) =>
  collectionOf<Thread>(server, 'threads');

const messagesOf = (server: Server, {buyerId, supplierId}: Pair) =>
  messages(server)
    .where('buyerId', '==', buyerId)
    .where('supplierId', '==', supplierId);

export const latestMessages = (server: Server, pair: Pair, count: number) =>
  messagesOf(server, pair).orderBy('sentAt', 'desc').limit(count);

/**
 * Counts afresh, so a repeated trigger adds nothing. A thread with no messages,
 * or with a side that is gone, has no summary. The old summary isn't read, since
 * the triggers of a burst would then deadlock over it.
 */
export const syncThread = (server: Server, pair: Pair) =>
  server.db.runTransaction(async transaction => {
    const {buyerId, supplierId} = pair;
    const reference = threads(server).doc(threadIdOf(pair));
    const countFrom = async (senderId: string) =>
      (
        await transaction.get(
          messagesOf(server, pair).where('senderId', '==', senderId).count(),
        )
      ).data().count;

    const [[buyer, owner], [supplier]] = await Promise.all([
      readEach(transaction, users(server), [buyerId, supplierId]),
      readEach(transaction, suppliers(server), [supplierId]),
    ]);
    const last =
      buyer &&
      owner &&
      supplier &&
      (await transaction.get(latestMessages(server, pair, 1))).docs[0]?.data();
    if (!last) {
      transaction.delete(reference);
      return;
    }

    const [fromBuyer, fromSupplier] = await Promise.all([
      countFrom(buyerId),
      countFrom(supplierId),
    ]);
    transaction.set(reference, {
      id: reference.id,
      buyerId,
      supplierId,
      buyerName: buyer.displayName,
      supplierName: supplier.name,
      fromBuyer,
      fromSupplier,
      preview: previewOf(last.body),
      lastSenderId: last.senderId,
      lastSentAt: last.sentAt,
    });
  });

export async function syncThreadsOf(server: Server, supplierId: string) {
  for await (const page of pagesOf(
    threads(server).where('supplierId', '==', supplierId),
  )) {
    await Promise.all(page.map(thread => syncThread(server, thread.data())));
  }
}

/** Goes over the summaries too, to find any whose messages are gone. */
export async function syncAllThreads(server: Server) {
  const pairs = new Map<string, Pair>();
  for (const collection of [messages(server), threads(server)]) {
    for await (const page of pagesOf(
      collection.select('buyerId', 'supplierId'),
    )) {
      for (const pair of page.map(each => each.data() as Pair)) {
        pairs.set(threadIdOf(pair), pair);
      }
    }
  }
  for (const pair of pairs.values()) {
    await syncThread(server, pair);
  }
}
