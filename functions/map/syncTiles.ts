import {isDeepStrictEqual} from 'node:util';
import type {Transaction} from 'firebase-admin/firestore';
import {chunked, groupBy, unique} from '../../models/collections';
import {cellOf} from '../../models/geo/cells';
import {
  pinOf,
  PINS_PER_TILE,
  pinsIn,
  tileId,
  tilesOf,
  type Tile,
} from '../../models/map/tiles';
import {collectionOf, readEach, suppliers} from '../core/collections';
import {pagesOf} from '../core/pages';
import type {Server} from '../core/server';

const SUPPLIERS_PER_TRANSACTION = 500;

export const tiles = (server: Server) => collectionOf<Tile>(server, 'tiles');

async function readCell(
  server: Server,
  transaction: Transaction,
  cell: string,
  page = 0,
): Promise<Tile[]> {
  const tile = (
    await transaction.get(tiles(server).doc(tileId(cell, page)))
  ).data();
  if (!tile) {
    return [];
  }
  return tile.supplierIds.length < PINS_PER_TILE
    ? [tile]
    : [tile, ...(await readCell(server, transaction, cell, page + 1))];
}

/** Makes one cell right about these suppliers, writing only what differs. */
const syncCell = (server: Server, cell: string, supplierIds: string[]) =>
  server.db.runTransaction(async transaction => {
    const sources = await readEach(transaction, suppliers(server), supplierIds);
    const before = await readCell(server, transaction, cell);
    const due = new Set(supplierIds);
    const after = tilesOf(cell, [
      ...before.flatMap(pinsIn).filter(({id}) => !due.has(id)),
      ...sources.flatMap(supplier =>
        supplier?.published && cellOf(supplier) === cell ? pinOf(supplier) : [],
      ),
    ]);
    after
      .filter((tile, page) => !isDeepStrictEqual(tile, before[page]))
      .forEach(tile => transaction.set(tiles(server).doc(tile.id), tile));
    before
      .slice(after.length)
      .forEach(tile => transaction.delete(tiles(server).doc(tile.id)));
  });

/**
 * Puts a supplier's pin where it belongs and takes it from everywhere else.
 * It needs only the id, so it also clears the pin of a deleted supplier.
 */
export async function syncPin(server: Server, supplierId: string) {
  const [source, holders] = await Promise.all([
    suppliers(server).doc(supplierId).get(),
    tiles(server).where('supplierIds', 'array-contains', supplierId).get(),
  ]);
  const supplier = source.data();
  for (const cell of unique([
    ...(supplier?.published ? [cellOf(supplier)] : []),
    ...holders.docs.map(holder => holder.data().cell),
  ])) {
    await syncCell(server, cell, [supplierId]);
  }
}

/** Goes over the tiles too, to find any pin whose supplier has left. */
export async function syncAllPins(server: Server) {
  const due: {cell: string; id: string}[] = [];
  for await (const page of pagesOf(
    suppliers(server).where('published', '==', true),
  )) {
    due.push(...page.map(each => ({cell: cellOf(each.data()), id: each.id})));
  }
  for await (const page of pagesOf(tiles(server))) {
    for (const {cell, supplierIds} of page.map(each => each.data())) {
      due.push(...supplierIds.map(id => ({cell, id})));
    }
  }
  for (const [cell, members] of groupBy(due, each => each.cell)) {
    for (const ids of chunked(
      unique(members.map(({id}) => id)),
      SUPPLIERS_PER_TRANSACTION,
    )) {
      await syncCell(server, cell, ids);
    }
  }
}
