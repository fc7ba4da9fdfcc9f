import type {DecimalSign} from '../money/format';
import {FIELDS, variantColumns, type Columns, type Field} from './columns';
import {currenciesInHeader} from './currencySigns';
import {readItem, type Item, type RowCells} from './item';
import {surveyColumn} from './numbers';
import {remarkOn, type Note, type Problem, type Remark} from './remarks';
import {oneLine, type Cell, type Table, type TableRow} from './table';
import {isTotalLabel} from './words';

export interface Reading {
  items: Item[];
  problems: Remark<Problem>[];
  notes: Remark<Note>[];
  /** A price such as "2.500", and the decimal sign that it was read with. */
  twoWays: {example: string; sign: DecimalSign} | null;
}

export interface Signs {
  /** For a column whose values settle nothing: that of the supplier's country. */
  fallback: DecimalSign;
  /** The supplier's own answer, which overrules the rest. */
  chosen?: DecimalSign;
}

/** Shopify's option for a product that has no variants. */
const NO_OPTION = /^(default title)?$/i;

/** Picks each row's cells, in order. A variant takes what it lacks from its parent. */
function cellPicker(headers: string[], columns: Columns) {
  const {options, handle} = variantColumns(headers, columns);
  const parents = new Map<string, RowCells>();
  return ({number, cells}: TableRow): RowCells => {
    const picked = {} as Record<Field, Cell>;
    for (const field of FIELDS) {
      const index = columns[field];
      picked[field] = index === undefined ? '' : (cells[index] ?? '');
    }
    const own = {...picked, row: number, name: oneLine(picked.name)};
    const family = oneLine(cells[handle] ?? '').toLowerCase();
    if (own.name) {
      parents.set(family, own);
    }
    const parent = parents.get(family);
    const option = options
      .map(index => oneLine(cells[index] ?? ''))
      .filter(value => !NO_OPTION.test(value))
      .join(' / ');
    return parent && option
      ? {
          ...own,
          name: `${parent.name} · ${option}`,
          description: own.description || parent.description,
          category: own.category || parent.category,
          published: own.published === '' ? parent.published : own.published,
        }
      : own;
  };
}

/** An unquoted "4,10" spills into a further cell, and would read as 4. */
function spillFinder({headers, rows}: Table, {price = -1}: Columns) {
  // Some programs end every row but the header with a separator.
  const allLonger = rows.every(({cells}) => cells.length > headers.length);
  return ({cells}: TableRow) =>
    cells.slice(headers.length).some(cell => cell !== '') ||
    (cells.length > headers.length + Number(allLonger) &&
      /^\D*\d+,\d/.test(cells.slice(price, price + 2).join()));
}

export function readTable(
  table: Table,
  columns: Columns,
  signs: Signs,
): Reading {
  const {headers, rows} = table;
  const survey = (field: Field) =>
    surveyColumn(rows.flatMap(({cells}) => cells[columns[field] ?? -1] ?? []));
  const prices = survey('price');
  const sign = signs.chosen ?? prices.settled ?? signs.fallback;
  const priceHeader = headers[columns.price ?? -1] ?? '';
  const facts = {
    signs: {
      price: sign,
      stock: survey('stock').settled ?? sign,
      packSize: survey('packSize').settled ?? sign,
    },
    currencies: currenciesInHeader(priceHeader),
  };
  const reading: Reading = {
    items: [],
    problems: [],
    notes: [],
    twoWays: prices.twoWays ? {example: prices.twoWays, sign} : null,
  };

  const cellsOf = cellPicker(headers, columns);
  const spills = spillFinder(table, columns);
  for (const row of rows) {
    const cells = cellsOf(row);
    const repeatsHeader =
      priceHeader !== '' && oneLine(cells.price) === priceHeader;
    if ((cells.name === '' && cells.price === '') || repeatsHeader) {
      continue;
    }
    // A header's second line may hold just the currency.
    const named =
      row === rows[0] &&
      cells.name === '' &&
      !/\d/.test(String(cells.price)) &&
      currenciesInHeader(String(cells.price));
    if (named) {
      facts.currencies = named;
      continue;
    }
    if (isTotalLabel(`${cells.name}${cells.code}${cells.category}`)) {
      reading.notes.push(remarkOn(cells, 'totalSkipped'));
      continue;
    }
    const read = spills(row)
      ? remarkOn(cells, 'extraCells')
      : readItem(cells, facts);
    if ('cause' in read) {
      reading.problems.push(read);
    } else {
      reading.items.push(read.item);
      reading.notes.push(...read.notes);
    }
  }
  return reading;
}
