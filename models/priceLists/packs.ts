import Big from 'big.js';
import {unitNamed, type Amount, type Unit} from '../products/pack';
import {PACK_PLACES, PACK_RANGE} from '../products/product';
import {foldText} from '../text';
import {readDigits} from './numbers';

// "5 kg", "1/2 kg", "1 1/2 kg" or "6 x 1,5 L".
const AMOUNT =
  /(?:(\d+) ?x ?)?(?:(?:(\d) )?(\d)\/([248])|(\d*[.,]?\d+)) ?([a-z]+)/g;

// Beside an amount, these leave open how much the price buys: "1 kg x 20", "2-3 kg".
const COUNT_OR_RANGE =
  /(^|[^a-z])x ?\d|\d ?x($|[^a-z])|\b(caja|bulto|fardo|paca|pack|paquete|display|case|box)( de| of)? ?\d|\d[ -]?(pack|pk|botellas|latas|bolsas|sobres|paquetes|bottles|cans|bags)\b|six ?pack|docena|dozen|\d ?[-/+] ?#|\d a #|[\d.,]#|\b[a-wyz]#/;

/** A brand and phone networks, which only look like amounts. */
const LOOKALIKES = /^(3m|[345]g)$/;

const CASE =
  /^(caja|cja|cj|bulto|bto|fardo|paca|pack|display|case|box|carton|doc|doz|dz)/;

function packOf(size: Big | null | undefined, unit: Unit): Amount | null {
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
  return packs.length === 1 && !COUNT_OR_RANGE.test(rest)
    ? (packs[0] ?? null)
    : null;
}

interface PackCells {
  name: string;
  /** The pack size cell, if it is a bare number. */
  size: Big | undefined;
  sizeText: string;
  unitText: string;
}

/**
 * `pack` is what the pack columns state. `likelyPack` is read from the name,
 * and so never overrules a pack that the supplier set by hand.
 */
export function readPack({name, size, sizeText, unitText}: PackCells) {
  const unit = unitNamed(unitText || sizeText);
  const stated =
    size && unit ? packOf(size, unit) : (packIn(sizeText) ?? packIn(unitText));
  if (stated) {
    return {pack: stated, likelyPack: stated};
  }
  const named = packIn(name);
  if (named || /\d/.test(sizeText)) {
    // "Harina 1 kg" sold by the case holds an unknown number of kilos.
    const isCase =
      [unitText, sizeText].some(text => CASE.test(foldText(text))) ||
      size?.gt(1) ||
      COUNT_OR_RANGE.test(foldText(`${sizeText} ${unitText}`));
    return {likelyPack: isCase ? null : named};
  }
  const one = unit && {size: '1', unit};
  return one && unit !== 'piece'
    ? {pack: one, likelyPack: one}
    : {likelyPack: one};
}
