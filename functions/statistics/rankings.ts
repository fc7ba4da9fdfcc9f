import {findConversion, rateOf} from '../../models/money/conversion';
import {sumByProduct, type Amounts} from '../../models/statistics/tally';
import type {Supplier} from '../../models/suppliers/supplier';
import {currentRates, products} from '../core/collections';
import type {Server} from '../core/server';
import {readPresent, soldIn, viewsBookOf, type SalesBook} from './books';

const RANKED = 5;

/** The products whose scores add up highest, under their present names. */
async function rank(
  server: Server,
  scores: [productId: string, score: number][],
) {
  const totals = new Map<string, number>();
  scores.forEach(([id, score]) =>
    totals.set(id, (totals.get(id) ?? 0) + score),
  );
  const top = [...totals]
    .sort(
      ([id, score], [otherId, other]) =>
        other - score || (id < otherId ? -1 : 1),
    )
    .slice(0, RANKED);
  const highest = top[0]?.[1] || 1;
  const named = await readPresent(
    products(server),
    top.map(([id]) => id),
  );
  return top.map(([id, score]) => ({
    score,
    product: {
      id,
      name: named.find(each => each.id === id)?.name ?? null,
      share: score / highest,
    },
  }));
}

/** Today's rates only put sales in other currencies in order; no amount shown is converted. */
async function readWeights(server: Server, supplier: Supplier, sales: Amounts) {
  const {localCurrency} = supplier;
  const currencies = Object.keys(sales);
  const table =
    currencies.length > 1 ? (await currentRates(server).get()).data() : null;
  return currencies.map(currency => ({
    currency,
    // Amounts with no rate come last, and keep their order.
    rate: Number(
      rateOf(
        findConversion(currency, localCurrency, table?.rates ?? {}, supplier),
      ) ?? Number.EPSILON,
    ),
  }));
}

export async function readTopProducts(
  server: Server,
  supplier: Supplier,
  book: SalesBook,
  sheetIds: string[],
  totalSales: Amounts,
) {
  const sold = (await readPresent(book.sheets, sheetIds)).flatMap(soldIn);
  const weights = await readWeights(server, supplier, totalSales);
  const worthOf = (sales: Amounts) =>
    weights.reduce(
      (sum, {currency, rate}) => sum + Number(sales[currency] ?? 0) * rate,
      0,
    );

  const top = await rank(
    server,
    sold.map(([id, , sales]) => [id, worthOf(sales)]),
  );
  return top.flatMap(({product}) =>
    sumByProduct(sold.filter(([id]) => id === product.id)).map(
      ([, packs, sales]) => ({...product, packs, sales}),
    ),
  );
}

export async function readMostViewed(
  server: Server,
  supplierId: string,
  sheetIds: string[],
) {
  const sheets = await readPresent(
    viewsBookOf(server, supplierId).sheets,
    sheetIds,
  );
  const top = await rank(
    server,
    sheets.flatMap(sheet => Object.entries(sheet.views)),
  );
  return top.map(({product, score}) => ({...product, views: score}));
}
