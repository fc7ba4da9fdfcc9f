import {object, string} from 'yup';
import type {DecimalSign} from '../money/format';
import {MAX_PRODUCT_NAME} from '../products/product';
import {Refusal, type Reason} from '../refusal';
import {checkItems} from './limits';
import {partsOf, type WrittenItem} from './lineParts';
import {MAX_LIST_ITEMS, type ItemFields} from './list';

export const MAX_PASTED_CHARACTERS = 50_000;

export type PastedLine = {id: string; text: string} & (
  | {item: WrittenItem; isHeading: boolean; flaw?: undefined}
  | {item?: undefined; isHeading?: undefined; flaw: Reason}
);

const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]|\ufe0f/g;
const FRACTIONS: Record<string, string> = {'½': '1/2', '¼': '1/4', '¾': '3/4'};
// WhatsApp heads each of several copied messages with its time and sender.
const CHAT_HEAD =
  /^(?:\[[^\]]{0,20}\d:\d\d[^\]]{0,24}\]|\d+\/\d+\/\d+,? \d+:\d\d[^-]{0,10}-) [^:]{1,40}: ?/;
const BULLET =
  /^(?:[-–—+>•·◦▪▫■□●○☐☑☒✓✔✅➡→] ?|\* |\[[ x]?\] ?|\d{1,3}(?:\.-|\)) ?|\d{1,3}\.(?!\d) ?)+/i;
const DASHED_NUMBER = /^ *(\d{1,3}) ?[-–] /;
const EMPHASIS = /(^| )([*_]{1,2})([^*_ ][^*_]*)\2/g;
const EMOJI = String.raw`(?:[\ud83c-\ud83e][\udc00-\udfff]|[\u2600-\u27bf\u200d ])+`;
const EMOJI_FIRST = new RegExp(`^(?:\\d\\u20e3 ?|${EMOJI})(?=.{0,9}\\w)`);
const EMOJI_LAST = new RegExp(`([\\w)])${EMOJI}$`);
const MONEY = String.raw`-?[\d.,' ]+ [A-Z]{3}$`;
// The title, totals and prices of a list that this app shared.
const HEADING = new RegExp(`^#+ |:$|: ${MONEY}`);
const SHARED_PRICE = new RegExp(` — ${MONEY}`);
// "Arroz - 18.00" doesn't say what that price buys, so it is left out.
const PRICE = /(?: [-–]|[:=]) ?\d+[.,]\d\d$|[ :=–-]+(?:S\/\.?|\$) ?[\d.,]+$/i;

export const linesOf = (text: string) =>
  text.split(/[\r\n\u2028\u2029]+/).filter(line => line.trim() !== '');

export const pasteSchema = object({
  text: string()
    .max(MAX_PASTED_CHARACTERS)
    .defined()
    .test(text => linesOf(text).length <= MAX_LIST_ITEMS),
});

const tidied = (line: string) =>
  line
    .replace(INVISIBLE, '')
    .replace(/[½¼¾]/g, sign => ` ${FRACTIONS[sign]}`)
    .replace(/\s+/g, ' ')
    .trim()
    .replace(CHAT_HEAD, '')
    .replace(EMPHASIS, '$1$3')
    .replace(EMOJI_FIRST, '')
    .replace(DASHED_NUMBER, '')
    .replace(BULLET, '')
    .replace(EMOJI_FIRST, '')
    .replace(EMPHASIS, '$1$3');

/** Before a dash, numbers are the lines' own unless none follows from the last. */
function withDashedCounts(lines: string[]) {
  const numbers = lines.flatMap(line => DASHED_NUMBER.exec(line)?.[1] ?? []);
  return numbers.length > 1 &&
    numbers.every((number, at) => +number - 1 !== Number(numbers[at - 1]))
    ? lines.map(line => line.replace(/^( *\d+) ?[-–] (?=\D+$)/, '$1 '))
    : lines;
}

/** Reads one line, such as "2,5 kg arroz". Throws a Refusal that names its flaw. */
function readItem(line: string, sign: DecimalSign): WrittenItem {
  const text = tidied(line);
  if (text.length > 2 * MAX_PRODUCT_NAME) {
    throw new Refusal('common.refusals.tooLong', {max: MAX_PRODUCT_NAME});
  }
  const parts = partsOf(
    text
      .replace(EMOJI_LAST, '$1')
      .replace(SHARED_PRICE, '')
      .replace(/( c\/u)?[ ,;.]*$/, '')
      .replace(PRICE, ''),
    sign,
  );
  const label = (parts.label ?? '').replace(/^[ :,–-]+|[ :,·–-]+$/g, '');
  if (label === '') {
    throw new Refusal('lists.refusals.noName');
  }
  const item = {quantity: '1', wanted: null, ...parts, label};
  checkItems([item]);
  return item;
}

/** Like `readItem`, but a flaw is returned, for a preview to show. */
export function previewLine(
  line: string,
  sign: DecimalSign,
  id = line,
): PastedLine {
  const text = tidied(line);
  try {
    return {
      id,
      text,
      item: readItem(line, sign),
      isHeading: HEADING.test(text),
    };
  } catch (error) {
    if (error instanceof Refusal) {
      return {id, text, flaw: error.reason};
    }
    throw error;
  }
}

/** A line's id is its text and which repeat it is, so it outlasts edits to the others. */
export function previewList(text: string, sign: DecimalSign) {
  const lines = withDashedCounts(linesOf(text)).filter(
    line => tidied(line) !== '',
  );
  // "arroz, 2 kg papa, aceite" on a single line is three things, and "arroz, 2 kg" one.
  const parts = lines.flatMap(line => line.split(/[,;] +(?=\S)/));
  const isRunOn =
    lines.length === 1 &&
    !CHAT_HEAD.test(text.trim()) &&
    parts.every(part => previewLine(part, sign).item);
  const repeats = new Map<string, number>();
  return (isRunOn ? parts : lines).map(line => {
    repeats.set(line, (repeats.get(line) ?? 0) + 1);
    return previewLine(line, sign, `${repeats.get(line)} ${line}`);
  });
}

/** An item from quick entry, whose name may hold an amount as a pasted line does. */
export function quickItem(
  {
    label,
    quantity,
    estPrice,
  }: Pick<ItemFields, 'label' | 'quantity' | 'estPrice'>,
  sign: DecimalSign,
) {
  return {
    ...readItem(label, sign),
    estPrice,
    ...(quantity !== '1' && {quantity}),
  };
}
