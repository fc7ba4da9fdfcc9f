import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  query,
  serverTimestamp,
  setDoc,
  waitForPendingWrites,
  where,
  type DocumentSnapshot,
} from 'firebase/firestore';
import {
  fromDocument,
  pathOf,
  toDocument,
  type Address,
  type LIST_COLLECTIONS,
  type Stamped,
} from '../../models/lists/documents';
import {Refusal} from '../../models/refusal';
import type {Instant} from '../../models/time';
import type {Backend} from './backend.service';
import {collectionOf, readOne, type Feed} from './documents.service';
import {inTime, isDenied} from './failure.service';

/** One moment on both clocks. */
export interface TimeReading {
  serverTime: Instant;
  phoneTime: Instant;
}

export interface ListServer {
  readTime(): Promise<TimeReading>;
  /** Resolves to false if the rules refuse it. Safe to repeat. */
  write(fields: Stamped): Promise<boolean>;
  read(address: Address): Promise<Stamped | null>;
  readItems(listId: string): Promise<Stamped[]>;
  watch(
    name: (typeof LIST_COLLECTIONS)[number],
    since: Instant,
  ): Feed<{changed: Stamped[]; isCurrent: boolean}>;
}

// The SDK shows this phone's writes before the server has taken them.
const confirmed = (snapshots: DocumentSnapshot[]) =>
  snapshots
    .filter(each => each.exists() && !each.metadata.hasPendingWrites)
    .map(fromDocument);

export function listServer(
  backend: Backend,
  uid: string,
  now = Date.now,
): ListServer {
  const {db} = backend;
  const own = (name: string) => collection(db, 'users', uid, name);
  return {
    async readTime() {
      const clock = doc(
        collectionOf<{readAt: Instant | null}>(backend, `users/${uid}/clock`),
        'server',
      );
      await inTime(setDoc(clock, {readAt: serverTimestamp()}));
      const phoneTime = now();
      let readAt = (await readOne(clock))?.readAt;
      // It is blank while an overlapping reading's write is on its way.
      while (readAt === null) {
        await inTime(waitForPendingWrites(db));
        readAt = (await readOne(clock))?.readAt;
      }
      if (readAt === undefined) {
        throw new Refusal('common.refusals.notFound');
      }
      return {serverTime: Math.floor(readAt), phoneTime};
    },

    write: fields =>
      inTime(
        setDoc(
          doc(db, pathOf(uid, fields)),
          toDocument(fields, serverTimestamp()),
          {
            // Named one by one, so that a map is replaced whole and not blended.
            mergeFields: [
              ...Object.keys(toDocument(fields, null)).filter(
                name => name !== 'updatedAt',
              ),
              ...Object.keys(fields.updatedAt).map(name => `updatedAt.${name}`),
            ],
          },
        ),
      ).then(
        () => true,
        error => (isDenied(error) ? false : Promise.reject(error)),
      ),

    async read(address) {
      const reference = doc(db, pathOf(uid, address));
      return confirmed([await inTime(getDocFromServer(reference))])[0] ?? null;
    },

    async readItems(listId) {
      const items = query(own('listItems'), where('listId', '==', listId));
      return confirmed((await inTime(getDocsFromServer(items))).docs);
    },

    watch: (name, since) => (onValue, onError) =>
      onSnapshot(
        query(own(name), where('syncedAt', '>', new Date(since))),
        {includeMetadataChanges: true},
        snapshot =>
          onValue({
            changed: confirmed(
              snapshot
                .docChanges({includeMetadataChanges: true})
                .filter(change => change.type !== 'removed')
                .map(change => change.doc),
            ),
            isCurrent: !snapshot.metadata.fromCache,
          }),
        onError,
      ),
  };
}
