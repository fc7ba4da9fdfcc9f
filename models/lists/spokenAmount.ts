// Amounts as people write them in a note: "2,5 kg", "1/2 kilo", "kilo y medio".
import Big from 'big.js';
import {ValidationError} from 'yup';
import {decimalField, reasonOfInvalid} from '../fields';
import type {DecimalSign} from '../money/format';
import {unitNamed, type Amount, type Unit} from '../products/pack';
import {PACK_PLACES, PACK_RANGE} from '../products/product';
import {Refusal} from '../refusal';
import {QUANTITY_PLACES, QUANTITY_RANGE} from './list';

/** Read only before a unit, or "tres leches" would be three of milk. */
const NUMBER_WORDS = new Map(
  Object.entries({
    '0.25': 'un cuarto de|cuarto de|un cuarto|cuarto',
    '0.5': 'medio|media|half a|half',
    '1': 'una|un|one|a',
    '2': 'dos|two',
    '3': 'tres|three',
    '4': 'cuatro|four',
    '5': 'cinco|five',
    '6': 'seis|six',
    '7': 'siete|seven',
    '8': 'ocho|eight',
    '9': 'nueve|nine',
    '10': 'diez|ten',
  }).flatMap(([value, words]) =>
    words.split('|').map(word => [word, value] as const),
  ),
);

export const DIGITS = String.raw`(?:\d+ (?:y |and )?)?\d/[2348]|\d+ y medi[oa]|\d*[.,]?\d+(?:[.,]\d+)*`;
export const NUMBER = [DIGITS, ...NUMBER_WORDS.keys()]
  .sort((a, b) => b.length - a.length)
  .join('|');
const UNIT = String.raw`([a-z]+\.?)(?: (?:y |(?=\d/\d de ))(medi[oa]|(?:un )?cuarto|\d/[248]))?`;
const SIZE = String.raw`(?:(${NUMBER}) |(${DIGITS}))`;
const AT_START = new RegExp(
  `^${SIZE}?(?:de )?${UNIT}(?: (?:de |of )?(.*))?$`,
  'i',
);
const AT_END = new RegExp(
  String.raw`^(.*?)(?: x ?| de | of |[ (:=]+)${SIZE}${UNIT}\)?$`,
  'i',
);
const FRACTION = /^(?:(\d+) \D*)?(\d)\/(\d)$/;
const OUNCES = /^(?:oz|onzas?|ounces?)\.?$/i;
const OUNCES_PER_POUND = 16;

/** Throws a Refusal if it can be read two ways, or is out of range. */
export function readNumber(
  text: string,
  decimalSign: DecimalSign,
  unit?: Unit,
) {
  const [, whole = 0, part, of] =
    FRACTION.exec(text.replace(/medi[oa]/i, '1/2')) ?? [];
  // Nobody weighs to a thousandth of a gram, so "1.500 g" may be thousands.
  const places =
    unit && ['kg', 'lb', 'l', 'm'].includes(unit)
      ? PACK_PLACES
      : QUANTITY_PLACES;
  const plain =
    part && of
      ? Big(part).div(of).plus(whole).round(places).toFixed()
      : NUMBER_WORDS.get(text.toLowerCase());
  try {
    return decimalField(
      unit ? PACK_RANGE : QUANTITY_RANGE,
      places,
    ).validateSync(plain ?? text, {
      context: plain ? {} : {decimalSign},
    });
  } catch (error) {
    const {code, params} = reasonOfInvalid(error as ValidationError);
    throw new Refusal(code, params);
  }
}

interface Found {
  /** The text without the amount. */
  rest: string;
  /** Whether the text begins with the amount. */
  leads: boolean;
  read(decimalSign: DecimalSign): Amount;
}

function found(
  leads: boolean,
  rest = '',
  number: string | undefined,
  word = '',
  fraction?: string,
): Found | null {
  // After a name, as in "vasos 8 oz", ounces say which kind.
  const inOunces = leads && OUNCES.test(word);
  const unit = inOunces ? 'lb' : unitNamed(word);
  return unit && (number || fraction)
    ? {
        rest,
        leads,
        read: decimalSign => ({
          size: Big(readNumber(number ?? '1', decimalSign, unit))
            .plus(fraction ? readNumber(fraction, decimalSign, unit) : 0)
            .div(inOunces ? OUNCES_PER_POUND : 1)
            .round(PACK_PLACES, Big.roundDown)
            .toFixed(),
          unit,
        }),
      }
    : null;
}

/** The amount that a text begins or ends with. */
export function findAmount(text: string) {
  const start = AT_START.exec(text);
  const end = AT_END.exec(text);
  return (
    (start &&
      found(true, start[5], start[1] ?? start[2], start[3], start[4])) ??
    (end && found(false, end[1], end[2] ?? end[3], end[4], end[5]))
  );
}
