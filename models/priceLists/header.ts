import {FIELDS, hasNameAndPrice, suggestColumns} from './columns';
import {HEADER_SEARCH_ROWS} from './limits';
import {readMoney} from './numbers';
import type {TableRow} from './table';

/** Zero for a row that can't be the header. One known column will do: the supplier picks the other. */
function headerScore({cells}: TableRow) {
  const filled = cells.filter(cell => cell !== '').map(String);
  const columns = filled.length < 2 ? {} : suggestColumns(filled);
  const known = Object.keys(columns).length;
  if (hasNameAndPrice(columns)) {
    return FIELDS.length + known;
  }
  const isAllWords = filled.every(cell => !/\d[.,]?\d|^\d+$/.test(cell));
  return isAllWords && (columns.name ?? columns.price) !== undefined
    ? known
    : 0;
}

function headsPrices({cells}: TableRow, below: TableRow[]) {
  const {name, price = -1} = suggestColumns(cells.map(String), '', below);
  return (
    name !== undefined &&
    below.some(row => row.cells[name] && readMoney(row.cells[price] ?? '', '.'))
  );
}

/** The row that reads most like a header, under any titles, unless the list starts under an earlier one. */
export function findHeader(rows: TableRow[]) {
  const scores = rows.slice(0, HEADER_SEARCH_ROWS).map(headerScore);
  const score = Math.max(0, ...scores);
  const above = rows.slice(0, scores.indexOf(score));
  const earlier = above.find((row, index) =>
    headsPrices(row, above.slice(index + 1)),
  );
  return {
    score,
    header: score > 0 ? (earlier ?? rows[above.length]) : undefined,
  };
}
