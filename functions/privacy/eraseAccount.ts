import {
  FieldValue,
  type DocumentReference,
  type Query,
  type WriteBatch,
} from 'firebase-admin/firestore';
import {unique} from '../../models/collections';
import {DELETED_PARTY} from '../../models/requests/request';
import {DAY} from '../../models/time';
import {deletionRequests, suppliers, users} from '../core/collections';
import {finishAll} from '../core/finishAll';
import {pagesOf} from '../core/pages';
import type {Server} from '../core/server';
import {syncPin} from '../map/syncTiles';
import {removePhotos} from '../products/catalog';
import {catalogOf} from '../products/catalogLock';
import {anonymiseRequests} from './anonymiseRequests';

/** The collections whose documents name an account, and the fields that do. */
const NAMED_IN = {
  listings: ['supplierId'],
  priceHistories: ['supplierId'],
  promotions: ['supplierId'],
  subscriptions: ['supplierId'],
  messages: ['buyerId', 'supplierId'],
  threads: ['buyerId', 'supplierId'],
  reports: ['reporterId', 'reportedId'],
};

/** What other users keep about an account, under its `otherId`. */
const MARKS = ['readMarks', 'blocks', 'favourites'];

export const removeSignIn = (server: Server, userId: string) =>
  server.auth.deleteUser(userId).catch((error: {code?: string}) => {
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  });

async function writeEach(
  server: Server,
  query: Query,
  write: (batch: WriteBatch, reference: DocumentReference) => void,
) {
  for await (const page of pagesOf(query.select())) {
    const batch = server.db.batch();
    page.forEach(({ref}) => write(batch, ref));
    await batch.commit();
  }
}

const deleteEach = (server: Server, query: Query) =>
  writeEach(server, query, (batch, reference) => batch.delete(reference));

async function eraseCatalog(server: Server, userId: string) {
  for await (const page of pagesOf(catalogOf(server, userId))) {
    await removePhotos(
      server,
      page.map(product => product.data()),
    );
    await page
      .reduce((batch, {ref}) => batch.delete(ref), server.db.batch())
      .commit();
  }
}

/** A buyer's item stays, marked as gone, but no longer says whose it was. */
const unlinkListItems = (server: Server, userId: string) =>
  writeEach(
    server,
    server.db
      .collectionGroup('listItems')
      .where('purchase.link.supplierId', '==', userId),
    (batch, item) =>
      batch.update(item, {
        'purchase.link.supplierId': DELETED_PARTY,
        'purchase.link.supplierName': '',
        'updatedAt.purchase': FieldValue.increment(1),
        syncedAt: FieldValue.serverTimestamp(),
      }),
  );

/** Every step can be repeated, and one that fails doesn't hold up the others. */
export async function eraseAccount(server: Server, userId: string) {
  const {db} = server;
  const request = deletionRequests(server).doc(userId);
  if (!(await request.get()).exists) {
    return;
  }
  await finishAll([
    removeSignIn(server, userId),
    syncPin(server, userId),
    eraseCatalog(server, userId),
    anonymiseRequests(server, userId),
    unlinkListItems(server, userId),
    ...Object.entries(NAMED_IN).flatMap(([name, fields]) =>
      fields.map(field =>
        deleteEach(server, db.collection(name).where(field, '==', userId)),
      ),
    ),
    ...MARKS.map(name =>
      deleteEach(
        server,
        db.collectionGroup(name).where('otherId', '==', userId),
      ),
    ),
    ...[users, suppliers].map(owned =>
      db.recursiveDelete(owned(server).doc(userId)),
    ),
  ]);
  await request.update({status: 'done'});
}

/**
 * Finishes what failed, and goes once more over recent deletions, for the sake
 * of any write that was in flight as they ran.
 */
export async function finishDeletions(server: Server) {
  const due = await Promise.all([
    deletionRequests(server).where('status', '==', 'pending').get(),
    deletionRequests(server)
      .where('requestedAt', '>', new Date(server.now() - 2 * DAY))
      .get(),
  ]);
  const runs: Promise<void>[] = [];
  for (const id of unique(due.flatMap(({docs}) => docs.map(each => each.id)))) {
    runs.push(eraseAccount(server, id));
    await Promise.allSettled(runs.slice(-1));
  }
  await Promise.all(runs);
}
