import writeWorkbook from 'write-excel-file/universal-single-thread';
import {readTables} from '../../functions/priceLists/readFile';
import {suggestColumns} from '../../models/priceLists/columns';
import {importOf, previewImport} from '../../models/priceLists/preview';
import {readTable} from '../../models/priceLists/readTable';

/** A file read as the import screen reads it, with the suggested columns. */
export async function previewOf(
  file,
  {catalog = [], country = '.', chosen, currency = 'USD', forAll = false} = {},
) {
  const [table] = await readTables(Buffer.from(file));
  const columns = suggestColumns(table.headers, currency, table.rows);
  const reading = readTable(
    table,
    columns,
    {fallback: country, chosen},
    currency,
  );
  const preview = previewImport(reading, catalog, {currency, forAll});
  const defaults = {currency, category: 'other', stock: 7, publish: true};
  return {
    ...preview,
    table,
    columns,
    twoWays: reading.twoWays,
    input: importOf(preview, defaults, Infinity),
  };
}

const GOODS = [
  'Harina de maíz',
  'Azúcar',
  'Café molido',
  'Arroz',
  'Caraotas negras',
  'Pasta corta',
];

/** A wholesaler's list of any length, under its header. */
export const listRows = count => [
  ['Código', 'Descripción', 'Rubro', 'Costo', 'Precio', 'Existencia'],
  ...Array.from({length: count}, (_, index) => [
    String(index + 1).padStart(6, '0'),
    `${GOODS[index % GOODS.length]} lote ${index + 1}, ${1 + (index % 5)} kg`,
    'Víveres',
    '0,80',
    `${1 + (index % 90)},${10 + (index % 89)}`,
    String(index % 200),
  ]),
];

export const csvOf = (rows, separator = ';') =>
  rows.map(row => row.join(separator)).join('\n');

export const xlsxOf = async rowsOrSheets =>
  Buffer.from(await writeWorkbook(rowsOrSheets).toArrayBuffer());
