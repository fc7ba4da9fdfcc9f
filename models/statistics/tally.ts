import {groupBy} from '../collections';
import {lineTotal, sumMoney, type Decimal} from '../money/decimal';
import type {OrderRequest} from '../requests/request';

/** By currency, since amounts in different ones are never added. */
export type Amounts = Record<string, Decimal>;

export interface Tally {
  requests: number;
  fulfilled: number;
  /** In the supplier's local currency as frozen, or as priced if there was no rate. */
  sales: Amounts;
  /** The same sales in the currencies that they were priced in. */
  asPriced: Amounts;
}

export type Sold = [productId: string, packs: number, sales: Amounts];

export const sumOf = (counts: number[]) =>
  counts.reduce((sum, count) => sum + count, 0);

function sumAmounts(all: Amounts[]): Amounts {
  const entries = all.flatMap(amounts => Object.entries(amounts));
  return Object.fromEntries(
    [...groupBy(entries, ([currency]) => currency)].map(([currency, same]) => [
      currency,
      sumMoney(same.map(([, amount]) => amount)),
    ]),
  );
}

export const sumTallies = (all: Tally[]): Tally => ({
  requests: sumOf(all.map(tally => tally.requests)),
  fulfilled: sumOf(all.map(tally => tally.fulfilled)),
  sales: sumAmounts(all.map(tally => tally.sales)),
  asPriced: sumAmounts(all.map(tally => tally.asPriced)),
});

export const sumByProduct = (all: Sold[]) =>
  [...groupBy(all, ([productId]) => productId)].map(
    ([productId, same]): Sold =>
      same.length === 1
        ? same[0]
        : [
            productId,
            sumOf(same.map(([, packs]) => packs)),
            sumAmounts(same.map(([, , sales]) => sales)),
          ],
  );

export const isAllIn = (currency: string, amounts: Amounts) =>
  Object.keys(amounts).every(each => each === currency);

export const ONE_REQUEST: Tally = {
  requests: 1,
  fulfilled: 0,
  sales: {},
  asPriced: {},
};

/** What a request adds once it is fulfilled. */
export function saleOf(request: OrderRequest): {tally: Tally; sold: Sold[]} {
  const {totalSupplier, totalOriginal} = request;
  const converted = totalSupplier !== null;
  const currency = converted ? request.supplierCurrency : request.currency;
  return {
    tally: {
      requests: 0,
      fulfilled: 1,
      sales: {[currency]: totalSupplier ?? totalOriginal},
      asPriced: {[request.currency]: totalOriginal},
    },
    sold: request.lines.map(line => {
      const price = (converted && line.unitPriceSupplier) || line.unitPrice;
      return [
        line.productId,
        line.quantity,
        {[currency]: lineTotal(price, line.quantity)},
      ];
    }),
  };
}
