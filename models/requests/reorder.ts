import Big from 'big.js';
import type {Offer} from '../listings/offer';
import {subtractMoney, type Decimal} from '../money/decimal';
import type {Quote} from '../money/quote';
import {samePack} from '../products/pack';
import type {OrderLine, OrderRequest} from './request';

type PriceChange =
  | {way: 'same' | 'other'}
  | {way: 'up' | 'down'; amount: Decimal; currency: string};

/** In the buyer's currency where both prices have it, so a moved rate counts. */
function comparablePrices(
  request: OrderRequest,
  line: OrderLine,
  quote: Quote,
) {
  if (
    request.localCurrency === quote.localCurrency &&
    line.unitPriceLocal &&
    quote.local
  ) {
    return {
      before: line.unitPriceLocal,
      today: quote.local,
      currency: quote.localCurrency,
    };
  }
  return request.currency === quote.currency
    ? {before: line.unitPrice, today: quote.original, currency: quote.currency}
    : null;
}

/** How a pack's price has moved since it was ordered. `other` is not comparable. */
export function priceChangeOf(
  request: OrderRequest,
  line: OrderLine,
  offer: Offer,
  quote: Quote,
): PriceChange {
  const prices =
    samePack(line.pack, offer.pack) && comparablePrices(request, line, quote);
  if (!prices) {
    return {way: 'other'};
  }
  const rise = Big(subtractMoney(prices.today, prices.before));
  return rise.eq(0)
    ? {way: 'same'}
    : {
        way: rise.gt(0) ? 'up' : 'down',
        amount: rise.abs().toFixed(2),
        currency: prices.currency,
      };
}
