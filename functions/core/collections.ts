import type {CollectionReference} from 'firebase-admin/firestore';
import type {User} from '../../models/accounts/user';
import type {RateTable} from '../../models/money/conversion';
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

export const requests = (server: HasDatabase) =>
  collectionOf<OrderRequest>(server, 'requests');

export const currentRates = (server: HasDatabase) =>
  collectionOf<RateTable>(server, 'rates').doc('current');
