import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import {chardet} from 'jschardet';
import Papa from 'papaparse';
import {findHeader} from '../../models/priceLists/header';
import {HEADER_SEARCH_ROWS, MAX_ROWS} from '../../models/priceLists/limits';
import type {TableRow} from '../../models/priceLists/table';
import {Refusal} from '../../models/refusal';
import {filledRow, type Sheet} from './sheet';

const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'cp1252'];
const DELIMITERS = ['\t', ';', ',', '|'];
const HEADER_SEARCH_CHARACTERS = 200_000;

function textOf(bytes: Uint8Array) {
  const {encoding} = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length,
  });
  // A byte-order mark overrules the name given here.
  return legacyHookDecode(
    bytes,
    encoding?.includes('1252') ? 'windows-1252' : 'utf-8',
  );
}

function parse(text: string, delimiter: string, mostRows: number) {
  const rows: TableRow[] = [];
  let index = 0;
  let brokenRow: number | undefined;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // The fast mode splits the whole text before it gives the first row.
    fastMode: false,
    step({data, errors}, parser) {
      rows.push(...filledRow(data, index++));
      if (errors.length > 0) {
        brokenRow ??= index;
      }
      if (rows.length >= mostRows) {
        parser.abort();
      }
    },
  });
  return {rows, brokenRow};
}

/** Titles and decimal commas mislead a guess by counting, so the header decides. */
function delimiterOf(text: string) {
  const start = text.slice(0, HEADER_SEARCH_CHARACTERS);
  const scores = DELIMITERS.map(
    each => findHeader(parse(start, each, HEADER_SEARCH_ROWS).rows).score,
  );
  const best = Math.max(...scores);
  return best > 0 ? DELIMITERS[scores.indexOf(best)] : undefined;
}

export function readCsv(bytes: Uint8Array): Sheet[] {
  // Excel hides a first line like "sep=;", so it has no row number.
  const text = textOf(bytes)
    .replace(/\r{0,2}\n|\r/g, '\n')
    .replace(/^sep=.\n/i, '');
  if (!/[^\s,;|"]/.test(text)) {
    return [];
  }
  const delimiter = delimiterOf(text);
  if (!delimiter) {
    throw new Refusal(
      `priceLists.refusals.${text.includes('\0') ? 'notASpreadsheet' : 'noHeader'}`,
    );
  }
  const {rows, brokenRow} = parse(
    text,
    delimiter,
    HEADER_SEARCH_ROWS + MAX_ROWS + 1,
  );
  // An open quotation mark swallows the rows after it.
  if (brokenRow) {
    throw new Refusal('priceLists.refusals.brokenQuotes', {
      row: String(brokenRow),
    });
  }
  return [{name: '', rows}];
}
