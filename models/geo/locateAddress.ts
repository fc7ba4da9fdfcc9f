import type {Place} from '../accounts/user';
import {unique} from '../collections';
import {keyOf} from '../search/words';
import {liesAwayFrom, namesAnywhereIn, placeNamesIn} from './addressNames';
import {isCapital, type IndexedPlace, type PlaceIndex} from './placeIndex';
import {distanceKm, type Point} from './point';

/** Two places this close can belong to one city. */
export const SAME_CITY_KM = 40;

/** All that one name in an address may stand for. */
function meaningsOf(index: PlaceIndex, name: string) {
  const regions = [...index.regions].filter(
    each => keyOf(each) === keyOf(name),
  );
  const calledSo: IndexedPlace[] = index.byName.get(name) ?? [];
  return {
    name,
    calledSo,
    towns: [...calledSo, ...(index.byShortName.get(name) ?? [])],
    inRegion: index.all.filter(({region}) => regions.includes(region)),
  };
}

const kmToNearest = (point: Point, entries: {place: Place}[]) =>
  entries.reduce(
    (km, {place}) => Math.min(km, distanceKm(point, place)),
    Infinity,
  );

/** Each place that one of `names` may mean, with how well the other names fit it. */
function candidatesFor(index: PlaceIndex, names: string[], near: Point | null) {
  const isRegion = (name: string) => Number(index.regions.has(name));
  const widestFirst = unique([...names].reverse())
    .sort((a, b) => isRegion(b) - isRegion(a))
    .map(name => meaningsOf(index, name));
  return widestFirst.flatMap(({name, towns, calledSo}, depth) =>
    towns.flatMap(entry => {
      const {place} = entry;
      const townKms = widestFirst.map(each => kmToNearest(place, each.towns));
      // A city can spill over its region's border, as Caracas does into Miranda.
      const fits = widestFirst.map(
        each =>
          kmToNearest(place, [...each.towns, ...each.inRegion]) <= SAME_CITY_KM,
      );
      const fitCount = fits.filter(Boolean).length;
      const km = near ? distanceKm(near, place) : Infinity;
      const isNear = km <= SAME_CITY_KM;
      // A short name is only what the neighbours call a place.
      return calledSo.includes(entry) || isNear || fitCount > 1
        ? {
            ...{name, place, depth, fitCount, km, isNear},
            fitsWidest: !!fits[0],
            isCapital: isCapital(entry),
            spreadKm: townKms.reduce(
              (sum, each) => sum + Math.min(each, SAME_CITY_KM),
              0,
            ),
            hasItsRegion: widestFirst.some(each =>
              each.inRegion.some(member => member.place === place),
            ),
          }
        : [];
    }),
  );
}

type Candidate = ReturnType<typeof candidatesFor>[number];

/** Each one settles only what those before it left level. */
const MERITS: ((candidate: Candidate) => number | boolean)[] = [
  each => each.fitCount,
  each => each.fitsWidest,
  each => each.depth,
  each => each.isNear,
  each => each.hasItsRegion,
  each => -each.spreadKm,
  each => each.isNear && -each.km,
  each => each.isCapital,
];

const isLikely = (each: Candidate) => each.isNear || each.hasItsRegion;

const bestOf = (candidates: Candidate[]) =>
  MERITS.reduce((level, merit) => {
    const best = Math.max(...level.map(each => Number(merit(each))));
    return level.filter(each => Number(merit(each)) === best);
  }, candidates).sort((a, b) => a.km - b.km || 0);

/**
 * The smallest place that an address names, or several, nearest first, when
 * nothing tells them apart. Failing a likely one, it is a place close by whose
 * name was taken for part of the street.
 */
export function locateAddress(
  index: PlaceIndex,
  address: string,
  near: Point | null,
): Place[] {
  const named = bestOf(
    candidatesFor(index, placeNamesIn(index, address), near),
  );
  const inStreet = named.some(isLikely)
    ? []
    : candidatesFor(index, namesAnywhereIn(index, address), near).filter(
        each => each.isNear && (each.fitsWidest || named.length === 0),
      );
  return (inStreet.length > 0 ? bestOf(inStreet) : named).map(
    ({place}) => place,
  );
}

/**
 * The place that an address is sure to mean. The table lacks many districts: a
 * far match may be only a namesake, and a city's centre may be far from one.
 */
export function surePlace(index: PlaceIndex, address: string, near: Point) {
  const [best, other] = bestOf(
    candidatesFor(index, placeNamesIn(index, address), near),
  );
  return best &&
    !other &&
    isLikely(best) &&
    !liesAwayFrom(index, address, best.name)
    ? best.place
    : null;
}
