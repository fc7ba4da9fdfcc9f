import {
  collection,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type Query,
} from 'firebase/firestore';
import type {User} from '../../models/accounts/user';
import type {Listing} from '../../models/listings/listing';
import type {Product} from '../../models/products/product';
import type {OrderRequest} from '../../models/requests/request';
import {modelConverter, type Stored} from '../../models/stored';
import type {Supplier} from '../../models/suppliers/supplier';
import type {Backend} from './backend.service';
import {inTime} from './failure.service';

/**
 * Reads and `setDoc` speak the model. `updateDoc` and `where` bypass the
 * converter, so they take a Date for an instant.
 */
export const collectionOf = <Model>(
  {db}: Backend,
  path: string,
): CollectionReference<Model, Stored<Model>> =>
  collection(db, path).withConverter<Model, Stored<Model>>(
    modelConverter<Model>(),
  );

export const users = (backend: Backend) => collectionOf<User>(backend, 'users');

export const suppliers = (backend: Backend) =>
  collectionOf<Supplier>(backend, 'suppliers');

export const products = (backend: Backend) =>
  collectionOf<Product>(backend, 'products');

export const listings = (backend: Backend) =>
  collectionOf<Listing>(backend, 'listings');

export const requests = (backend: Backend) =>
  collectionOf<OrderRequest>(backend, 'requests');

// With no signal the SDK answers from its empty cache as if nothing existed.
// Everything below passes on only what the server said.

export const readOne = async <Model, Fields extends DocumentData>(
  reference: DocumentReference<Model, Fields>,
) => (await inTime(getDocFromServer(reference))).data() ?? null;

export const readAll = async <Model, Fields extends DocumentData>(
  query: Query<Model, Fields>,
) => (await inTime(getDocsFromServer(query))).docs.map(each => each.data());

/** Starts listening, and returns the function that stops it. */
export type Feed<Value> = (
  onValue: (value: Value) => void,
  onError: (error: unknown) => void,
) => () => void;

const CONFIRMATIONS = {includeMetadataChanges: true};

const isConfirmed = (from: {fromCache: boolean; hasPendingWrites: boolean}) =>
  !from.fromCache && !from.hasPendingWrites;

export const watchOne =
  <Model, Fields extends DocumentData>(
    reference: DocumentReference<Model, Fields>,
  ): Feed<Model | null> =>
  (onValue, onError) =>
    onSnapshot(
      reference,
      CONFIRMATIONS,
      snapshot => {
        if (isConfirmed(snapshot.metadata)) {
          onValue(snapshot.data() ?? null);
        }
      },
      onError,
    );

export const watchAll =
  <Model, Fields extends DocumentData>(
    query: Query<Model, Fields>,
  ): Feed<Model[]> =>
  (onValue, onError) =>
    onSnapshot(
      query,
      CONFIRMATIONS,
      snapshot => {
        if (isConfirmed(snapshot.metadata)) {
          onValue(snapshot.docs.map(each => each.data()));
        }
      },
      onError,
    );
