import Big from 'big.js';
import {HOUR, utcDayOf, type Day, type Instant} from '../time';
import {roundMoney, type Decimal} from './decimal';

/** Units of each currency for one US dollar, dated by the feed. */
export type MarketRates = Partial<Record<string, {perUsd: Decimal; date: Day}>>;

/** The document `rates/current`. */
export interface RateTable {
  rates: MarketRates;
  source: string;
  fetchedAt: Instant;
}

export interface RateSettings {
  priceCurrency: string;
  localCurrency: string;
  customRate: Decimal | null;
  customRateSetAt: Instant | null;
  useCustomRate: boolean;
}

/** A rate is kept as a fraction so that it is never rounded before use. */
interface Fraction {
  times: Decimal;
  over: Decimal;
}

export type Conversion =
  | {source: 'missing'}
  | ({source: 'none'} & Fraction)
  | ({source: 'market'; date: Day} & Fraction)
  | ({source: 'supplier'; setAt: Instant | null} & Fraction);

export function findConversion(
  from: string,
  to: string,
  rates: MarketRates,
  supplier: RateSettings | null,
): Conversion {
  if (from === to) {
    return {source: 'none', times: '1', over: '1'};
  }
  if (
    supplier?.useCustomRate &&
    supplier.customRate !== null &&
    supplier.priceCurrency === from &&
    supplier.localCurrency === to
  ) {
    return {
      source: 'supplier',
      times: supplier.customRate,
      over: '1',
      setAt: supplier.customRateSetAt,
    };
  }
  const [base, quote] = [rates[from], rates[to]];
  if (!base || !quote) {
    return {source: 'missing'};
  }
  return {
    source: 'market',
    times: quote.perUsd,
    over: base.perUsd,
    date: base.date < quote.date ? base.date : quote.date,
  };
}

export const convert = (amount: Decimal, conversion: Conversion) =>
  conversion.source === 'missing'
    ? null
    : roundMoney(Big(amount).times(conversion.times).div(conversion.over));

/** The rate as one number, for showing. Amounts go through `convert`. */
export const rateOf = (conversion: Conversion): Decimal | null =>
  conversion.source === 'missing'
    ? null
    : Big(conversion.times).div(conversion.over).toFixed();

/** Before the markets of the Americas open. */
export const RATES_DUE_HOUR_UTC = 8;

/** The day of the oldest market rate among these, if a newer one should have come. */
export function staleRateDay(conversions: Conversion[], now: Instant) {
  const due = utcDayOf(now - RATES_DUE_HOUR_UTC * HOUR);
  return conversions
    .flatMap(each =>
      each.source === 'market' && each.date < due ? each.date : [],
    )
    .sort()[0];
}
