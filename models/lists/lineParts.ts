// Splits a line into its name, how many are wanted, and how much each holds.
import Big from 'big.js';
import type {DecimalSign} from '../money/format';
import type {Amount} from '../products/pack';
import type {ItemFields} from './list';
import {DIGITS, findAmount, NUMBER, readNumber} from './spokenAmount';

export type WrittenItem = Pick<ItemFields, 'label' | 'quantity' | 'wanted'>;
type Parts = Pick<WrittenItem, 'label'> & Partial<WrittenItem>;

const pattern = (source: string) => new RegExp(`^${source}$`, 'i');

// A "galón" is a jug of no fixed size.
const CONTAINER =
  '(?:atado|balde|bandeja|(?:bid|caj|gal)[oó]n|bolsa|botella|bulto|caja|costal|fardo|frasco|jaba|lata|malla|manojo|paquete|plancha|pote|rollo|saco|sobre|tarro|bag|bottle|box|bunch|can|carton|case|crate|gallon|jar|pack|packet|roll|sack|tin|tray|tub)(?:e?s)?';
const PACKS = pattern(
  `(?:(.*?)(?: x ?|[ (:=,-]+))??(${NUMBER}) ?(${CONTAINER})( y (?:medi[oa]|1/2))?\\)?( de| of)?( .*)?`,
);
const TIMES_FIRST = pattern(`(${DIGITS}) ?[x×] (.+)`);
const TIMES_LAST = pattern(
  `(.*\\D |.*\\d ?[a-z]{1,2})\\(?[x×] ?(${DIGITS})\\)?`,
);
const TIMES_SIZE = pattern(`(.*? )??\\(?(${DIGITS}) ?[x×] ?(\\d[^()]*)\\)?`);
const COUNT_FIRST = pattern(`(${DIGITS})(?: (?:de )?(.+))?`);
const COUNT_LAST = pattern(`(.+?)(?: ?[:=] ?|, | [-–] | \\()(${DIGITS})\\)?`);

/** "arroz de 50 kg" as a name and a size. */
function sized(text: string, sign: DecimalSign): Parts {
  const amount = findAmount(text.trim());
  return amount
    ? {label: amount.rest, wanted: amount.read(sign)}
    : {label: text};
}

/** "2 sacos de arroz 50 kg" and "leche 3 cajas x 24", where 24 is what a box holds. */
function packsOf(text: string, sign: DecimalSign): Parts | null {
  const [, before = '', count, container, half, of = '', after = ''] =
    PACKS.exec(text) ?? [];
  if (!count || /(six| \d+) ?pack\b/i.test(text)) {
    return null;
  }
  const contents = before ? before + of + after : after;
  const [pieces, piece = contents] = timesOf(contents.trim());
  const {label, wanted = null} = sized(piece, sign);
  const {size, unit}: Amount = wanted ?? {size: '1', unit: 'piece'};
  const thing = label.trim();
  return {
    label: before
      ? `${thing} (${container})`
      : `${container}${thing && of} ${thing}`,
    wanted: pieces
      ? {size: Big(size).times(readNumber(pieces, sign)).toFixed(), unit}
      : wanted,
    quantity: Big(readNumber(count, sign))
      .plus(half ? 0.5 : 0)
      .toFixed(),
  };
}

/** "3x leche", "aceite 1 L x12" and "agua 12 x 500 ml", but not "bolsas 20 x 30". */
function timesOf(text: string) {
  const first = TIMES_FIRST.exec(text);
  const last = TIMES_LAST.exec(text);
  const [, name = '', count, size = ''] = TIMES_SIZE.exec(text) ?? [];
  return (
    (first && [first[1], first[2]]) ??
    (last && [last[2], last[1]]) ??
    (findAmount(size)?.leads ? [count, name + size] : [])
  );
}

export function partsOf(text: string, sign: DecimalSign): Parts {
  const packs = packsOf(text, sign);
  if (packs) {
    return packs;
  }
  const [times, each = ''] = timesOf(text);
  if (times) {
    const parts = sized(each, sign);
    const number = readNumber(times, sign);
    // In "3 leche x 24" the first number counts packs too.
    const [, count, label] = COUNT_FIRST.exec(each) ?? [];
    return count && label && !parts.wanted && text.startsWith(each)
      ? {
          label,
          quantity: readNumber(count, sign),
          wanted: {size: number, unit: 'piece'},
        }
      : {...parts, quantity: number};
  }

  const amount = findAmount(text);
  const countFirst = COUNT_FIRST.exec(text);
  if (amount && (amount.leads || !countFirst)) {
    const wanted = amount.read(sign);
    return wanted.unit === 'piece' && findAmount(amount.rest)
      ? {...sized(amount.rest, sign), quantity: wanted.size}
      : {label: amount.rest, wanted};
  }
  const countLast = COUNT_LAST.exec(text);
  const count = countFirst?.[1] ?? countLast?.[2];
  if (!count) {
    return {label: text};
  }
  const label = (countFirst ? countFirst[2] : countLast?.[1]) ?? '';
  const parts = sized(label, sign);
  const number = readNumber(count, sign);
  // "12 huevos" are twelve eggs, but "3 aceite 1 L" are three packs.
  return parts.wanted || number.includes('.')
    ? {...parts, quantity: number}
    : {label, wanted: {size: number, unit: 'piece'}};
}
