import type {Place} from '../accounts/user';
import {unique} from '../collections';
import {keyOf} from '../search/words';
import {partsOf, placeNamesIn} from './addressNames';
import {
  countAround,
  plainWords,
  withoutKind,
  type IndexedPlace,
  type PlaceIndex,
} from './placeIndex';
import {distanceKm, type Point} from './point';

const MAX_RESULTS = 8;

/** Two places this close can belong to one city. */
export const SAME_CITY_KM = 40;

function nearestFirst(entries: IndexedPlace[], anchors: Point[]) {
  return entries
    .map(entry => ({
      ...entry,
      km: Math.min(...anchors.map(anchor => distanceKm(anchor, entry.place))),
    }))
    .sort((a, b) => a.km - b.km || a.name.length - b.name.length);
}

const isCapital = ({name, region}: IndexedPlace) =>
  keyOf(region) === keyOf(name);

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

/** What a name means: the one close by, else its region's capital, else any of them. */
function meaningsOf(
  index: PlaceIndex,
  name: string,
  anchors: Point[],
  mayBeFar: (entry: IndexedPlace) => boolean,
) {
  const namesakes = index.byName.get(name) ?? [];
  const [nearest] = nearestFirst(
    [...namesakes, ...(index.byShortName.get(name) ?? [])],
    anchors,
  );
  if (nearest && nearest.km <= SAME_CITY_KM) {
    return [nearest];
  }
  const far = namesakes.filter(mayBeFar);
  const capitals = far.filter(isCapital);
  return capitals.length > 0 ? capitals : far;
}

/**
 * The smallest place that an address names, or several, nearest first, when
 * nothing tells them apart. It reads from the widest name inwards, and passes
 * over a name that lies outside the wider one.
 */
export function locateAddress(
  index: PlaceIndex,
  address: string,
  near: Point | null,
): Place[] {
  const isRegion = (name: string) => Number(index.regions.has(name));
  const [widest, ...inner] = unique(
    placeNamesIn(index, address).reverse(),
  ).sort((a, b) => isRegion(b) - isRegion(a));
  const home = near ? [near] : [];
  let found = widest ? meaningsOf(index, widest, home, () => true) : [];
  for (const name of inner) {
    const within = meaningsOf(
      index,
      name,
      found.map(({place}) => place),
      ({region}) => region === widest,
    );
    found = within.length > 0 ? within : found;
  }
  return nearestFirst(found, home).map(({place}) => place);
}

/**
 * The place that an address is sure to mean. The table lacks many districts, so
 * a far match may be only a namesake unless the address names its region.
 */
export function surePlace(index: PlaceIndex, address: string, near: Point) {
  const [place, other] = locateAddress(index, address, near);
  if (!place || other) {
    return null;
  }
  const region = keyOf(withoutKind(plainWords(place.region)));
  return distanceKm(near, place) <= SAME_CITY_KM ||
    placeNamesIn(index, address).some(name => keyOf(name) === region)
    ? place
    : null;
}

/** Best first: the whole name, its start, name and region, a later word. */
function startingWith(index: PlaceIndex, typed: string, near: Point | null) {
  const home = near ? [near] : [];
  const calledSoHere = nearestFirst(
    index.byShortName.get(typed) ?? [],
    home,
  ).filter(({km}) => km <= SAME_CITY_KM);
  return [
    [...(index.byName.get(typed) ?? []), ...calledSoHere],
    index.all.filter(({name}) => name.startsWith(typed)),
    index.all.filter(({name, region}) => `${name} ${region}`.startsWith(typed)),
    index.all.filter(({name}) => name.includes(` ${typed}`)),
  ]
    .flatMap<IndexedPlace>(rank =>
      near ? nearestFirst(rank, home) : likeliestFirst(index, rank),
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
