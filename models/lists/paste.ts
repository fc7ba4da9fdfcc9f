import {object, string} from 'yup';
import type {DecimalSign} from '../money/format';
import {MAX_PRODUCT_NAME} from '../products/product';
import {Refusal, type Reason} from '../refusal';
import {checkItems} from './limits';
import {MAX_LIST_ITEMS, type ItemFields} from './list';
import {DIGITS, findAmount, readNumber} from './spokenAmount';

export const MAX_PASTED_CHARACTERS = 50_000;

export type WrittenItem = Pick<ItemFields, 'label' | 'quantity' | 'wanted'>;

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
const EMPHASIS = /^([*_])(.+)\1$/;
const MONEY = String.raw`-?[\d.,' ]+ [A-Z]{3}$`;
// The title, totals and prices of a list that this app shared.
const HEADING = new RegExp(`^#+ |:$|: ${MONEY}`);
const SHARED_PRICE = new RegExp(` — ${MONEY}`);

const TIMES_FIRST = new RegExp(`^(${DIGITS}) ?[x×] (.+)$`, 'i');
const TIMES_LAST = new RegExp(
  String.raw`^(.*\D) \(?[x×] ?(${DIGITS})\)?$`,
  'i',
);
const COUNT_FIRST = new RegExp(`^(${DIGITS})(?: (?:de )?(.+))?$`, 'i');
const COUNT_LAST = new RegExp(
  String.raw`^(.+?)(?: ?[:=] ?|, | [-–] | \()(${DIGITS})\)?$`,
);
const CONTAINER =
  /^(?:atado|balde|bandeja|bid[oó]n|bolsa|botella|caja|frasco|lata|malla|paquete|plancha|rollo|saco|sobre|tarro|bag|bottle|box|bunch|can|carton|jar|pack|packet|roll|sack|tin|tray)(?:e?s)? /i;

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
    .replace(BULLET, '')
    .replace(EMPHASIS, '$2');

function partsOf(text: string, sign: DecimalSign): Partial<WrittenItem> {
  const timesFirst = TIMES_FIRST.exec(text);
  const timesLast = TIMES_LAST.exec(text);
  const times = timesFirst?.[1] ?? timesLast?.[2];
  if (times) {
    // In "arroz 5 kg x3" the size is the pack's, and stays in the name.
    return {
      label: timesFirst?.[2] ?? timesLast?.[1],
      quantity: readNumber(times, sign),
    };
  }

  const amount = findAmount(text);
  const countFirst = COUNT_FIRST.exec(text);
  const countLast = COUNT_LAST.exec(text);
  const count = countFirst?.[1] ?? countLast?.[2];
  const label = countFirst ? countFirst[2] : countLast?.[1];
  if (
    amount &&
    !(
      countFirst &&
      COUNT_FIRST.test(amount.rest) &&
      text.startsWith(amount.rest)
    )
  ) {
    return {label: amount.rest, wanted: amount.read(sign)};
  }
  if (!count) {
    return {label: text};
  }
  const number = readNumber(count, sign);
  // "12 huevos" are twelve eggs, but "3 latas de atún" are three packs.
  return amount || CONTAINER.test(label ?? '') || number.includes('.')
    ? {label, quantity: number}
    : {label, wanted: {size: number, unit: 'piece'}};
}

/** Reads one line, such as "2,5 kg arroz". Throws a Refusal that names its flaw. */
function readItem(line: string, sign: DecimalSign): WrittenItem {
  const text = tidied(line);
  if (text.length > 2 * MAX_PRODUCT_NAME) {
    throw new Refusal('common.refusals.tooLong', {max: MAX_PRODUCT_NAME});
  }
  const parts = partsOf(
    text.replace(SHARED_PRICE, '').replace(/[ ,;.]+$/, ''),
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
  const lines = linesOf(text).filter(line => tidied(line) !== '');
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
