// Where a supplier's statistics lie. A year's document holds its days' totals,
// and a sheet holds the figures by product for one month or one day.
import type {CollectionReference, DocumentData} from 'firebase-admin/firestore';
import type {Sold, Tally} from '../../models/statistics/tally';
import type {Day} from '../../models/time';
import {collectionOf} from '../core/collections';
import type {Server} from '../core/server';

/** As JSON: one field to index and decode, however many products sold. */
interface SalesSheet {
  sold: string;
}

const rootOf = (supplierId: string) => `suppliers/${supplierId}/statistics`;

/** A rebuild starts a new edition, so triggers can go on counting through it. */
export const salesEditionOf = (server: Server, supplierId: string) =>
  collectionOf<{edition: number}>(server, rootOf(supplierId)).doc('current');

export function salesBookOf(
  server: Server,
  supplierId: string,
  {edition} = {edition: 0},
) {
  const root = `${rootOf(supplierId)}/sales${edition}`;
  return {
    root: server.db.doc(root),
    years: collectionOf<{days: Record<Day, Tally>}>(server, `${root}/years`),
    sheets: collectionOf<SalesSheet>(server, `${root}/sheets`),
    /** By request: it is counted as sent, and perhaps as fulfilled. */
    counted: collectionOf<{fulfilled: boolean}>(server, `${root}/counted`),
  };
}

export type SalesBook = ReturnType<typeof salesBookOf>;

export function viewsBookOf(server: Server, supplierId: string) {
  const root = `${rootOf(supplierId)}/views`;
  return {
    years: collectionOf<{days: Record<Day, number>}>(server, `${root}/years`),
    sheets: collectionOf<{views: Record<string, number>}>(
      server,
      `${root}/sheets`,
    ),
  };
}

export const soldIn = (sheet: SalesSheet | undefined): Sold[] =>
  sheet ? JSON.parse(sheet.sold) : [];

/** Those of the documents that exist. */
export async function readPresent<Model, Fields extends DocumentData>(
  collection: CollectionReference<Model, Fields>,
  ids: string[],
) {
  const snapshots = await Promise.all(ids.map(id => collection.doc(id).get()));
  return snapshots.flatMap(snapshot => snapshot.data() ?? []);
}
