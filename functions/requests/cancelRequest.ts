import {Refusal} from '../../models/refusal';
import {needsMove, TRANSITIONS} from '../../models/requests/transitions';
import type {Caller} from '../core/area';
import {requests} from '../core/collections';
import type {Server} from '../core/server';

export async function cancelRequest(
  server: Server,
  buyer: Caller,
  {id}: {id: string},
) {
  const reference = requests(server).doc(id);
  await server.db.runTransaction(async transaction => {
    const request = (await transaction.get(reference)).data();
    if (request?.buyerId !== buyer.id) {
      throw new Refusal('common.refusals.notAllowed');
    }
    if (needsMove(request.status, 'cancel')) {
      transaction.update(reference, {
        status: TRANSITIONS.cancel.to,
        updatedAt: new Date(server.now()),
      });
    }
  });
  return null;
}
