// A list can start again halfway down, under another title or header.
import {
  hasNameAndPrice,
  isHeaderOf,
  suggestColumns,
  type Columns,
} from './columns';
import {currenciesInHeader, narrowed} from './currencySigns';
import {oneLine, type Table} from './table';

interface Section extends Table {
  columns: Columns;
}

const FIGURE = /^\D{0,4}\d/;

/** `currency` is the one that the supplier prices in. */
export function sectionsOf(table: Table, chosen: Columns, currency?: string) {
  const sections: Section[] = [];
  const priceIn = (texts: string[], {price = -1} = chosen) =>
    texts[price] ?? '';
  let titled = table.currencies;
  function start(headers: string[], columns: Columns) {
    const named = currenciesInHeader(priceIn(headers, columns), currency);
    const next: Section = {
      ...table,
      headers,
      columns,
      currencies: narrowed(named, titled),
      rows: [],
    };
    sections.push(next);
    return next;
  }

  /** Nothing unless the row is a header. */
  function columnsUnder(texts: string[]) {
    const price = priceIn(texts);
    if (price && price === priceIn(table.headers)) {
      return chosen;
    }
    if (texts.some(text => isHeaderOf('name', text))) {
      const moved = suggestColumns(texts, currency);
      const isInPlace =
        moved.name === chosen.name &&
        (isHeaderOf('price', price) || moved.price === undefined);
      return price && isInPlace ? chosen : hasNameAndPrice(moved) && moved;
    }
  }

  let section = start(table.headers, chosen);
  for (const row of table.rows) {
    const {headers, columns} = section;
    const {name = -1, price = -1} = columns;
    const texts = FIGURE.test(String(row.cells[price]))
      ? []
      : row.cells.map(oneLine);
    const priceText = priceIn(texts, columns);
    const under = columnsUnder(texts);
    const title = row.currencies;
    // A header's second line, or a category's own, may give just the currency.
    const named =
      (!texts[name] || /^(precio|price|pvp)/i.test(priceText)) &&
      !/\d/.test(priceText) &&
      currenciesInHeader(priceText, currency);
    if (under) {
      section = start(texts, under);
    } else if (title || named) {
      titled = title || titled;
      section = start(headers, columns);
      section.currencies = narrowed(named || titled, section.currencies);
    } else {
      section.rows.push(row);
    }
  }
  return sections;
}
