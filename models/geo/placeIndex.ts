import type {Place} from '../accounts/user';
import {groupBy} from '../collections';
import {keyOf} from '../search/words';
import {foldText} from '../text';
import type {Point} from './point';

/** `name` and `region` are in the form that `plainWords` gives. */
export interface IndexedPlace {
  place: Place;
  name: string;
  region: string;
}

export type PlaceIndex = ReturnType<typeof indexPlaces>;

/** What kind of place it is, which people and the table add or leave out. */
const KIND =
  /\b(?:(?:centro(?: historico)?|cercado|comuna|departamento|department|distrito|estado|municipio|province|provincia|region|state)(?: del?| of)?|d c|f d)\b/g;

export const plainWords = (text: string) =>
  foldText(text.replace(/[.,;:#°º()/'’–—-]/g, ' '));

export const withoutKind = (words: string) => foldText(words.replace(KIND, ''));

/** The table's regions carry English words, as in "Cuzco Department". */
export const regionLabel = (region: string) =>
  region.replace(
    /^(?:department|province|region|state) of | (?:department|district|province|region|state)$/i,
    '',
  );

/** People say "Surco" for Santiago de Surco, and "San Borja" for San Francisco de Borja. */
function shortNamesOf({place, name}: IndexedPlace) {
  const halves = place.name.split(/ [-/] /);
  if (halves.length > 1) {
    return halves.map(plainWords);
  }
  const [, first, last] = /^(\S+) (?:.+ )?de (.+)$/.exec(name) ?? [];
  return last ? [last, `${first} ${last}`] : [];
}

/** Squares of 0.1°, about 11 km. */
const squareOf = ({lat, lng}: Point, north = 0, east = 0) =>
  `${Math.floor(lat * 10) + north} ${Math.floor(lng * 10) + east}`;

export function indexPlaces(places: Place[], countryNames: string[]) {
  const all = [...groupBy(places, place => place.region)].flatMap(
    ([regionName, members]) => {
      const region = withoutKind(plainWords(regionName));
      return members.map((place): IndexedPlace => ({
        place,
        name: plainWords(place.name),
        region,
      }));
    },
  );
  const shortened = all.flatMap(entry =>
    shortNamesOf(entry).map(name => ({...entry, name})),
  );
  return {
    all,
    countryNames: countryNames.map(plainWords),
    byName: groupBy(all, entry => entry.name),
    byShortName: groupBy(shortened, entry => entry.name),
    bySquare: groupBy(places, place => squareOf(place)),
    regions: new Set(all.map(entry => entry.region)),
  };
}

export const isCapital = ({name, region}: IndexedPlace) =>
  keyOf(region) === keyOf(name);

const STEPS = [-1, 0, 1];

/** The table has no populations, so many places around is what marks a city. */
export const countAround = ({bySquare}: PlaceIndex, point: Point) =>
  STEPS.flatMap(north =>
    STEPS.map(east => bySquare.get(squareOf(point, north, east))?.length ?? 0),
  ).reduce((sum, count) => sum + count);

/** The place whose centre this very point is. */
export const placeAt = ({all}: PlaceIndex, {lat, lng}: Point) =>
  all.find(({place}) => place.lat === lat && place.lng === lng)?.place;
