import {unique} from '../collections';

/** A number comes only from an .xlsx, where it needs no decimal sign. */
export type Cell = string | number;

export interface TableRow {
  /** As a spreadsheet shows it, from 1. */
  number: number;
  cells: Cell[];
  /** On a title, what it says the prices under it are in. */
  currencies?: string[];
  /** The cell that reads like a total, a tax or a rate. */
  totalAt?: number;
}

/** One sheet of a price list: its header, and the filled rows under it. */
export interface Table {
  /** Empty for a CSV. */
  name: string;
  headers: string[];
  /** What a title such as "Precios en Bs" can mean. */
  currencies?: string[] | null;
  rows: TableRow[];
}

export const oneLine = (cell: Cell) => String(cell).replace(/\s+/g, ' ').trim();

/** A, B… Z, AA. */
export const columnLetter = (index: number): string =>
  (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

export const shortened = (text: string, length: number) =>
  text.length > length ? `${[...text].slice(0, length - 1).join('')}…` : text;

/** A column's first few values, by which the supplier can tell it. */
export const samplesOf = ({rows}: Table, index: number) =>
  unique(rows.slice(0, 50).map(({cells}) => oneLine(cells[index] ?? '')))
    .filter(Boolean)
    .slice(0, 2)
    .map(text => shortened(text, 22));
