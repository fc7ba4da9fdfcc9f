// One row of a price list, read into a product's values.
import Big from 'big.js';
import {roundMoney, type Decimal} from '../money/decimal';
import type {DecimalSign} from '../money/format';
import type {Category} from '../products/category';
import {
  MAX_CODE,
  MAX_DESCRIPTION,
  MAX_PRODUCT_NAME,
  PRICE_RANGE,
  STOCK_RANGE,
} from '../products/product';
import type {Field} from './columns';
import {commonCurrencies, currenciesNamed, narrowed} from './currencySigns';
import {readFigure, readMoney} from './numbers';
import {remarkOn, type Note, type Problem, type Remark} from './remarks';
import {readPack, type PriceBasis, type RowPack} from './rowPack';
import {oneLine, type Cell} from './table';
import {categoryNamed, yesOrNo} from './words';

/** What is empty or undefined, the file doesn't say. */
export interface Item extends RowPack {
  row: number;
  name: string;
  code: string;
  price: Decimal;
  /** What the price's sign can mean: "$" is many currencies. */
  currencies: string[] | null;
  stock?: number;
  category?: Category;
  description: string;
  hidden: boolean;
}

export type RowCells = Record<Field, Cell> & {row: number; name: string};

export interface ColumnFacts {
  signs: Record<'price' | 'stock' | 'packSize', DecimalSign>;
  /** Named by the price column's header, or by a title. */
  currencies?: string[] | null;
  basis: PriceBasis;
}

type TakeNote = (cause: Note, value?: Cell) => void;

/** Excel shows a long barcode as 7.59E+12, and saves it so in a CSV. */
const SHORTENED_BY_EXCEL = /^\d([.,]\d+)?E\+\d+$/i;

function readPrice(cells: RowCells, facts: ColumnFacts, note: TakeNote) {
  const money = readMoney(cells.price, facts.signs.price);
  if (!money) {
    return remarkOn(
      cells,
      cells.price === '' ? 'noPrice' : 'priceUnreadable',
      cells.price,
    );
  }
  const price = roundMoney(money.value);
  if (Big(price).lt(PRICE_RANGE.min) || Big(price).gt(PRICE_RANGE.max)) {
    return remarkOn(cells, 'priceOutOfRange', cells.price);
  }
  const named =
    cells.currency === ''
      ? undefined
      : currenciesNamed(oneLine(cells.currency));
  if (named === null) {
    return remarkOn(cells, 'currencyUnknown', cells.currency);
  }
  const currencies = narrowed(
    commonCurrencies([named, money.currencies]),
    facts.currencies,
  );
  if (currencies?.length === 0) {
    return remarkOn(
      cells,
      'currencyConflict',
      `${cells.price} ${cells.currency}`.trim(),
    );
  }
  if (!money.value.eq(price)) {
    note('priceRounded', cells.price);
  }
  return {price, currencies};
}

function readStock(cell: Cell, decimalSign: DecimalSign, note: TakeNote) {
  const count = readFigure(cell, decimalSign)?.value;
  if (count?.lte(STOCK_RANGE.max)) {
    // Tills count in fractions of a kilo, and below zero.
    const stock = Math.max(0, Math.floor(count.toNumber()));
    if (!count.eq(stock)) {
      note('stockAdjusted', `${cell} → ${stock}`);
    }
    return stock;
  }
  const available = cell === '' || yesOrNo(String(cell));
  if (available === undefined) {
    note('stockUnreadable', cell);
  }
  return available === false ? 0 : undefined;
}

function readCode(cell: Cell, note: TakeNote) {
  // Both ="007" and '007 are ways to make Excel keep the zeros.
  const code = oneLine(cell).replace(/^="(.*)"$|^'(?=\d)/, '$1');
  if (SHORTENED_BY_EXCEL.test(code)) {
    note('codeDamaged', code);
    return '';
  }
  return code;
}

function readDescription(cell: Cell, note: TakeNote) {
  const text = String(cell);
  if (text.length > MAX_DESCRIPTION) {
    note('descriptionCut', MAX_DESCRIPTION);
  }
  // The cut must not leave half an emoji.
  return text
    .slice(0, MAX_DESCRIPTION)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}

export function readItem(
  cells: RowCells,
  facts: ColumnFacts,
): {item: Item; notes: Remark<Note>[]} | Remark<Problem> {
  const {row, name} = cells;
  const notes: Remark<Note>[] = [];
  const note: TakeNote = (cause, value) =>
    notes.push(remarkOn(cells, cause, value));
  if (name === '' || name.length > MAX_PRODUCT_NAME) {
    return remarkOn(cells, name ? 'nameTooLong' : 'noName', MAX_PRODUCT_NAME);
  }
  const priced = readPrice(cells, facts, note);
  if ('cause' in priced) {
    return priced;
  }
  const code = readCode(cells.code, note);
  if (code.length > MAX_CODE) {
    return remarkOn(cells, 'codeTooLong', MAX_CODE);
  }
  const size = readFigure(cells.packSize, facts.signs.packSize);
  const brief = (cell: Cell) => oneLine(cell).slice(0, MAX_PRODUCT_NAME);
  const item = {
    row,
    name,
    code,
    ...priced,
    stock: readStock(cells.stock, facts.signs.stock, note),
    category: categoryNamed(brief(cells.category)),
    description: readDescription(cells.description, note),
    ...readPack(
      {
        name,
        size: size?.marks.length === 0 ? size.value : undefined,
        sizeText: brief(cells.packSize),
        unitText: brief(cells.unit),
      },
      facts.basis,
    ),
    hidden:
      brief(cells.published) === '0' ||
      yesOrNo(brief(cells.published)) === false,
  };
  if (item.soldBy === 'unclear') {
    note('packUnclear', cells.unit || cells.packSize);
  }
  return {item, notes};
}
