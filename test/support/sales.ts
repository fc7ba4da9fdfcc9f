import {lineTotal, sumMoney} from '../../models/money/decimal';

/**
 * The fields of a fulfilled request for `[product, packs]` pairs, at `rate`
 * from the products' currency to `supplierCurrency`. A null rate is none.
 */
export function aSale(
  wanted,
  {at, rate = 1, supplierCurrency = 'PEN', ...fields},
) {
  const lines = wanted.map(([{id, name, pack, price}, quantity]) => ({
    productId: id,
    name,
    pack,
    quantity,
    discountPct: 0,
    unitPrice: price,
    unitPriceLocal: null,
    unitPriceSupplier: rate && lineTotal(price, rate),
  }));
  const totalOf = price =>
    sumMoney(lines.map(line => lineTotal(line[price], line.quantity)));
  return {
    status: 'fulfilled',
    lines,
    currency: wanted[0][0].currency,
    totalOriginal: totalOf('unitPrice'),
    supplierCurrency,
    totalSupplier: rate && totalOf('unitPriceSupplier'),
    createdAt: at,
    updatedAt: at,
    ...fields,
  };
}
