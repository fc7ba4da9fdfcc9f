import type {
  CollectionReference,
  DocumentData,
  Transaction,
} from 'firebase-admin/firestore';
import type {User} from '../../models/accounts/user';
import type {IndexedListing} from '../../models/listings/listing';
import type {RateTable} from '../../models/money/conversion';
import type {DeletionRequest} from '../../models/privacy/deletion';
import type {Product} from '../../models/products/product';
import type {OrderRequest} from '../../models/requests/request';
import {modelConverter, type Stored} from '../../models/stored';
import type {Supplier} from '../../models/suppliers/supplier';
import type {Server} from './server';

type HasDatabase = Pick<Server, 'db'>;

/**
 * Reads, `set` and `create` speak the model. `update` and `where` bypass the
 * converter, so they take a Date for an instant.
 */
export const collectionOf = <Model>(
  {db}: HasDatabase,
  path: string,
): CollectionReference<Model, Stored<Model>> =>
  db
    .collection(path)
    .withConverter<Model, Stored<Model>>(modelConverter<Model>());

export const users = (server: HasDatabase) =>
  collectionOf<User>(server, 'users');

export const suppliers = (server: HasDatabase) =>
  collectionOf<Supplier>(server, 'suppliers');

export const products = (server: HasDatabase) =>
  collectionOf<Product>(server, 'products');

export const listings = (server: HasDatabase) =>
  collectionOf<IndexedListing>(server, 'listings');

export const requests = (server: HasDatabase) =>
  collectionOf<OrderRequest>(server, 'requests');

export const deletionRequests = (server: HasDatabase) =>
  collectionOf<DeletionRequest>(server, 'deletionRequests');

export const currentRates = (server: HasDatabase) =>
  collectionOf<RateTable>(server, 'rates').doc('current');

/** The documents with these ids in one read, undefined where there is none. */
export async function readEach<Model, Fields extends DocumentData>(
  transaction: Transaction,
  collection: CollectionReference<Model, Fields>,
  ids: readonly string[],
) {
  const snapshots =
    ids.length > 0
      ? await transaction.getAll(...ids.map(id => collection.doc(id)))
      : [];
  return snapshots.map(snapshot => snapshot.data());
}
