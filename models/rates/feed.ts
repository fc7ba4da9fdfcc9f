import Big from 'big.js';
import type {MarketRates} from '../money/conversion';
import type {Decimal} from '../money/decimal';
import {isCurrencyCode} from '../regions/regions';
import {SECOND, utcDayOf, type Day} from '../time';

export interface FeedRates {
  date: Day;
  perUsd: Record<string, Decimal>;
}

type Fields = Record<string, unknown>;

/** No real currency is anywhere near this far from another. */
const WIDEST_RATE = 1e10;
const LAST_INSTANT = Date.UTC(9999, 0);

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null;

function dateOf({date, timestamp, time_last_update_unix: updated}: Fields) {
  const seconds = timestamp ?? updated;
  const day =
    typeof date === 'string' && /^\d{4}-\d\d-\d\d$/.test(date) ? date : null;
  const instant = day ? Date.parse(day) : Number(seconds) * SECOND;
  const read = instant > 0 && instant < LAST_INSTANT ? utcDayOf(instant) : null;
  // Date.parse rolls 30 February over into March.
  return day && read !== day ? null : read;
}

/** Either `{base, rates}`, or a table under the base's own code. */
function tableOf(reply: Fields): [base: string, table: Fields] | null {
  const base = reply.base ?? reply.base_code;
  const table = reply.rates ?? reply.conversion_rates;
  if (typeof base === 'string' && isFields(table)) {
    return [base, table];
  }
  const named = Object.entries(reply).find(
    (entry): entry is [string, Fields] =>
      isCurrencyCode(entry[0].toUpperCase()) && isFields(entry[1]),
  );
  return named ?? null;
}

/** Null when the reply is of no use, so that the last rates stay. */
export function readRateFeed(reply: unknown): FeedRates | null {
  const date = isFields(reply) && dateOf(reply);
  const found = isFields(reply) && tableOf(reply);
  if (!date || !found) {
    return null;
  }

  const [base, table] = found;
  const perBase = new Map<string, number>();
  for (const [name, value] of Object.entries({...table, [base]: 1})) {
    const code = name.toUpperCase();
    const rate = typeof value === 'string' ? Number(value) : value;
    if (
      isCurrencyCode(code) &&
      typeof rate === 'number' &&
      rate > 1 / WIDEST_RATE &&
      rate < WIDEST_RATE
    ) {
      perBase.set(code, rate);
    }
  }

  const dollar = perBase.get('USD');
  if (!dollar || perBase.size < 2) {
    return null;
  }
  const perUsd = [...perBase].map(
    ([code, rate]) => [code, Big(rate).div(dollar).toFixed()] as const,
  );
  return {date, perUsd: Object.fromEntries(perUsd)};
}

/** A currency that the feed lacks, or has an older day for, keeps its rate. */
export function mergeRates(known: MarketRates, {date, perUsd}: FeedRates) {
  const merged = {...known};
  for (const [code, rate] of Object.entries(perUsd)) {
    if ((known[code]?.date ?? date) <= date) {
      merged[code] = {perUsd: rate, date};
    }
  }
  return merged;
}
