import {compile} from 'html-to-text';
import {hasNameAndPrice, suggestColumns} from '../../models/priceLists/columns';
import {MAX_CHARACTERS, MAX_ROWS} from '../../models/priceLists/limits';
import {type Cell, type Table} from '../../models/priceLists/table';
import {Refusal} from '../../models/refusal';
import type {Caller} from '../core/area';
import type {Server} from '../core/server';
import {readCsv} from './readCsv';
import {readXlsx} from './readXlsx';
import {CATALOG_SHEET} from './sheet';
import {tablesOf} from './sheetTables';

const HTML =
  /<\/[a-z][a-z0-9]*>|<(p|br|hr|li|div|img|meta)\b[^<>]*>|&([a-z]{2,8}|#x?[0-9a-f]+);/i;

const htmlToText = compile({
  wordwrap: false,
  limits: {maxDepth: 50, maxInputLength: MAX_CHARACTERS},
  selectors: [
    {selector: 'a', options: {ignoreHref: true}},
    {selector: 'ul', options: {itemPrefix: '• '}},
    ...['img', 'hr', 'style', 'script'].map(selector => ({
      selector,
      format: 'skip',
    })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'td', 'th'].map(selector => ({
      selector,
      format: 'block',
    })),
  ],
});

/** As much as a cell of Excel holds. */
const LONGEST_HTML = 32_767;

const plain = (cell: Cell) =>
  typeof cell === 'string' && HTML.test(cell)
    ? htmlToText(cell.slice(0, LONGEST_HTML)).trim()
    : cell;

/** By content, since a till's ".xls" is often a CSV. */
function readSheets(bytes: Buffer) {
  const start = bytes.toString('latin1', 0, 64);
  if (start.includes('%PDF-')) {
    throw new Refusal('priceLists.refusals.pdf');
  }
  if (/^\xd0\xcf.\xe0|^\W*<(html|table|\?xml|!doctype)/i.test(start)) {
    throw new Refusal('priceLists.refusals.oldExcel');
  }
  return start.startsWith('PK\x03\x04') ? readXlsx(bytes) : readCsv(bytes);
}

function checkSize(tables: Table[]) {
  if (tables.some(({rows}) => rows.length > MAX_ROWS)) {
    throw new Refusal('priceLists.refusals.tooManyRows', {max: MAX_ROWS});
  }
  let characters = 0;
  for (const {cells} of tables.flatMap(({rows}) => rows)) {
    characters += cells.join('').length;
    if (characters > MAX_CHARACTERS) {
      throw new Refusal('priceLists.refusals.tooMuchText', {
        max: MAX_CHARACTERS,
      });
    }
  }
}

const withoutHtml = (table: Table): Table =>
  table.name === CATALOG_SHEET
    ? table
    : {
        ...table,
        rows: table.rows.map(row => ({...row, cells: row.cells.map(plain)})),
      };

const isPriceList = ({headers}: Table) =>
  Number(hasNameAndPrice(suggestColumns(headers)));

/** The sheets of a file that have a header and rows under it, the likeliest first. */
export async function readTables(bytes: Buffer): Promise<[Table, ...Table[]]> {
  const sheets = bytes.length > 0 ? await readSheets(bytes) : [];
  if (sheets.every(({rows}) => rows.length === 0)) {
    throw new Refusal('priceLists.refusals.emptyFile');
  }
  const tables = sheets.flatMap(tablesOf);
  checkSize(tables);
  const [first, ...others] = tables
    .filter(({rows}) => rows.length > 0)
    .sort((a, b) => isPriceList(b) - isPriceList(a))
    .map(withoutHtml);
  if (!first) {
    throw new Refusal(
      `priceLists.refusals.${tables.length > 0 ? 'noProducts' : 'noHeader'}`,
    );
  }
  return [first, ...others];
}

export const readPriceList = (
  _server: Server,
  _caller: Caller,
  {base64}: {base64: string},
) => readTables(Buffer.from(base64, 'base64'));
