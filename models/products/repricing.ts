import Big from 'big.js';
import {object} from 'yup';
import {choiceField, decimalField} from '../fields';
import {roundMoney, type Decimal} from '../money/decimal';
import {HOUR, type Instant} from '../time';
import {PRICE_RANGE, type Product} from './product';

export const DIRECTIONS = ['raise', 'lower'] as const;

export type Direction = (typeof DIRECTIONS)[number];

const percentField = (max: number) => decimalField({min: 0.01, max}, 2);

export const repricingSchema = object({
  direction: choiceField(DIRECTIONS),
  percent: percentField(1000).when('direction', {
    is: 'lower',
    then: () => percentField(99),
  }),
});

/** A change that was sent and never confirmed, with the price that each product was to get. */
export interface SentRepricing {
  percent: Decimal;
  sentAt: Instant;
  prices: Record<string, Decimal>;
}

/** After this long, the same percentage again is meant as a further change. */
const RETRY_WINDOW_MS = 12 * HOUR;

/** `percent` is negative to lower. Products that `unconfirmed` reached are not changed twice. */
export function planRepricing(
  products: Product[],
  percent: Decimal,
  unconfirmed: SentRepricing | null,
  now: Instant,
) {
  const isRetry =
    unconfirmed?.percent === percent &&
    now - unconfirmed.sentAt < RETRY_WINDOW_MS;
  const reached = isRetry ? unconfirmed.prices : {};
  const factor = Big(percent).div(100).plus(1);
  const due = products
    .filter(({id, price}) => reached[id] !== price)
    .map(product => ({
      product,
      price: roundMoney(factor.times(product.price)),
    }));
  const repriced = due.filter(
    ({product, price}) =>
      price !== product.price &&
      Big(price).gte(PRICE_RANGE.min) &&
      Big(price).lte(PRICE_RANGE.max),
  );
  const prices = Object.fromEntries(
    repriced.map(({product, price}) => [product.id, price]),
  );
  return {
    repriced,
    doneBefore: products.length - due.length,
    /** Rounding brings them back, or they would leave the range of prices. */
    unmoved: due.length - repriced.length,
    sent: {percent, sentAt: now, prices: {...reached, ...prices}},
  };
}
