import {Refusal} from '../../models/refusal';
import {MINUTE} from '../../models/time';
import type {Caller} from '../core/area';
import {deletionRequests, suppliers, users} from '../core/collections';
import type {Server} from '../core/server';
import {removeSignIn} from './eraseAccount';

const PASSWORD_VALID_MS = 5 * MINUTE;

/**
 * Ends the account in one write, after which the rules and every action refuse
 * its token. The request's trigger erases the rest.
 */
export async function deleteAccount(server: Server, {id, signedInAt}: Caller) {
  if (server.now() - signedInAt > PASSWORD_VALID_MS) {
    throw new Refusal('privacy.refusals.passwordNeeded');
  }
  await server.db
    .batch()
    .set(deletionRequests(server).doc(id), {
      id,
      userId: id,
      requestedAt: server.now(),
      status: 'pending',
    })
    .delete(users(server).doc(id))
    .delete(suppliers(server).doc(id))
    .commit();
  await removeSignIn(server, id);
  return null;
}
