import {unique} from '../../models/collections';
import {
  isHeaderOf,
  layoutOf,
  suggestColumns,
} from '../../models/priceLists/columns';
import {findHeader} from '../../models/priceLists/header';
import {currenciesInTitle, labelled} from '../../models/priceLists/labels';
import {HEADER_SEARCH_ROWS, MAX_ROWS} from '../../models/priceLists/limits';
import {sectionsOf} from '../../models/priceLists/sections';
import {
  columnLetter,
  oneLine,
  type Table,
  type TableRow,
} from '../../models/priceLists/table';
import {Refusal} from '../../models/refusal';
import {foldText} from '../../models/text';
import {CATALOG_SHEET, type Sheet} from './sheet';

/** The columns at which tables that stand side by side begin. */
function tableStarts(table: Table) {
  const headers = table.headers.map(foldText);
  const sample = table.rows.slice(0, HEADER_SEARCH_ROWS);
  function partOf(start: number, end: number) {
    const own = headers.slice(start, end);
    const rows = sample.map(row => ({
      ...row,
      cells: row.cells.slice(start, end),
    }));
    const {name = -1, price} = suggestColumns(own, '', rows);
    return {name: own[name], price};
  }

  /** A further table has a price of its own, and follows a gap or repeats a header. */
  function startsTable(index: number, previous: number) {
    const opening = headers[index];
    const before = headers.slice(previous, index);
    const followsGap = before.at(-1) === '';
    if (!opening || !(followsGap || before.includes(opening))) {
      return false;
    }
    const left = partOf(previous, index);
    const right = partOf(index, index + 2 * before.length);
    if (left.price === undefined || right.price === undefined) {
      return false;
    }
    return right.name === left.name
      ? (right.price > 0 && (followsGap || right.name)) ||
          opening === before.find(Boolean)
      : followsGap && right.name && !isHeaderOf('description', right.name);
  }

  const starts = [0];
  for (const index of headers.keys()) {
    if (startsTable(index, starts.at(-1) ?? 0)) {
      starts.push(index);
    }
  }
  return starts;
}

/** "Precio" over "Bulto" and "Unidad" is a header of two lines, in merged cells. */
function withWholeHeader(table: Table): Table {
  const [first, ...rows] = table.rows;
  const second = first?.cells.map(oneLine) ?? [];
  const {name, price = -1} = suggestColumns(table.headers);
  if (
    name === undefined ||
    second[name] ||
    !second[price] ||
    /\d/.test(second.join())
  ) {
    return table;
  }
  const headers = [...table.headers];
  let above = '';
  second.forEach((text, index) => {
    above = table.headers[index] || above;
    headers[index] = text ? `${above} ${text}`.trim() : (headers[index] ?? '');
  });
  const lines = [table.headers, second].map(layoutOf);
  const repeatsLine = ({cells}: TableRow) =>
    [table.headers[price], second[price]].includes(
      oneLine(cells[price] ?? ''),
    ) && lines.includes(layoutOf(cells.map(String)));
  return {...table, headers, rows: rows.filter(row => !repeatsLine(row))};
}

const textsOf = (rows: TableRow[]) =>
  rows.flatMap(({cells}) => cells.filter(cell => cell !== '').map(oneLine));

/** A title belongs to every table under it. */
const rowsBetween = (rows: TableRow[], start: number, end?: number) =>
  rows.flatMap(row => {
    const cells = row.cells.slice(start, end);
    if (row.currencies) {
      return row;
    }
    return cells.some(cell => cell !== '')
      ? labelled({number: row.number, cells})
      : [];
  });

const readAlike = (tables: Table[]) =>
  unique(
    tables
      .flatMap(table => sectionsOf(table, suggestColumns(table.headers)))
      .map(({headers, currencies}) => `${layoutOf(headers)} ${currencies}`),
  ).length === 1;

/** Tables side by side become one where they read alike, and are otherwise offered like sheets. */
export function tablesOf({name, rows}: Sheet): Table[] {
  const {header} = findHeader(rows);
  if (!header) {
    return [];
  }
  const titles = rows.slice(0, rows.indexOf(header));
  if (rows.length - titles.length - 1 > MAX_ROWS) {
    throw new Refusal('priceLists.refusals.tooManyRows', {max: MAX_ROWS});
  }
  const whole = withWholeHeader({
    name,
    headers: header.cells.map(oneLine),
    currencies: currenciesInTitle([...textsOf(titles), name]),
    // In an exported catalog, even "Total" is a product.
    rows: rows
      .slice(titles.length + 1)
      .map(row => (name === CATALOG_SHEET ? row : labelled(row))),
  });
  const starts = tableStarts(whole);
  if (starts.length === 1) {
    return [whole];
  }
  const tables = starts.map((start, index) => {
    const end = starts[index + 1];
    return {
      name: `${name} ${columnLetter(start)}${header.number}`.trim(),
      headers: whole.headers.slice(start, end),
      currencies:
        currenciesInTitle(textsOf(rowsBetween(titles, start, end))) ??
        whole.currencies,
      rows: rowsBetween(whole.rows, start, end),
    };
  });
  return readAlike(tables)
    ? [
        {
          ...whole,
          ...tables[0],
          name,
          rows: tables.flatMap(table => table.rows),
        },
      ]
    : tables;
}
