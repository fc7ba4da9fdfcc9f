import writeWorkbook, {
  type Cell,
} from 'write-excel-file/universal-single-thread';
import type {Decimal} from '../../models/money/decimal';
import {SPREADSHEET_DIGITS} from '../../models/priceLists/numbers';

export type SheetColumn<Row> = [
  header: string,
  width: number,
  cell: (row: Row) => Cell,
];

/** Stays text, even if it starts with "=" or with zeros, and when it is edited. */
export const text = (value: string): Cell => ({
  type: String,
  value,
  format: '@',
});

/** A number, unless a spreadsheet would lose its last digits. */
export function money(amount: Decimal | null): Cell {
  if (amount === null) {
    return null;
  }
  return amount.replace('.', '').length > SPREADSHEET_DIGITS
    ? text(amount)
    : {type: Number, value: Number(amount), format: '#,##0.00'};
}

export const sheetOf = <Row>(
  name: string,
  columns: SheetColumn<Row>[],
  rows: Row[],
) => ({
  sheet: name.replace(/[[\]/\\:*?]/g, ' '),
  stickyRowsCount: 1,
  columns: columns.map(([, width]) => ({width})),
  data: [
    columns.map(([value]): Cell => ({type: String, value, fontWeight: 'bold'})),
    ...rows.map(row => columns.map(([, , cell]) => cell(row))),
  ],
});

export const workbookOf = async (...sheets: ReturnType<typeof sheetOf>[]) => ({
  base64: Buffer.from(await writeWorkbook(sheets).toArrayBuffer()).toString(
    'base64',
  ),
});
