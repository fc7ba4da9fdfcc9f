// Rows that speak of the list rather than of a product. The server marks them.
import {foldText} from '../text';
import {currenciesInHeader, isCurrencySign} from './currencySigns';
import type {Cell, TableRow} from './table';

const LONGEST_TITLE = 200;
/** How to pay, and at what rate, says nothing of the prices. */
const PAYMENT =
  /\b(pag[oau]|pay|tasa|cambio|acept|cancel).*?(?=precio|price|$)/g;
/** Sol and Bolívar are names of shops and places too. */
const BEFORE_CURRENCY =
  /(?:\b(?:en|in|moneda|currency|precios?|prices?|list)\b[ :-]*|\()(?! ?(?:sol|bolivar)\b|q\))/;

/** As in "Precios en Bs" or "Moneda: USD". */
export const currenciesInTitle = (texts: string[]) =>
  texts
    .flatMap(text =>
      foldText(text.slice(0, LONGEST_TITLE))
        .replace(PAYMENT, '')
        .split(BEFORE_CURRENCY)
        .slice(1),
    )
    .filter(rest => isCurrencySign(rest.replace(/[ ,)].*/, '')))
    .map(rest => currenciesInHeader(rest.split(' ', 3).join(' ')))[0] ?? null;

const TOTAL =
  /^\W*((sub\W?|grand? |monto |importe |suma )?total(es|s)?\b(\D*$|.*\b(productos|products|articulos|items|pagina|page)\b)|suma?:?$)/;
const TAX =
  /^\W*(i\.?v\.?a|i\.?g\.?v|igtf|itbis|vat|tax|impuestos?|base imponible|descuento|discount)[^a-z]*$/;
/** "Tasa de café" is a misspelt cup. */
const RATE =
  /^(tasa|dolar|cambio|bcv)([^a-z]*$|\W+(bcv|bs|usd|dolar|euro|oficial|paralel[oa]|del? (dia|cambio|hoy|dolar|bcv))\b)|^(tipo de cambio|exchange rate)/;

/** A total, a tax or an exchange rate: a sum that is no product's price. */
function isTotalLabel(cell: Cell) {
  const words =
    typeof cell === 'string' &&
    cell.length <= LONGEST_TITLE &&
    /[a-z]/i.test(cell) &&
    foldText(cell);
  return words && [TOTAL, TAX, RATE].some(label => label.test(words));
}

export function labelled(row: TableRow): TableRow {
  const filled = row.cells.filter(cell => cell !== '');
  const currencies =
    filled.length === 1 && currenciesInTitle(filled.map(String));
  const totalAt = row.cells.findIndex(isTotalLabel);
  if (currencies && !/total/i.test(filled.join())) {
    return {...row, currencies};
  }
  return totalAt < 0 ? row : {...row, totalAt};
}
