import Big from 'big.js';
import {roundMoney, type Decimal} from './decimal';

export type DecimalSign = '.' | ',';

export interface NumberStyle {
  decimalSign: DecimalSign;
  groupSign: string;
}

const RATE_DIGITS_SHOWN = 6;

const plain = (value: Decimal | number) =>
  typeof value === 'number' ? Big(value).toFixed() : value;

/** Keeps the decimals that `value` has. */
export function formatNumber(value: Decimal | number, style: NumberStyle) {
  const [whole = '', fraction] = plain(value).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, style.groupSign);
  return fraction ? grouped + style.decimalSign + fraction : grouped;
}

export const formatMoney = (
  amount: Big.BigSource,
  currency: string,
  style: NumberStyle,
) => `${formatNumber(roundMoney(amount), style)} ${currency}`;

/** Two to six decimals, or six significant digits for a rate below one. */
export function formatRate(rate: Decimal, style: NumberStyle) {
  const exact = Big(rate);
  const shown = exact.lt(1)
    ? exact.prec(RATE_DIGITS_SHOWN)
    : exact.round(RATE_DIGITS_SHOWN);
  const asMoney = roundMoney(shown);
  return formatNumber(shown.eq(asMoney) ? asMoney : shown.toFixed(), style);
}

/** Text for an input, which `parseTypedNumber` reads back to the same value. */
export const editableNumber = (
  value: Decimal | number | null,
  decimalSign: DecimalSign,
) => (value === null ? '' : plain(value).replace('.', decimalSign));
