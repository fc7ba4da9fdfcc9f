// Finds the names of towns, districts and regions in a written address. Streets
// are named after towns everywhere, so the street is taken out first.
import {plainWords, withoutKind, type PlaceIndex} from './placeIndex';

const LONGEST_NAME_WORDS = 7;

const BEFORE_STREET =
  'alameda|autopista|av|avd|avda|avenida|bulevar|calle|callejon|calzada|camino|carrera|carretera|cl|cll|cra|cruce|diagonal|edificio|entre|esq|esquina|galeria|jiron|jr|kr|malecon|mercado|ovalo|parque|pasaje|paseo|pje|plaza|prol|prolongacion|psje|rua|rue|transversal|urb|urbanizacion|via';
const AFTER_STREET =
  'ave|avenue|blvd|boulevard|dr|drive|highway|lane|rd|road|st|street|way';

// "Av. 28 de Julio" runs up to its house number; "Lincoln Street" back to it.
const NAMED_STREET = new RegExp(
  `\\b(?:${BEFORE_STREET})\\b(?: \\d+ de\\b)?\\D*|\\D+ (?:${AFTER_STREET})\\b`,
  'g',
);
// "Arequipa 1234". Five digits or more are a postcode.
const BARE_STREET = /^[^\d,]+\d{1,4}(?!\d)/;
// "Córdoba y Corrientes".
const CORNER = /^\D+ y \D+$/;

/** Beside one of these, a known name is only a piece of an unknown one. */
const JOINS_NEXT = /^(?:de|del|el|la|las|los|nueva|nuevo|new|san|santa|villa)$/;
const JOINS_PREVIOUS = /^del?$/;

export const partsOf = (address: string) =>
  address
    .split(/[,;()\n]|\s[-–—/]\s/)
    .map(plainWords)
    .filter(Boolean);

const isKnown = ({byName, byShortName, regions}: PlaceIndex, name: string) =>
  byName.has(name) || byShortName.has(name) || regions.has(name);

/** A known name, or one word of anything else. */
interface Term {
  text: string;
  known: boolean;
}

function termsOf(index: PlaceIndex, run: string) {
  const words = withoutKind(run).match(/\S+/g) ?? [];
  const terms: Term[] = [];
  for (let start = 0; start < words.length;) {
    let end = Math.min(words.length, start + LONGEST_NAME_WORDS);
    const text = () => words.slice(start, end).join(' ');
    while (end > start + 1 && !isKnown(index, text())) {
      end--;
    }
    terms.push({
      text: text(),
      known:
        isKnown(index, text()) &&
        !JOINS_NEXT.test(words[start - 1] ?? '') &&
        !JOINS_PREVIOUS.test(words[end] ?? ''),
    });
    start = end;
  }
  return terms;
}

const STREET: Term = {text: '', known: false};

function termsBesideStreet(index: PlaceIndex, address: string) {
  const parts = partsOf(address);
  const withHouseNumber = parts.find(part => /\d/.test(part));
  return parts.flatMap(part => {
    if (index.byName.has(part)) {
      return {text: part, known: true};
    }
    const rest = part.replace(CORNER, ',').replace(NAMED_STREET, ',');
    return (part === withHouseNumber ? rest.replace(BARE_STREET, ',') : rest)
      .split(/(,)/)
      .flatMap(run => (run === ',' ? STREET : termsOf(index, run)));
  });
}

/** A country's name can be a region's or a village's too, and at the end it is neither. */
function namesAmong({countryNames}: PlaceIndex, terms: Term[]) {
  const names = terms.filter(term => term.known).map(term => term.text);
  return names.length > 1 &&
    countryNames.includes(names[names.length - 1] ?? '')
    ? names.slice(0, -1)
    : names;
}

/** In the order in which they were written. */
export const placeNamesIn = (index: PlaceIndex, address: string) =>
  namesAmong(index, termsBesideStreet(index, address));

export const namesAnywhereIn = (index: PlaceIndex, address: string) =>
  namesAmong(
    index,
    partsOf(address).flatMap(part => termsOf(index, part)),
  );

const POSTCODE = /^\d{5,}$/;
const DISTRICT = /^(?!(?:piso|local|norte|sur|este|oeste)$)\D{3,}$/;
const MILESTONE = /\b(?:km|kilometro) ?\d/;

/** Whether the address lies out on a highway from `name`, or in a district that the table lacks. */
export function liesAwayFrom(index: PlaceIndex, address: string, name: string) {
  const terms = termsBesideStreet(index, address).filter(
    ({text}) => !POSTCODE.test(text),
  );
  const at = terms.findIndex(each => each.known && each.text === name);
  const before = terms[at - 1]?.text ?? '';
  return (
    MILESTONE.test(plainWords(address)) ||
    (DISTRICT.test(before) && !index.regions.has(before))
  );
}
