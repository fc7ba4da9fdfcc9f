import Big from 'big.js';
import type {Instant} from '../time';
import {
  convert,
  findConversion,
  type Conversion,
  type MarketRates,
  type RateSettings,
} from './conversion';
import {roundMoney, type Decimal} from './decimal';

/** A discount from `startsAt` up to, but not including, `endsAt`. */
export interface PromotionWindow {
  discountPct: number;
  startsAt: Instant;
  endsAt: Instant;
}

export interface Priced {
  price: Decimal;
  currency: string;
  promotion: PromotionWindow | null;
}

/** Who is looking at a price, and when. */
export interface PriceView {
  currency: string;
  rates: MarketRates;
  now: Instant;
}

/** What one pack costs a buyer. */
export interface Quote {
  currency: string;
  /** In the product's currency, after any discount. */
  original: Decimal;
  localCurrency: string;
  /** In the buyer's currency; null when there is no rate. */
  local: Decimal | null;
  discountPct: number;
  /** The prices that a running promotion strikes through. */
  undiscounted: {original: Decimal; local: Decimal | null} | null;
  conversion: Conversion;
}

export const discountAt = (promotion: PromotionWindow | null, now: Instant) =>
  promotion && promotion.startsAt <= now && now < promotion.endsAt
    ? promotion.discountPct
    : 0;

export const discounted = (price: Decimal, discountPct: number) =>
  roundMoney(
    Big(price)
      .times(100 - discountPct)
      .div(100),
  );

/** Every price that a buyer sees or is charged comes from here. */
export function quoteThrough(
  {price, currency, promotion}: Priced,
  {conversion, localCurrency}: Pick<Quote, 'conversion' | 'localCurrency'>,
  now: Instant,
): Quote {
  const discountPct = discountAt(promotion, now);
  // A price that is cut while a promotion runs must not make the product free.
  const reduced = discounted(price, discountPct);
  const original = Number(reduced) > 0 ? reduced : '0.01';
  return {
    currency,
    original,
    localCurrency,
    local: convert(original, conversion),
    discountPct,
    undiscounted:
      discountPct > 0
        ? {original: price, local: convert(price, conversion)}
        : null,
    conversion,
  };
}

export function quotePrice(
  product: Priced,
  supplier: RateSettings,
  {currency, rates, now}: PriceView,
) {
  const conversion = findConversion(
    product.currency,
    currency,
    rates,
    supplier,
  );
  return quoteThrough(product, {conversion, localCurrency: currency}, now);
}
