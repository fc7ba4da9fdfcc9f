import {suggestColumns} from '../../models/priceLists/columns';
import {readTable} from '../../models/priceLists/readTable';

/** Reads a header and its rows with the suggested columns. */
export const readRows = ([headers, ...rows], signs = {fallback: '.'}) =>
  readTable(
    {
      name: '',
      headers,
      rows: rows.map((cells, index) => ({number: index + 2, cells})),
    },
    suggestColumns(headers),
    signs,
  );
