import {unitNamed, type Amount} from '../products/pack';
import {foldText} from '../text';

const STOP_WORDS = new Set(
  'a al con de del el en la las los para por x y and for in of the with'.split(
    ' ',
  ),
);

// A number with its decimals, or a run of letters in any script.
const TOKEN = /\d+(?:[.,]\d+)?|[a-z\u00df-\u00f6\u00f8-\u1fff\u3040-\ud7ff]+/g;

const SHORTEST_STEM = 3;

/** In order: each rule sees the work of those before it. */
const SOUND_ALIKES: [RegExp, string][] = [
  [/ch/g, 'C'],
  [/h/g, ''],
  [/qu(?=[ei])/g, 'k'],
  [/c(?=[ei])|z/g, 's'],
  [/c/g, 'k'],
  [/g(?=[ei])/g, 'j'],
  [/v/g, 'b'],
  [/ll/g, 'y'],
  [/y$/, 'i'],
  [/urt/, 'ur'],
];

// "rr" stays, or "arroz" would be "aros".
const DOUBLED_LETTER = /([^r])\1+/g;

// As in "P.A.N.".
const DOT_OF_INITIAL = /\b([a-z])\.(?=[a-z]\b)/g;

export const isStopWord = (word: string) => STOP_WORDS.has(word);
export const isNumber = (word: string) => /^\d/.test(word);

export const wordsOf = (text: string): string[] =>
  foldText(text)
    .replace(/['’´]/g, '')
    .replace(DOT_OF_INITIAL, '$1')
    .match(TOKEN) ?? [];

/** The same for a word however it is spelled, in the singular or the plural. */
export function keyOf(word: string) {
  if (isNumber(word)) {
    return word.replace(/[.,]/, 'p');
  }
  const sound =
    SOUND_ALIKES.reduce(
      (text, [spelling, same]) => text.replace(spelling, same),
      word,
    ) || word;
  const stem =
    sound.slice(0, SHORTEST_STEM) +
    sound.slice(SHORTEST_STEM).replace(/[es]+$/, '');
  return stem.replace(DOUBLED_LETTER, '$1');
}

/** Pieces are a bare number, as in "Huevos x 30". */
export const keyOfAmount = ({size, unit}: Amount) =>
  keyOf(size) + (unit === 'piece' ? '' : unit);

/** One key for "5 kg", "5kg" and "5 kilos"; null if the words are no amount. */
export function amountKeyOf(word: string, next = '') {
  const unit = isNumber(word) && unitNamed(next);
  return unit ? keyOfAmount({size: word, unit}) : null;
}

export const namesAmount = (name: string, amount: Amount) =>
  wordsOf(name).some(
    (word, index, words) =>
      (amountKeyOf(word, words[index + 1]) ?? word) === keyOfAmount(amount),
  );
