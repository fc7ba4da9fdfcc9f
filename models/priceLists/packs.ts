import Big from 'big.js';
import {unitNamed, type Amount, type Unit} from '../products/pack';
import {PACK_PLACES, PACK_RANGE} from '../products/product';
import {foldText} from '../text';
import {readDigits} from './numbers';

// "5 kg", "1/2 kg", "1 1/2 kg" or "6 x 1,5 L". "4/8 lb" is a case, not a fraction.
const AMOUNT =
  /(?:(\d+) ?x ?)?(?:(?:(\d) )?(1|3(?=\/4))\/([248])|(\d*[.,]?\d+)) ?([a-z]+)/g;

// Beside an amount (#), these leave open how much the price buys: "1 kg x 20", "1 kg (20)", "2-3 kg".
const COUNT_OR_RANGE =
  /(^|[^a-z])(x|c\/) ?\d|\d ?x($|[^a-z])|\(\d+\)|#.*\b[1-9]\d{0,2}[).]?$|\d[ -]?(pack|pk|botellas|latas|bolsas|sobres|paq|paquetes|bottles|cans|bags|ct)\b|paquete( de)? ?\d|six ?pack|docena|dozen|\d ?[-/+] ?#|\d a #|[\d.,]#|\b[a-wyz]#/;

/** A brand and phone networks, which only look like amounts. */
const LOOKALIKES = /^(3m|[345]g)$/;

const CASE_WORD =
  '\\b(cajas?|cja?|bultos?|bto|fardo|paca|plancha|pack|display|case|cs|box|carton|doc|doz|dz)(?![a-z])';
/** But "caja 250 g" says what the box holds. */
const CASE = new RegExp(`${CASE_WORD}(?!( de| of| x)? ?#)`);
const COUNTED_CASE = new RegExp(`${CASE_WORD}( de| of)? ?\\d`);

export const namesCase = (text: string) =>
  [CASE, COUNT_OR_RANGE].some(pattern => pattern.test(foldText(text)));

/** As in "20 x 1 kg". */
export const isMultiple = (text: string) => /\d ?[x×*] ?\d/i.test(text);

/** Goods are priced by these. */
export const isBulkUnit = (unit?: Unit | null) =>
  /^(kg|lb|l|m)$/.test(`${unit}`);

/** These only measure what a pack holds. */
export const isSmallUnit = (unit?: Unit | null) =>
  unit === 'g' || unit === 'ml';

export function packOf(
  size: Big | null | undefined,
  unit: Unit,
): Amount | null {
  return size?.gte(PACK_RANGE.min) && size.lte(PACK_RANGE.max)
    ? {size: size.round(PACK_PLACES).toFixed(), unit}
    : null;
}

/** Nobody sells 1.5 g or 2,250 litres, so the unit settles "1.500" and "2.250". */
function readSize(digits: string, unit: Unit) {
  const isLargeUnit = ['kg', 'l', 'lb'].includes(unit);
  return readDigits(digits, digits.includes('.') === isLargeUnit ? '.' : ',');
}

/** The one amount that a text names. Null where it names none, or several. */
export function packIn(text: string) {
  const packs: (Amount | null)[] = [];
  const rest = foldText(text)
    .replace(/[×*]/g, 'x')
    .replace(/([a-z])[.,]/g, '$1 ')
    .replace(/ ?½/g, ' 1/2')
    .replace(AMOUNT, (found: string, ...groups: (string | undefined)[]) => {
      const [count = 1, whole = 0, over = 0, under = 1, digits, word = ''] =
        groups;
      const unit = unitNamed(word);
      if (!unit || LOOKALIKES.test(found)) {
        return found;
      }
      const size = digits
        ? readSize(digits, unit)
        : Big(over).div(under).plus(whole);
      packs.push(packOf(size?.times(count), unit));
      return '#';
    });
  const [pack = null] = packs;
  const isOpen =
    COUNT_OR_RANGE.test(rest) ||
    (isMultiple(text) || pack?.unit === 'piece' ? COUNTED_CASE : CASE).test(
      rest,
    );
  return packs.length === 1 && !isOpen ? pack : null;
}
