import type {Transaction} from 'firebase-admin/firestore';
import {groupBy} from '../../models/collections';
import type {OrderRequest} from '../../models/requests/request';
import {monthOf, yearOf} from '../../models/statistics/periods';
import {
  ONE_REQUEST,
  saleOf,
  sumByProduct,
  sumTallies,
  type Sold,
  type Tally,
} from '../../models/statistics/tally';
import type {Day} from '../../models/time';
import {dayIn} from '../core/calendar';
import {readEach, requests, suppliers} from '../core/collections';
import type {Server} from '../core/server';
import {salesBookOf, salesEditionOf, soldIn, type SalesBook} from './books';

/** Keeps a sheet under Firestore's 1 MiB. Past it, those that sold fewest packs drop out. */
const MAX_PRODUCTS_A_SHEET = 10_000;

interface Entry {
  day: Day;
  tally: Tally;
  sold: Sold[];
}

export const latestRequestsOf = (server: Server, supplierId: string) =>
  requests(server)
    .where('supplierId', '==', supplierId)
    .orderBy('updatedAt', 'desc');

async function enter(
  transaction: Transaction,
  book: SalesBook,
  entries: Entry[],
) {
  const sales = entries.filter(({sold}) => sold.length > 0);
  const byYear = [...groupBy(entries, ({day}) => yearOf(day))];
  const bySheet = [
    ...groupBy(sales, ({day}) => day),
    ...groupBy(sales, ({day}) => monthOf(day)),
  ];
  const [years, sheets] = await Promise.all([
    readEach(
      transaction,
      book.years,
      byYear.map(([id]) => id),
    ),
    readEach(
      transaction,
      book.sheets,
      bySheet.map(([id]) => id),
    ),
  ]);

  byYear.forEach(([id, added], index) => {
    const days = {...years[index]?.days};
    for (const {day, tally} of added) {
      days[day] = sumTallies([tally].concat(days[day] ?? []));
    }
    transaction.set(book.years.doc(id), {days});
  });
  bySheet.forEach(([id, added], index) => {
    const sold = sumByProduct([
      ...soldIn(sheets[index]),
      ...added.flatMap(entry => entry.sold),
    ])
      .sort(([, packs], [, otherPacks]) => otherPacks - packs)
      .slice(0, MAX_PRODUCTS_A_SHEET);
    transaction.set(book.sheets.doc(id), {sold: JSON.stringify(sold)});
  });
}

/**
 * Enters what is not yet counted of one supplier's requests. Being sent and
 * being fulfilled are final, so a repeated or outdated copy adds nothing.
 */
export const countRequests = (
  server: Server,
  supplierId: string,
  seen: OrderRequest[],
) =>
  server.db.runTransaction(async transaction => {
    const [business, edition] = await Promise.all([
      transaction.get(suppliers(server).doc(supplierId)),
      transaction.get(salesEditionOf(server, supplierId)),
    ]);
    const timeZone = business.data()?.timeZone;
    if (!timeZone) {
      return;
    }
    const book = salesBookOf(server, supplierId, edition.data());
    const marks = await readEach(
      transaction,
      book.counted,
      seen.map(({id}) => id),
    );
    const due = seen
      .map((request, index) => ({
        request,
        sent: !marks[index],
        fulfilled: request.status === 'fulfilled' && !marks[index]?.fulfilled,
      }))
      .filter(({sent, fulfilled}) => sent || fulfilled);

    const entries: Entry[] = [];
    for (const {request, sent, fulfilled} of due) {
      if (sent) {
        entries.push({
          day: dayIn(timeZone, request.createdAt),
          tally: ONE_REQUEST,
          sold: [],
        });
      }
      if (fulfilled) {
        entries.push({
          day: dayIn(timeZone, request.updatedAt),
          ...saleOf(request),
        });
      }
    }
    await enter(transaction, book, entries);
    for (const {request, fulfilled} of due) {
      transaction.set(book.counted.doc(request.id), {fulfilled});
    }
  });

export async function countRequest(server: Server, id: string) {
  const request = (await requests(server).doc(id).get()).data();
  if (request) {
    await countRequests(server, request.supplierId, [request]);
  }
}
