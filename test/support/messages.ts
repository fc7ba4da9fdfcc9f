import {messages} from '../../functions/messages/threads';
import {newId} from './samples';

export const pairOf = (buyer, supplier) => ({
  buyerId: buyer.id,
  supplierId: supplier.id,
});

export const aMessage = (pair, sender, body, fields) => ({
  id: newId(),
  ...pair,
  senderId: sender.id,
  body,
  sentAt: Date.now(),
  ...fields,
});

export async function addMessage(server, ...details) {
  const message = aMessage(...details);
  await messages(server).doc(message.id).set(message);
  return message;
}

/** What the server holds of a thread, oldest first. */
export async function storedBodies(server, {buyerId}) {
  const {docs} = await messages(server).where('buyerId', '==', buyerId).get();
  return docs
    .map(each => each.data())
    .sort((a, b) => a.sentAt - b.sentAt)
    .map(({body}) => body);
}
