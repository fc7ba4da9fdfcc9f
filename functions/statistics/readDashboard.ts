import {unique} from '../../models/collections';
import {isPaid} from '../../models/plans/plan';
import {Refusal} from '../../models/refusal';
import {
  changesOf,
  figuresOf,
  pointsOf,
  type Dashboard,
} from '../../models/statistics/dashboard';
import {
  daysOf,
  isLocked,
  sheetsCovering,
  spansOf,
  yearOf,
  type Period,
} from '../../models/statistics/periods';
import {MINUTE, type Day} from '../../models/time';
import {dayIn} from '../core/calendar';
import type {Server} from '../core/server';
import {settledSupplier} from '../plans/expiry';
import {readPresent, salesBookOf, salesEditionOf, viewsBookOf} from './books';
import {countRequests, latestRequestsOf} from './countRequests';
import {readMostViewed, readTopProducts} from './rankings';

const MAX_CAUGHT_UP = 5;

/** A supplier who fulfils a request and turns to the dashboard can be ahead of its trigger. */
async function catchUp(server: Server, supplierId: string) {
  const {docs} = await latestRequestsOf(server, supplierId)
    .where('updatedAt', '>', new Date(server.now() - MINUTE))
    .limit(MAX_CAUGHT_UP)
    .get();
  if (docs.length > 0) {
    await countRequests(
      server,
      supplierId,
      docs.map(each => each.data()),
    );
  }
}

const joinYears = <Value>(years: {days: Record<Day, Value>}[]) =>
  Object.fromEntries(years.flatMap(({days}) => Object.entries(days)));

export async function readDashboard(
  server: Server,
  {id}: {id: string},
  {period}: {period: Period},
): Promise<Dashboard> {
  const [supplier, edition] = await Promise.all([
    settledSupplier(server, id),
    salesEditionOf(server, id).get(),
    catchUp(server, id),
  ]);
  if (isLocked(period, supplier.plan)) {
    throw new Refusal('plans.refusals.needsPaidPlan');
  }
  const {current, earlier} = spansOf(
    period,
    dayIn(supplier.timeZone, server.now()),
  );
  const [days, earlierDays] = [daysOf(current), daysOf(earlier)];
  const years = unique([...earlierDays, ...days].map(yearOf));
  const book = salesBookOf(server, id, edition.data());

  const [tallies, views] = await Promise.all([
    readPresent(book.years, years).then(joinYears),
    isPaid(supplier.plan)
      ? readPresent(viewsBookOf(server, id).years, years).then(joinYears)
      : null,
  ]);
  const history = {tallies, views};
  const totals = figuresOf(history, days);
  const sheetsWith = (hasAny: (day: Day) => unknown) =>
    sheetsCovering(days.filter(hasAny), current.from);
  const [topProducts, mostViewed] = await Promise.all([
    readTopProducts(
      server,
      supplier,
      book,
      sheetsWith(day => tallies[day]?.fulfilled),
      totals.sales,
    ),
    views &&
      readMostViewed(
        server,
        id,
        sheetsWith(day => views[day]),
      ),
  ]);

  return {
    period,
    span: current,
    currency: supplier.localCurrency,
    totals,
    points: pointsOf(history, period, current),
    topProducts,
    paid: mostViewed && {
      earlier,
      changes: changesOf(totals, figuresOf(history, earlierDays)),
      mostViewed,
    },
  };
}
