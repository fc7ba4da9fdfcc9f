import {
  MESSAGES_A_MINUTE,
  type Message,
  type MessagePause,
} from '../../models/messages/message';
import {MINUTE} from '../../models/time';
import {collectionOf, users} from '../core/collections';
import type {Server} from '../core/server';
import {messages} from './threads';

/** The rules can't count, so the server does, and leaves a mark that they obey. */
export async function pauseFlood(
  server: Server,
  {senderId}: Pick<Message, 'senderId'>,
) {
  const recent = await messages(server)
    .where('senderId', '==', senderId)
    .where('sentAt', '>', new Date(server.now() - MINUTE))
    .count()
    .get();
  if (recent.data().count < MESSAGES_A_MINUTE) {
    return;
  }
  await server.db.runTransaction(async transaction => {
    if ((await transaction.get(users(server).doc(senderId))).exists) {
      transaction.set(
        collectionOf<MessagePause>(server, `users/${senderId}/pauses`).doc(
          'messages',
        ),
        {endsAt: server.now() + MINUTE},
      );
    }
  });
}
