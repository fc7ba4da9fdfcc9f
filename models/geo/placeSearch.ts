import type {Place} from '../accounts/user';
import {foldText} from '../text';
import {distanceKm, type Point} from './point';

const MAX_RESULTS = 8;

/** Names are folded and padded with spaces, so `includes` finds whole words. */
export type PlaceIndex = {place: Place; name: string; region: string}[];

const spaced = (text: string) =>
  ` ${foldText(text.replace(/[.,;:#()/'’-]/g, ' '))} `;

export const indexPlaces = (places: Place[]): PlaceIndex =>
  places.map(place => ({
    place,
    name: spaced(place.name),
    region: spaced(place.region),
  }));

/** Lower is better; null is no match. */
function rankOf({name, region}: PlaceIndex[number], typed: string) {
  const unfinished = typed.trimEnd();
  const tests = [
    name === typed,
    name.startsWith(unfinished),
    `${name}${region.trimStart()}`.startsWith(unfinished),
    name.includes(unfinished),
  ];
  const rank = tests.indexOf(true);
  return rank < 0 ? null : rank;
}

/** Places by the start of their name, the nearest of any namesakes first. */
export function searchPlaces(
  index: PlaceIndex,
  text: string,
  near: Point | null,
): Place[] {
  const typed = spaced(text);
  if (typed.trim() === '') {
    return [];
  }
  return index
    .flatMap(entry => {
      const rank = rankOf(entry, typed);
      const {place} = entry;
      return rank === null
        ? []
        : [{place, rank, away: near ? distanceKm(near, place) : 0}];
    })
    .sort(
      (a, b) =>
        a.rank - b.rank ||
        a.away - b.away ||
        a.place.name.length - b.place.name.length,
    )
    .slice(0, MAX_RESULTS)
    .map(({place}) => place);
}
