import {unique} from '../collections';
import {beginsUnit, unitNamed, type Amount} from '../products/pack';
import {
  amountKeyOf,
  isNumber,
  isStopWord,
  keyOf,
  keyOfAmount,
  wordsOf,
} from './words';

/** Longer words match by their first letters. */
const LONGEST_WORD = 20;

/**
 * `starts` has a key for each beginning of each word. `whole` has the same
 * keys, true where it is a word of the name. With the two, a query can ask for
 * the prefix matches without paying to read the whole-word ones again.
 */
export interface SearchKeys {
  starts: Record<string, true>;
  whole: Record<string, boolean>;
}

const prefixesOf = (word: string) =>
  Array.from(word, (_, end) => word.slice(0, end + 1));

export function searchKeysOf(name: string, pack?: Amount | null): SearchKeys {
  const words = wordsOf(name).map(word => word.slice(0, LONGEST_WORD));
  const amounts = words.flatMap(
    (word, index) => amountKeyOf(word, words[index + 1]) ?? [],
  );
  const whole = new Set([
    ...words.filter(word => !isStopWord(word)).map(keyOf),
    ...amounts,
    ...(pack ? [keyOfAmount(pack), keyOf(pack.size)] : []),
  ]);
  // For "cocacola".
  const runTogether = words
    .slice(1)
    .map((word, index) => `${words[index]}${word}`)
    .filter(pair => !/\d/.test(pair));
  // Each prefix is folded by itself: "ac" sounds like "ak", but "ace" like "ase".
  const prefixes = [
    ...words.flatMap(prefixesOf).map(keyOf),
    ...amounts.flatMap(prefixesOf),
  ];
  const keys = unique([...whole, ...prefixes, ...runTogether.map(keyOf)]);
  return {
    starts: Object.fromEntries(keys.map(key => [key, true])),
    whole: Object.fromEntries(keys.map(key => [key, whole.has(key)])),
  };
}

/** The keys that a name must all have, to match what has been typed so far. */
export function queryKeysOf(text: string) {
  const words = wordsOf(text).map(word => word.slice(0, LONGEST_WORD));
  const keys = words.flatMap((word, index) => {
    const previous = words[index - 1] ?? '';
    const isLast = index === words.length - 1;
    const isUnit =
      amountKeyOf(previous, word) !== null ||
      (unitNamed(word) !== null &&
        ['de', 'of'].includes(words[index + 1] ?? '')) ||
      (isLast && isNumber(previous) && beginsUnit(word));
    return isUnit || isStopWord(word)
      ? []
      : (amountKeyOf(word, words[index + 1]) ?? keyOf(word));
  });
  // By itself "de" is no stop word but the start of "detergente".
  return unique(keys.length > 0 ? keys : words.slice(-1).map(keyOf));
}

export const matchesKeys = ({starts}: SearchKeys, queryKeys: string[]) =>
  queryKeys.every(key => starts[key] === true);
