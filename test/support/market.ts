// Stores samples on a test's server.
import {randomInt, randomUUID} from 'node:crypto';
import {mkdirSync} from 'node:fs';
import {
  currentRates,
  products,
  requests,
  suppliers,
  users,
} from '../../functions/core/collections';
import {testStack} from '../emulator/settings';
import {aProduct, aRequest, aSupplier, aUser, ratesOf} from './samples';

async function store(collection, model) {
  await collection.doc(model.id).set(model);
  return model;
}

/** A registered account with a random e-mail and password. */
export async function addUser(server, fields) {
  const user = await store(users(server), aUser(fields));
  const password = randomUUID();
  await server.auth.createUser({uid: user.id, email: user.email, password});
  return {...user, password};
}

/** A business, with the account that owns it as `owner`. */
export async function addSupplier(server, fields, ownerFields) {
  const owner = await addUser(server, {
    roles: ['buyer', 'supplier'],
    ...ownerFields,
  });
  return {
    ...(await store(suppliers(server), aSupplier({...fields, id: owner.id}))),
    owner,
  };
}

export const addProduct = (server, supplier, fields) =>
  store(products(server), aProduct(supplier, fields));

export const addRequest = (server, buyer, supplier, fields) =>
  store(requests(server), aRequest(buyer, supplier, fields));

export const setRates = (server, perUsd, date) =>
  currentRates(server).set({
    rates: ratesOf(perUsd, date),
    source: 'test',
    fetchedAt: server.now(),
  });

export const stored = async (collection, {id}) =>
  (await collection.doc(id).get()).data();

/** A town far from every other test's, so that "nearby" finds only its own. */
export function newTown() {
  const point = {
    lat: randomInt(-55, 55) + 0.51,
    lng: randomInt(-60, 170) + 0.51,
  };
  // Tests run in several processes, so a folder marks the spot as taken.
  const isFree = mkdirSync(
    `${testStack.folder}/towns/${point.lat} ${point.lng}`,
    {recursive: true},
  );
  return isFree
    ? {point, city: {name: 'Test Town', region: '', ...point}}
    : newTown();
}
