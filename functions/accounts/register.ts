import type {Profile, User} from '../../models/accounts/user';
import type {Identity} from '../core/area';
import {users} from '../core/collections';
import type {Server} from '../core/server';
import {findSignIn} from '../core/signIn';

/** Safe to repeat: a second call keeps the roles that the user has. */
export async function register(
  server: Server,
  {id}: Identity,
  profile: Profile,
) {
  const {email} = await findSignIn(server, id);
  const reference = users(server).doc(id);
  return server.db.runTransaction(async transaction => {
    const known = (await transaction.get(reference)).data();
    const user: User = {
      ...profile,
      id,
      email,
      roles: known?.roles ?? ['buyer'],
      createdAt: known?.createdAt ?? server.now(),
    };
    transaction.set(reference, user);
    return user;
  });
}
