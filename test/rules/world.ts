import {serverTimestamp} from 'firebase/firestore';
import {collectionOf} from '../../functions/core/collections';
import {aProduct, aRequest, aSupplier, aUser} from '../support/samples';
import {backendOf, isolatedServer} from '../support/servers';

export const server = isolatedServer();

/** `owner` runs a business, `other` is its buyer, and `stranger` runs another. */
export const owner = aUser({id: 'owner', roles: ['buyer', 'supplier']});
const other = aUser({id: 'other'});
const stranger = aUser({id: 'stranger', roles: ['buyer', 'supplier']});
export const business = aSupplier({id: owner.id});
export const product = aProduct(business, {status: 'draft'});
export const request = aRequest(other, business);
export const parties = {buyerId: other.id, supplierId: owner.id};
export const message = {
  ...parties,
  senderId: owner.id,
  body: 'Hola',
  sentAt: serverTimestamp(),
};

export const put = (path, model) => {
  const at = path.lastIndexOf('/');
  return collectionOf(server, path.slice(0, at))
    .doc(path.slice(at + 1))
    .set(model);
};

export const resetAccounts = () =>
  Promise.all([
    ...[owner, other, stranger].map(user => put(`users/${user.id}`, user)),
    put('suppliers/owner', business),
    put('suppliers/stranger', aSupplier({id: stranger.id})),
  ]);

const databases = new Map();

export async function databaseOf(name) {
  if (!databases.has(name)) {
    databases.set(
      name,
      backendOf(server, name === 'signedOut' ? null : {id: name}),
    );
  }
  return (await databases.get(name)).db;
}

/** Any failure but the rules' refusal fails the test. */
export const isAllowed = attempt =>
  attempt.then(
    () => true,
    error =>
      error.code === 'permission-denied' ? false : Promise.reject(error),
  );
