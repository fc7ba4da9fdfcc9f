import {suppliers} from '../core/collections';
import {pagesOf} from '../core/pages';
import type {Server} from '../core/server';
import {salesBookOf, salesEditionOf} from './books';
import {countRequests, latestRequestsOf} from './countRequests';

/** Returns the book that it replaces. */
const startEdition = (server: Server, supplierId: string) =>
  server.db.runTransaction(async transaction => {
    const current = salesEditionOf(server, supplierId);
    const last = (await transaction.get(current)).data();
    if ((await transaction.get(suppliers(server).doc(supplierId))).exists) {
      transaction.set(current, {edition: (last?.edition ?? 0) + 1});
    }
    return salesBookOf(server, supplierId, last);
  });

async function recount(server: Server, supplierId: string) {
  const replaced = await startEdition(server, supplierId);
  for await (const page of pagesOf(latestRequestsOf(server, supplierId))) {
    await countRequests(
      server,
      supplierId,
      page.map(each => each.data()),
    );
  }
  await server.db.recursiveDelete(replaced.root);
}

/** Views are their own source, and stay as they are. */
export async function rebuildStatistics(server: Server) {
  for await (const page of pagesOf(suppliers(server).select())) {
    for (const {id} of page) {
      await recount(server, id);
    }
  }
}
