import type {DecimalSign} from '../money/format';
import {FIELDS, variantColumns, type Columns, type Field} from './columns';
import {readItem, type Item, type RowCells} from './item';
import {surveyColumn} from './numbers';
import {remarkOn, type Note, type Problem, type Remark} from './remarks';
import {priceBasis} from './rowPack';
import {sectionsOf} from './sections';
import {oneLine, type Cell, type Table, type TableRow} from './table';

export interface Reading {
  items: Item[];
  problems: Remark<Problem>[];
  notes: Remark<Note>[];
  /** A price such as "2.500", and the decimal sign that it was read with. */
  twoWays: {example: string; sign: DecimalSign; isDisputed: boolean} | null;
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

/** A product that only sounds like a total has a code or a unit. */
const isTotal = ({totalAt}: TableRow, cells: RowCells, {name}: Columns) =>
  totalAt !== undefined &&
  (!cells.name ||
    (totalAt === name && !(cells.code || cells.unit || cells.packSize)));

/** `currency` is the one that the supplier prices in. */
export function readTable(
  table: Table,
  chosen: Columns,
  answers: Signs,
  currency?: string,
): Reading {
  const sections = sectionsOf(table, chosen, currency);
  const survey = (field: Field, usual: DecimalSign) =>
    surveyColumn(
      sections.flatMap(({rows, columns}) =>
        rows.flatMap(({cells}) => cells[columns[field] ?? -1] ?? []),
      ),
      usual,
    );
  const prices = survey('price', answers.fallback);
  const {example} = prices;
  const sign = answers.chosen ?? prices.sign;
  const isDisputed = prices.isDisputed && !answers.chosen;
  const signs = {
    price: sign,
    stock: survey('stock', sign).sign,
    packSize: survey('packSize', sign).sign,
  };
  const reading: Reading = {
    items: [],
    problems: [],
    notes: [],
    twoWays: example ? {example, sign, isDisputed} : null,
  };

  for (const section of sections.filter(({rows}) => rows.length > 0)) {
    const {headers, columns, currencies, rows} = section;
    const facts = {signs, currencies, basis: priceBasis(headers, columns)};
    const cellsOf = cellPicker(headers, columns);
    const spills = spillFinder(section, columns);
    for (const row of rows) {
      const cells = cellsOf(row);
      if (cells.name === '' && cells.price === '') {
        continue;
      }
      if (isTotal(row, cells, columns)) {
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
  }
  return reading;
}
