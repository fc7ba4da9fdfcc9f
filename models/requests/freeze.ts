import type {User} from '../accounts/user';
import {groupBy, unique} from '../collections';
import {findConversion, type MarketRates} from '../money/conversion';
import {quotePrice} from '../money/quote';
import type {Product} from '../products/product';
import {Refusal} from '../refusal';
import type {Supplier} from '../suppliers/supplier';
import type {Instant} from '../time';
import {convertedTotal, lineOf, totalsOf, wholePacks} from './draft';
import {PACKS_RANGE, type OrderRequest} from './request';
import type {Order} from './schemas';

interface Facts {
  buyer: Pick<User, 'id' | 'displayName'>;
  supplier: Supplier;
  products: Partial<Record<string, Product>>;
  rates: MarketRates;
  now: Instant;
}

type Asked = Pick<Order, 'id' | 'note' | 'localCurrency'> & {
  lines: {productId: string; quantity: number}[];
};

function wantedProducts({lines}: Asked, {products, supplier}: Facts) {
  return [...groupBy(lines, line => line.productId)].map(([id, repeats]) => {
    const product = products[id];
    const quantity = wholePacks(repeats);
    if (product?.status !== 'published' || product.supplierId !== supplier.id) {
      throw new Refusal('requests.refusals.notOnSale');
    }
    if (product.stock === 0) {
      throw new Refusal('requests.refusals.outOfStock', {name: product.name});
    }
    if (quantity > PACKS_RANGE.max) {
      throw new Refusal('common.refusals.outOfRange', PACKS_RANGE);
    }
    return {product, quantity};
  });
}

/** Prices a request from stored data alone. */
export function freezeRequest(asked: Asked, facts: Facts): OrderRequest {
  const {buyer, supplier, rates, now} = facts;
  const wanted = wantedProducts(asked, facts);
  const [currency, another] = unique(
    wanted.map(({product}) => product.currency),
  );
  if (!currency || another) {
    throw new Refusal('requests.refusals.mixedCurrencies');
  }

  const lines = wanted.map(({product, quantity}) => {
    const quoteIn = (shown: string) =>
      quotePrice(product, supplier, {currency: shown, rates, now});
    return {
      ...lineOf(product, quoteIn(asked.localCurrency), quantity),
      unitPriceSupplier: quoteIn(supplier.localCurrency).local,
    };
  });

  return {
    id: asked.id,
    buyerId: buyer.id,
    buyerName: buyer.displayName,
    supplierId: supplier.id,
    supplierName: supplier.name,
    status: 'pending',
    note: asked.note,
    reason: null,
    lines,
    currency,
    localCurrency: asked.localCurrency,
    conversion: findConversion(currency, asked.localCurrency, rates, supplier),
    ...totalsOf(lines),
    supplierCurrency: supplier.localCurrency,
    totalSupplier: convertedTotal(lines, line => line.unitPriceSupplier),
    createdAt: now,
    updatedAt: now,
  };
}
