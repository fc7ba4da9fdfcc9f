import {Refusal} from '../../models/refusal';
import {deletionRequests} from './collections';
import type {Server} from './server';

/** The account behind a token, which is refused if the account is gone. */
export async function findSignIn(server: Server, uid: string) {
  const [signIn] = (await server.auth.getUsers([{uid}])).users;
  const deletion = await deletionRequests(server).doc(uid).get();
  if (!signIn?.email || signIn.disabled || deletion.exists) {
    throw new Refusal('common.refusals.signedOut');
  }
  return {email: signIn.email};
}
