import type {Business} from '../../models/suppliers/business';
import type {Caller} from '../core/area';
import {suppliers, users} from '../core/collections';
import type {Server} from '../core/server';
import {timeZoneAt} from './timeZone';

/** Safe to repeat: a second call takes the new details and keeps the plan. */
export async function openBusiness(
  server: Server,
  {id}: Caller,
  {position, ...details}: Business,
) {
  const reference = suppliers(server).doc(id);
  await server.db.runTransaction(async transaction => {
    const known = (await transaction.get(reference)).data();
    const samePair =
      known?.priceCurrency === details.priceCurrency &&
      known.localCurrency === details.localCurrency;
    const noRate = {
      customRate: null,
      customRateSetAt: null,
      useCustomRate: false,
    };
    transaction.set(reference, {
      id,
      ownerId: id,
      plan: 'free',
      planExpiresAt: null,
      published: true,
      createdAt: server.now(),
      ...(samePair ? known : {...known, ...noRate}),
      ...details,
      ...position,
      timeZone: timeZoneAt(position),
    });
    transaction.update(users(server).doc(id), {roles: ['buyer', 'supplier']});
  });
  return null;
}
