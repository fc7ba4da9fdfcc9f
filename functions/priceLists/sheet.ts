import type {Cell, TableRow} from '../../models/priceLists/table';
import {withoutInvisible} from '../../models/text';

export interface Sheet {
  name: string;
  rows: TableRow[];
}

/** The sheet of an exported catalog, whose texts are plain even where they look like HTML. */
export const CATALOG_SHEET = 'Caserito';

const MAX_COLUMNS = 256;

function cellOf(value: unknown): Cell {
  if (typeof value === 'number' && Number.isFinite(value)) {
    return value;
  }
  const text = value instanceof Date ? value.toJSON()?.slice(0, 10) : value;
  return withoutInvisible(String(text ?? ''))
    .normalize()
    .trim();
}

/** Nothing for an empty row. */
export function filledRow(values: unknown[], index: number): TableRow[] {
  const cells = values.slice(0, MAX_COLUMNS).map(cellOf);
  return cells.some(cell => cell !== '') ? [{number: index + 1, cells}] : [];
}
