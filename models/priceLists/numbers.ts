import Big from 'big.js';
import type {DecimalSign} from '../money/format';
import {parseTypedNumber} from '../money/typedNumber';
import {commonCurrencies, currenciesNamed} from './currencySigns';
import {oneLine, type Cell} from './table';

/** What a spreadsheet keeps. Digits past these are the noise of binary fractions. */
export const SPREADSHEET_DIGITS = 15;

const LONGEST_NUMBER = 60;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
const SCIENTIFIC = /^\d([.,]\d+)?e[-+]\d\d$/i;
const READS_TWO_WAYS = /^[-−+]?[1-9]\d{0,2}[.,]\d{3}$/;

// The dot of "Bs." or "S/." belongs to the sign, but that of "$.50" doesn't.
const FIGURE =
  /^((?:[a-z/]\.|[^\d.,+−-])*)([-−+]?[.,]?\d(?:[\d.,'’ ]*\d)?)(?:[.,]-*)?(\D*)$/i;

/** A number's digits, and the words or signs on either side. */
function splitFigure(cell: Cell) {
  const text = oneLine(cell)
    .replace(/^'/, '')
    .replace(FULL_WIDTH, sign => sign.normalize('NFKC'));
  const [, before = '', digits = '', after = ''] =
    (text.length <= LONGEST_NUMBER && FIGURE.exec(text)) || [];
  return {digits, marks: [before.trim(), after.trim()].filter(Boolean)};
}

/** Only text like "2.500" needs `decimalSign`; any other says its own. */
export function readDigits(digits: string, decimalSign: DecimalSign) {
  const isGrouped =
    READS_TWO_WAYS.test(digits) && !digits.includes(decimalSign);
  const {value} = parseTypedNumber(
    digits,
    decimalSign,
    isGrouped ? 0 : LONGEST_NUMBER,
  );
  return value === undefined ? null : Big(value);
}

export const priceReadWith = (digits: string, decimalSign: DecimalSign) =>
  readDigits(digits, decimalSign)?.round(2).toFixed() ?? null;

export function readFigure(cell: Cell, decimalSign: DecimalSign) {
  if (typeof cell === 'number' || SCIENTIFIC.test(cell)) {
    return {
      value: Big(String(cell).replace(',', '.')).prec(SPREADSHEET_DIGITS),
      marks: [],
    };
  }
  const {digits, marks} = splitFigure(cell);
  const value = readDigits(digits, decimalSign);
  return value && {value: value.prec(SPREADSHEET_DIGITS), marks};
}

/** Null unless it is a number, with nothing beside it but a currency. */
export function readMoney(cell: Cell, decimalSign: DecimalSign) {
  const figure = readFigure(cell, decimalSign);
  const mentions = figure?.marks
    .filter(mark => !/^c\/u$/i.test(mark))
    // Venezuelan shops write "Ref. 3,50" for dollars.
    .map(mark => currenciesNamed(mark.replace(/^ref\.?$/i, 'USD')));
  return figure && mentions?.every(Boolean)
    ? {value: figure.value, currencies: commonCurrencies(mentions)}
    : null;
}

function signShownBy(digits: string): DecimalSign | null {
  const signs = digits.replace(/[^.,]/g, '');
  if (!signs || READS_TWO_WAYS.test(digits) || !readDigits(digits, '.')) {
    return null;
  }
  // A sign that comes twice groups thousands, so the other is the decimal one.
  return /^\.{2,}$|^\.*,$/.test(signs) ? ',' : '.';
}

/** Mostly amounts, some with cents, which a column of codes is not. */
export function holdsMoney(texts: string[]) {
  const figures = texts.filter(text => /\d/.test(text));
  const amounts = figures.filter(
    text => !/^0\d/.test(text) && readMoney(text, '.'),
  );
  return (
    amounts.length > figures.length / 2 &&
    amounts.some(text => /[.,](\d\d?|\d{4,})\D*$/.test(text))
  );
}

/**
 * A column's decimal sign, and one value that depends on it. The values that
 * show their sign overrule the `usual` one, unless they are the odd few.
 */
export function surveyColumn(cells: Cell[], usual: DecimalSign) {
  const figures = cells.flatMap(cell =>
    typeof cell === 'string' ? splitFigure(cell).digits : [],
  );
  const shown = figures.flatMap(digits => signShownBy(digits) ?? []);
  const open = figures.filter(digits => READS_TWO_WAYS.test(digits));
  const [example] = open;
  const other = shown.find(sign => sign !== usual) ?? usual;
  // Three decimals are rare, so a tie doesn't prove them.
  const needed = open.length + Number(example?.includes(other) ?? 0);
  const sign = !shown.includes(usual) && shown.length >= needed ? other : usual;
  return {sign, example, isDisputed: sign !== other};
}
