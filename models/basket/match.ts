import {
  amountKeyOf,
  isNumber,
  isStopWord,
  keyOf,
  wordsOf,
} from '../search/words';
import {
  ABSENCES,
  ALTERATIONS,
  CONTAINERS,
  ENGLISH_MARKS,
  ENGLISH_QUALITIES,
  GOODS,
  LINKS,
  OFTEN_BORROWED,
  ORDINARY_SOURCES,
  PLAIN_KINDS,
} from './vocabulary';

interface Word {
  key: string;
  /** The "de", "con" or "for" that opens its phrase; null in the first phrase. */
  link: string | null;
  opensPhrase: boolean;
}

/** A name or a list item as words that carry meaning, without its amounts. */
function readName(text: string): Word[] {
  const words: Word[] = [];
  let link: string | null = null;
  let opensPhrase = true;
  // Catalogs shorten "con" and "sin": "Agua C/G".
  const spelled = text
    .replace(/(^|\s)c\//gi, ' con ')
    .replace(/(^|\s)s\//gi, ' sin ');
  wordsOf(spelled).forEach((word, index, all) => {
    if (LINKS.has(word)) {
      // "Saco de arroz" and "2 kg de arroz" begin at "arroz".
      const isPrelude =
        ['de', 'of'].includes(word) &&
        words.every(({key}) => CONTAINERS.has(key));
      link = isPrelude ? null : word;
      opensPhrase = true;
    } else if (
      !isStopWord(word) &&
      !isNumber(word) &&
      !amountKeyOf(all[index - 1] ?? '', word)
    ) {
      words.push({key: keyOf(word), link, opensPhrase});
      opensPhrase = false;
    }
  });
  // In "Bolsa de basura" the bag is the thing, but in "Bolsa de arroz" it is not.
  const contents = words.filter(({key}) => !CONTAINERS.has(key));
  const [first] = contents;
  return first?.link === null &&
    first.opensPhrase &&
    (GOODS.has(first.key) || first === words[0])
    ? contents
    : words;
}

/** The noun that says what the thing is: the first in Spanish, the last in English. */
function nounOf(words: Word[]) {
  const phrase = words.filter(({link}) => link === null).map(({key}) => key);
  const isEnglish = phrase.some(key => ENGLISH_MARKS.has(key));
  return isEnglish
    ? phrase.filter(key => !ENGLISH_QUALITIES.has(key)).pop()
    : phrase[0];
}

/** The whole words that a name needs, the noun first. */
export function soughtKeys(label: string) {
  const words = readName(label);
  const noun = nounOf(words);
  return [...new Set([...(noun ? [noun] : []), ...words.map(({key}) => key)])];
}

const isAbsent = ({link}: Word) => link !== null && ABSENCES.has(link);

const isOrdinary = (word: Word, noun: string) =>
  isAbsent(word) ||
  PLAIN_KINDS.has(word.key) ||
  ENGLISH_QUALITIES.has(word.key) ||
  !!ORDINARY_SOURCES.get(noun)?.has(word.key);

const makesItAnotherThing = ({key, link, opensPhrase}: Word) =>
  ALTERATIONS.has(key) || GOODS.has(key) || (link !== null && opensPhrase);

const isSame = (a: Word, b: Word) =>
  a.key === b.key && isAbsent(a) === isAbsent(b);

/**
 * Whether a product is the thing that a list item means, rather than one that
 * only mentions it. When in doubt it is not: the buyer can still pick it.
 */
export function isTheThing(label: string, productName: string) {
  const sought = readName(label);
  const named = readName(productName);
  const noun = nounOf(sought);
  if (
    noun === undefined ||
    noun !== nounOf(named) ||
    !sought.every(word => named.some(each => isSame(word, each)))
  ) {
    return false;
  }

  const added = named.filter(word => !sought.some(each => isSame(word, each)));
  const unexplained = added.filter(word => !isOrdinary(word, noun));
  // In English the word before a noun makes a compound of it: "Baby oil".
  const before = named[named.findIndex(({key}) => key === noun) - 1];
  const isVouchedFor =
    !OFTEN_BORROWED.has(noun) ||
    sought.length > 1 ||
    unexplained.length < added.length;
  return unexplained.every(
    word => isVouchedFor && word !== before && !makesItAnotherThing(word),
  );
}

/** With no amount, "a sack of rice" is met only by a sack. */
export const hasSameContainer = (label: string, productName: string) =>
  wordsOf(label)
    .map(keyOf)
    .every(
      key =>
        !CONTAINERS.has(key) || wordsOf(productName).map(keyOf).includes(key),
    );

/** "16" in "Vasos 16 oz": a number that tells one product from another, not how much. */
export const hasSameNumbers = (label: string, productName: string) =>
  wordsOf(label).every(
    (word, index, words) =>
      !isNumber(word) ||
      amountKeyOf(word, words[index + 1]) !== null ||
      wordsOf(productName).includes(word),
  );
