import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import readWorkbook from 'read-excel-file/node';
import {
  MAX_CELLS,
  MAX_UNPACKED_MEGABYTES,
  MEGABYTE,
} from '../../models/priceLists/limits';
import {Refusal} from '../../models/refusal';
import {filledRow, type Sheet} from './sheet';
import {withPaddedZeros} from './zeroPadding';

/** fflate gives no entry more room than it declares, so the sum is a true limit. */
function unpack(bytes: Uint8Array) {
  let unpacked = 0;
  return unzipSync(bytes, {
    filter({name, size, originalSize}) {
      const isNeeded = /\.xml(\.rels)?$/.test(name);
      unpacked += isNeeded ? Math.max(size, originalSize) : 0;
      if (unpacked > MAX_UNPACKED_MEGABYTES * MEGABYTE) {
        throw new Refusal('priceLists.refusals.unpacksTooLarge', {
          max: MAX_UNPACKED_MEGABYTES,
        });
      }
      return isNeeded;
    },
  });
}

const columnNumber = (letters: string) =>
  [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);

/** The reader fills every gap, so one value in a far corner would take all memory. */
function cellsSpanned(xml: string) {
  let cells = 0;
  let rows = 0;
  let columns = 0;
  for (const [, address = '', closed] of xml.matchAll(
    /\sr\s*=\s*["']([^"']*)["'](?:(?: \w+="\w*")*\s?(\/>))?/g,
  )) {
    const [, letters = '', row = Infinity] =
      /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [];
    rows = Math.max(rows, Number(row));
    if (letters !== '' && !closed) {
      columns = Math.max(columns, columnNumber(letters));
      cells = rows * columns;
    }
  }
  return Math.max(cells, rows);
}

/** The workbook packed anew from its checked parts, since the reader sets no limits. */
function checked(bytes: Uint8Array) {
  const parts = unpack(bytes);
  const styles = strFromU8(parts['xl/styles.xml'] ?? new Uint8Array());
  let cells = 0;
  for (const [name, part] of Object.entries(parts)) {
    const xml = strFromU8(part);
    if (xml.includes('sheetData')) {
      cells += cellsSpanned(xml);
      if (cells > MAX_CELLS) {
        throw new Refusal('priceLists.refusals.tooManyCells', {max: MAX_CELLS});
      }
      parts[name] = strToU8(withPaddedZeros(xml, styles));
    }
  }
  return Buffer.from(zipSync(parts, {level: 0}));
}

export async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const sheets = await readWorkbook(checked(bytes));
    return sheets.map(({sheet, data}) => ({
      name: sheet,
      rows: data?.flatMap(filledRow) ?? [],
    }));
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : new Refusal('priceLists.refusals.notASpreadsheet');
  }
}
