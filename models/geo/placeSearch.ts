import type {Place} from '../accounts/user';
import {unique} from '../collections';
import {partsOf} from './addressNames';
import {locateAddress, SAME_CITY_KM} from './locateAddress';
import {
  countAround,
  isCapital,
  plainWords,
  type IndexedPlace,
  type PlaceIndex,
} from './placeIndex';
import {distanceKm, type Point} from './point';

const MAX_RESULTS = 8;

const nearestFirst = (entries: IndexedPlace[], near: Point) =>
  entries
    .map(entry => ({...entry, km: distanceKm(near, entry.place)}))
    .sort((a, b) => a.km - b.km || a.name.length - b.name.length);

/** For someone whose position is unknown. */
const likeliestFirst = (index: PlaceIndex, entries: IndexedPlace[]) =>
  entries
    .map(entry => ({
      ...entry,
      weight: isCapital(entry)
        ? index.all.length
        : countAround(index, entry.place),
    }))
    .sort((a, b) => b.weight - a.weight);

/** Best first: the whole name, its start, name and region, a later word. */
function startingWith(index: PlaceIndex, typed: string, near: Point | null) {
  const calledSoHere = (index.byShortName.get(typed) ?? []).filter(
    ({place}) => near && distanceKm(near, place) <= SAME_CITY_KM,
  );
  return [
    [...(index.byName.get(typed) ?? []), ...calledSoHere],
    index.all.filter(({name}) => name.startsWith(typed)),
    index.all.filter(({name, region}) => `${name} ${region}`.startsWith(typed)),
    index.all.filter(({name}) => name.includes(` ${typed}`)),
  ]
    .flatMap<IndexedPlace>(rank =>
      near ? nearestFirst(rank, near) : likeliestFirst(index, rank),
    )
    .map(({place}) => place);
}

export interface PlaceOption {
  place: Place;
  /** The nearest other place, given when another option has the same name. */
  neighbour?: string;
}

function neighbourOf({all}: PlaceIndex, place: Place) {
  let nearest: {km: number; name?: string} = {km: Infinity};
  for (const {place: other} of all) {
    const km = distanceKm(place, other);
    if (km < nearest.km && other.name !== place.name) {
      nearest = {km, name: other.name};
    }
  }
  return nearest.name;
}

export const optionsOf = (index: PlaceIndex, places: Place[]): PlaceOption[] =>
  places
    .slice(0, MAX_RESULTS)
    .map(place =>
      places.some(other => other !== place && other.name === place.name)
        ? {place, neighbour: neighbourOf(index, place)}
        : {place},
    );

/** Suggestions for a name or an address as it is typed, the nearest namesake first. */
export function searchPlaces(
  index: PlaceIndex,
  text: string,
  near: Point | null,
): PlaceOption[] {
  const lastPart = partsOf(text).pop();
  if (!lastPart) {
    return [];
  }
  const found = [
    ...startingWith(index, plainWords(text), near),
    ...locateAddress(index, text, near),
  ];
  return optionsOf(
    index,
    unique(found.length > 0 ? found : startingWith(index, lastPart, near)),
  );
}
