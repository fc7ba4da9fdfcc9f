import {
  doc,
  documentId,
  limit,
  or,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';
import {inboxRowOf, type InboxRow} from '../../models/messages/inbox';
import {
  otherIdOf,
  threadIdOf,
  type Message,
  type MessagePause,
  type Pair,
  type ReadMark,
  type Thread,
} from '../../models/messages/message';
import {Refusal} from '../../models/refusal';
import {MINUTE} from '../../models/time';
import type {Backend} from './backend.service';
import {
  collectionOf,
  markAccount,
  readOne,
  watchAll,
  watchOne,
  type Feed,
} from './documents.service';
import {inTime, isDenied} from './failure.service';

/** How far ahead a phone's clock may well be. */
const CLOCK_ERROR_MS = 5 * MINUTE;

const messages = (backend: Backend) =>
  collectionOf<Message>(backend, 'messages');

const threads = (backend: Backend) => collectionOf<Thread>(backend, 'threads');

const readMark = (backend: Backend, uid: string, pair: Pair) =>
  doc(
    collectionOf<ReadMark>(backend, `users/${uid}/readMarks`),
    threadIdOf(pair),
  );

const blocks = (backend: Backend, uid: string) =>
  collectionOf<{otherId: string}>(backend, `users/${uid}/blocks`);

const between = ({buyerId, supplierId}: Pair) => [
  where('buyerId', '==', buyerId),
  where('supplierId', '==', supplierId),
];

/** Newest first. */
export const watchMessages = (backend: Backend, pair: Pair, count: number) =>
  watchAll(
    query(
      messages(backend),
      ...between(pair),
      orderBy('sentAt', 'desc'),
      limit(count),
    ),
    {neverEdited: true},
  );

/** One summary or none. A query, since the rules deny a `get` of a missing one. */
export const watchThread = (backend: Backend, pair: Pair) =>
  watchAll(query(threads(backend), ...between(pair), limit(1)));

export const watchReadMark = (backend: Backend, uid: string, pair: Pair) =>
  watchOne(readMark(backend, uid, pair));

/** The latest threads of both roles. Only their own read marks are read. */
export const watchInbox =
  (backend: Backend, uid: string, count: number): Feed<InboxRow[]> =>
  (onValue, onError) => {
    const readCounts = new Map<string, number>();
    const markListeners = new Map<string, () => void>();
    let latest: Thread[] = [];

    function report() {
      if (latest.every(({id}) => readCounts.has(id))) {
        onValue(
          latest.map(thread =>
            inboxRowOf(thread, uid, readCounts.get(thread.id) ?? 0),
          ),
        );
      }
    }

    const followMark = (thread: Thread) =>
      watchReadMark(
        backend,
        uid,
        thread,
      )(mark => {
        readCounts.set(thread.id, mark?.readCount ?? 0);
        report();
      }, onError);

    const stopThreads = watchAll(
      query(
        threads(backend),
        or(where('buyerId', '==', uid), where('supplierId', '==', uid)),
        orderBy('lastSentAt', 'desc'),
        limit(count),
      ),
    )(found => {
      latest = found;
      for (const thread of found.filter(({id}) => !markListeners.has(id))) {
        markListeners.set(thread.id, followMark(thread));
      }
      report();
    }, onError);

    return () =>
      [stopThreads, ...markListeners.values()].forEach(stop => stop());
  };

const nullIfDenied = (error: unknown) =>
  isDenied(error) ? null : Promise.reject(error);

/**
 * Safe to repeat. The rules deny a second write just as they deny a blocked
 * one, so reading the message back is what tells whether it arrived. By then
 * the thread's listener has it too, and its bubble never blinks.
 */
export async function sendMessage(
  backend: Backend,
  {id, buyerId, supplierId, senderId, body}: Message,
) {
  const reference = doc(messages(backend), id);
  await inTime(
    setDoc(reference, {
      id,
      buyerId,
      supplierId,
      senderId,
      body,
      sentAt: serverTimestamp(),
    }),
  ).catch(nullIfDenied);
  if (!(await readOne(reference).catch(nullIfDenied))) {
    const pause = await readOne(
      doc(
        collectionOf<MessagePause>(backend, `users/${senderId}/pauses`),
        'messages',
      ),
    );
    throw new Refusal(
      pause && pause.endsAt > Date.now() - CLOCK_ERROR_MS
        ? 'common.refusals.tooOften'
        : 'messages.refusals.notDelivered',
    );
  }
}

export const markRead = (
  backend: Backend,
  uid: string,
  pair: Pair,
  readCount: number,
) =>
  inTime(
    setDoc(readMark(backend, uid, pair), {
      otherId: otherIdOf(pair, uid),
      readCount,
    }),
  );

/** One block or none. */
export const watchBlock = (backend: Backend, uid: string, otherId: string) =>
  watchAll(query(blocks(backend, uid), where(documentId(), '==', otherId)));

export const setBlock = (
  backend: Backend,
  uid: string,
  otherId: string,
  blocked: boolean,
) => markAccount(backend, blocks(backend, uid), otherId, blocked);
