import {FieldValue, type Transaction} from 'firebase-admin/firestore';
import {monthOf, yearOf} from '../../models/statistics/periods';
import {sumOf} from '../../models/statistics/tally';
import {addDays, utcDayOf, type Day} from '../../models/time';
import {dayIn} from '../core/calendar';
import {collectionOf, products, suppliers} from '../core/collections';
import type {Server} from '../core/server';
import {viewsBookOf} from './books';

/** Of one buyer, over the days that it still is somewhere. */
const MAX_RECENT_VIEWS = 3000;

/** Each mark is a day, a space and a product's id. */
const recentViewsOf = (server: Server, buyerId: string) =>
  collectionOf<{marks: string[]}>(server, `users/${buyerId}/viewMarks`).doc(
    'recent',
  );

export function addViews(
  server: Server,
  transaction: Transaction,
  supplierId: string,
  day: Day,
  byProduct: Record<string, number>,
) {
  const {years, sheets} = viewsBookOf(server, supplierId);
  const total = FieldValue.increment(sumOf(Object.values(byProduct)));
  const views = Object.fromEntries(
    Object.entries(byProduct).map(([id, count]) => [
      id,
      FieldValue.increment(count),
    ]),
  );
  transaction.set(
    years.doc(yearOf(day)),
    {days: {[day]: total}},
    {merge: true},
  );
  transaction.set(sheets.doc(monthOf(day)), {views}, {merge: true});
  transaction.set(sheets.doc(day), {views}, {merge: true});
}

/** Counts once a buyer, product and day, on any plan, and never the owner's. */
export async function countView(
  server: Server,
  buyer: {id: string},
  {productId}: {productId: string},
) {
  const product = (await products(server).doc(productId).get()).data();
  if (product?.status !== 'published' || product.supplierId === buyer.id) {
    return null;
  }
  await server.db.runTransaction(async transaction => {
    const recent = recentViewsOf(server, buyer.id);
    const [business, seen] = await Promise.all([
      transaction.get(suppliers(server).doc(product.supplierId)),
      transaction.get(recent),
    ]);
    const supplier = business.data();
    if (!supplier?.published) {
      return;
    }
    const day = dayIn(supplier.timeZone, server.now());
    const mark = `${day} ${productId}`;
    const earliestToday = addDays(utcDayOf(server.now()), -1);
    const marks = (seen.data()?.marks ?? []).filter(
      each => each >= earliestToday,
    );
    if (!marks.includes(mark) && marks.length < MAX_RECENT_VIEWS) {
      transaction.set(recent, {marks: [...marks, mark]});
      addViews(server, transaction, supplier.id, day, {[productId]: 1});
    }
  });
  return null;
}
