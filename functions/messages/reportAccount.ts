import {otherIdOf} from '../../models/messages/message';
import type {Report} from '../../models/messages/report';
import {Refusal} from '../../models/refusal';
import type {Caller} from '../core/area';
import {readEach, users} from '../core/collections';
import type {Server} from '../core/server';
import {latestMessages} from './threads';

const MESSAGES_ATTACHED = 20;

/**
 * The app makes the id, so a retry files nothing twice. The server attaches
 * the messages, so nobody can put words in another's mouth.
 */
export async function reportAccount(
  server: Server,
  {id: reporterId}: Caller,
  {id, cause, note, alsoBlock, ...pair}: Report,
) {
  const reportedId = otherIdOf(pair, reporterId);
  if (
    reportedId === reporterId ||
    ![pair.buyerId, pair.supplierId].includes(reporterId)
  ) {
    throw new Refusal('common.refusals.notAllowed');
  }
  const reference = server.db.doc(`reports/${reporterId}_${id}`);
  const latest = await latestMessages(server, pair, MESSAGES_ATTACHED).get();

  await server.db.runTransaction(async transaction => {
    if ((await transaction.get(reference)).exists) {
      return;
    }
    const parties = await readEach(transaction, users(server), [
      reporterId,
      reportedId,
    ]);
    if (parties.includes(undefined)) {
      throw new Refusal('common.refusals.notFound');
    }
    transaction.create(reference, {
      reporterId,
      reportedId,
      cause,
      note,
      status: 'open',
      createdAt: new Date(server.now()),
      messages: latest.docs.reverse().map(message => {
        const {senderId, body, sentAt} = message.data();
        return {id: message.id, senderId, body, sentAt: new Date(sentAt)};
      }),
    });
    if (alsoBlock) {
      transaction.set(
        server.db.doc(`users/${reporterId}/blocks/${reportedId}`),
        {otherId: reportedId},
      );
    }
  });
  return null;
}
