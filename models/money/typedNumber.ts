import Big from 'big.js';
import type {Decimal} from './decimal';
import type {DecimalSign} from './format';

export type TypedNumber =
  | {value: Decimal; problem?: undefined}
  | {value?: undefined; problem: NumberProblem};

export type NumberProblem =
  | 'required'
  | 'notANumber'
  | 'ambiguousNumber'
  | 'tooManyDecimals'
  | 'notWhole';

const MAX_LENGTH = 40;
const READS_TWO_WAYS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const UNGROUPED = /^(\d*)[.,]?(\d*)$/;
const GROUPED = /^([1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** The digits before and after the decimal sign. */
function splitDigits(text: string): [string, string] | null {
  const ungrouped = UNGROUPED.exec(text);
  if (ungrouped) {
    return /\d/.test(text) ? [ungrouped[1] ?? '', ungrouped[2] ?? ''] : null;
  }
  const grouped = GROUPED.exec(text);
  return grouped && [(grouped[1] ?? '').replace(/\D/g, ''), grouped[3] ?? ''];
}

/**
 * Reads a number typed with either decimal sign. Only text like "2.500" needs
 * the sign of the user's country, and is refused where a slip would change it
 * a thousandfold unnoticed.
 */
export function parseTypedNumber(
  typed: string,
  decimalSign: DecimalSign,
  maxDecimals: number,
): TypedNumber {
  const signed = typed.trim().replace(/\s/g, ' ').replace(/’/g, "'");
  if (signed === '') {
    return {problem: 'required'};
  }
  const minus = /^[-−]/.test(signed) ? '-' : '';
  let text = signed.replace(/^[-−+]/, '');

  const lonelySign = READS_TWO_WAYS.exec(text)?.[1];
  if (lonelySign) {
    const isDecimal = lonelySign === decimalSign;
    const takesThreePlaces = maxDecimals >= 3;
    if (isDecimal !== takesThreePlaces) {
      return {problem: 'ambiguousNumber'};
    }
    text = isDecimal ? text : text.replace(lonelySign, '');
  }

  const digits = text.length <= MAX_LENGTH && splitDigits(text);
  if (!digits) {
    return {problem: 'notANumber'};
  }
  const value = Big(`${minus}0${digits[0]}.${digits[1]}0`);
  if (!value.round(maxDecimals).eq(value)) {
    return {problem: maxDecimals === 0 ? 'notWhole' : 'tooManyDecimals'};
  }
  return {value: value.toFixed()};
}
