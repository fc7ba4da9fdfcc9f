import {
  collection,
  doc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  runTransaction,
  type Transaction,
  type UpdateData,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type Query,
} from 'firebase/firestore';
import type {User} from '../../models/accounts/user';
import type {IndexedListing} from '../../models/listings/listing';
import type {Product} from '../../models/products/product';
import {Refusal} from '../../models/refusal';
import type {OrderRequest} from '../../models/requests/request';
import {modelConverter, type Stored} from '../../models/stored';
import type {Supplier} from '../../models/suppliers/supplier';
import {SECOND} from '../../models/time';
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
  collectionOf<IndexedListing>(backend, 'listings');

export const requests = (backend: Backend) =>
  collectionOf<OrderRequest>(backend, 'requests');

/** Firestore takes no more in one `in` filter. */
export const MAX_IN_VALUES = 30;

// With no signal the SDK answers from its empty cache as if nothing existed.
// Everything below passes on only what the server said.

export const readOne = async <Model, Fields extends DocumentData>(
  reference: DocumentReference<Model, Fields>,
) => (await inTime(getDocFromServer(reference))).data() ?? null;

export const readAll = async <Model, Fields extends DocumentData>(
  query: Query<Model, Fields>,
) => (await inTime(getDocsFromServer(query))).docs.map(each => each.data());

export const readCount = async <Model, Fields extends DocumentData>(
  query: Query<Model, Fields>,
) => (await inTime(getCountFromServer(query))).data().count;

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

/** Among documents that are `neverEdited`, one that this phone is adding holds up no other. */
export const watchAll =
  <Model, Fields extends DocumentData>(
    query: Query<Model, Fields>,
    {neverEdited = false} = {},
  ): Feed<Model[]> =>
  (onValue, onError) =>
    onSnapshot(
      query,
      CONFIRMATIONS,
      ({metadata, docs}) => {
        if (neverEdited ? !metadata.fromCache : isConfirmed(metadata)) {
          onValue(
            docs
              .filter(each => !each.metadata.hasPendingWrites)
              .map(each => each.data()),
          );
        }
      },
      onError,
    );

// Phones that change the same product take turns.
const MAX_ATTEMPTS = 15;
const TRANSACTION_TIMEOUT_MS = 20 * SECOND;

/**
 * A transaction that starts no new attempt once the user has been told that
 * it failed, where the SDK's own would go on trying.
 */
export function transact(
  {db}: Backend,
  work: (transaction: Transaction) => Promise<void>,
) {
  let abandoned = false;
  async function attempt(transaction: Transaction) {
    if (!abandoned) {
      await work(transaction);
    }
    if (abandoned) {
      throw new Refusal('common.refusals.offline');
    }
  }
  return inTime(
    runTransaction(db, attempt, {maxAttempts: MAX_ATTEMPTS}),
    TRANSACTION_TIMEOUT_MS,
  ).finally(() => (abandoned = true));
}

/**
 * Unlike `updateDoc`, it doesn't wait in a queue to land after the user gave up
 * on it. It reads first, so that one held up on the way can't undo a later edit.
 */
export const updateNow = <Model, Fields extends DocumentData>(
  backend: Backend,
  reference: DocumentReference<Model, Fields>,
  changes: UpdateData<Fields>,
) =>
  transact(backend, async transaction => {
    await transaction.get(reference);
    transaction.update(reference, changes);
  });

interface AccountMark {
  otherId: string;
}

/** Sets or clears a favourite or a block, without waiting in a queue. */
export const markAccount = (
  backend: Backend,
  marks: CollectionReference<AccountMark, Stored<AccountMark>>,
  otherId: string,
  marked: boolean,
) =>
  transact(backend, async transaction => {
    const mark = doc(marks, otherId);
    if (marked) {
      transaction.set(mark, {otherId});
    } else {
      transaction.delete(mark);
    }
  });
