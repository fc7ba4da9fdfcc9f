import Big from 'big.js';
import {groupBy, unique} from '../collections';
import type {Decimal} from '../money/decimal';
import {samePack} from '../products/pack';
import type {Product} from '../products/product';
import {DAY, utcDayOf, type Instant} from '../time';

export const HISTORY_DAYS = 90;

/** Past this, each day keeps only its lowest and its last price. */
export const MAX_PRICE_POINTS = 200;

/** A price that held from `since` until the next point. */
export interface PricePoint {
  since: Instant;
  price: Decimal;
}

/** The regular prices, without promotions, of one published product. */
export interface PriceHistory extends Pick<
  Product,
  'id' | 'supplierId' | 'currency' | 'pack'
> {
  points: PricePoint[];
}

export const lowestOf = (points: PricePoint[]) =>
  points.reduce((lowest, point) =>
    Big(point.price).lt(lowest.price) ? point : lowest,
  );

/** The window's points, the first being the price that held when it began. */
export function pointsInWindow(points: PricePoint[], now: Instant) {
  const start = now - HISTORY_DAYS * DAY;
  return points
    .filter((_, index) => (points[index + 1]?.since ?? Infinity) > start)
    .map(point => ({...point, since: Math.max(point.since, start)}));
}

const thinned = (points: PricePoint[]) =>
  [...groupBy(points, point => utcDayOf(point.since)).values()].flatMap(day =>
    unique([lowestOf(day), ...day.slice(-1)]),
  );

/** Null when the history already ends in this price. */
export function withPrice(
  history: PriceHistory | null | undefined,
  {
    id,
    supplierId,
    currency,
    pack,
    price,
  }: Omit<PriceHistory, 'points'> & {price: Decimal},
  now: Instant,
): PriceHistory | null {
  // Prices for another pack or in another currency don't compare.
  const known =
    history?.currency === currency && samePack(history.pack, pack)
      ? history.points
      : [];
  if (known[known.length - 1]?.price === price) {
    return null;
  }
  const points = pointsInWindow([...known, {since: now, price}], now);
  return {
    id,
    supplierId,
    currency,
    pack,
    points: points.length > MAX_PRICE_POINTS ? thinned(points) : points,
  };
}
