import {chunked, indexById} from '../collections';
import {centreOf} from '../geo/cells';
import {distanceKm, type Circle, type Point} from '../geo/point';
import type {Category} from '../products/category';
import type {Supplier} from '../suppliers/supplier';

export const RADII_KM = [1, 5, 10, 25] as const;

/** With the longest ids and names, this many take 0.9 of a document's 1 MiB. */
export const PINS_PER_TILE = 1600;

export interface Pin extends Point {
  id: string;
  name: string;
  category: Category;
  diamond: boolean;
}

export interface NearbyPin extends Pin {
  km: number;
}

/** The published suppliers of one cell. A crowded cell has several tiles. */
export interface Tile {
  id: string;
  cell: string;
  /** Indexed, so a pin can be found with nothing but its supplier's id. */
  supplierIds: string[];
  /** A row for each id, as JSON: Firestore would index and wrap each value. */
  rows: string;
}

type Row = [name: string, Category, lat: number, lng: number, diamond: 0 | 1];

export const tileId = (cell: string, page: number) => `${cell}_${page}`;

export const pinOf = ({id, name, category, lat, lng, plan}: Supplier): Pin => ({
  id,
  name,
  category,
  lat,
  lng,
  diamond: plan === 'diamond',
});

const rowOf = (pin: Pin): Row => [
  pin.name,
  pin.category,
  pin.lat,
  pin.lng,
  pin.diamond ? 1 : 0,
];

/** The same pins give the same tiles, in whatever order they come. */
export const tilesOf = (cell: string, pins: Pin[]): Tile[] =>
  chunked(
    [...pins].sort((a, b) => (a.id < b.id ? -1 : 1)),
    PINS_PER_TILE,
  ).map((held, page) => ({
    id: tileId(cell, page),
    cell,
    supplierIds: held.map(pin => pin.id),
    rows: JSON.stringify(held.map(rowOf)),
  }));

export const pinsIn = ({supplierIds, rows}: Tile): Pin[] =>
  (JSON.parse(rows) as Row[]).map(
    ([name, category, lat, lng, diamond], index) => ({
      id: supplierIds[index] ?? '',
      name,
      category,
      lat,
      lng,
      diamond: diamond === 1,
    }),
  );

export function nearestTilesFirst(tiles: Tile[], to: Point) {
  const kmTo = ({cell}: Tile) => distanceKm(to, centreOf(cell));
  return [...tiles].sort((a, b) => kmTo(a) - kmTo(b));
}

export const diamondThenNearest = (a: NearbyPin, b: NearbyPin) =>
  Number(b.diamond) - Number(a.diamond) || a.km - b.km;

/** A supplier that is moving can be in two tiles for a moment, and shows once. */
export const pinsWithin = (
  tiles: Tile[],
  {center, radiusKm}: Circle,
): NearbyPin[] =>
  Object.values(
    indexById(
      tiles
        .flatMap(pinsIn)
        .map(pin => ({...pin, km: distanceKm(center, pin)}))
        .filter(({km}) => km <= radiusKm),
    ),
  )
    .filter(pin => pin !== undefined)
    .sort(diamondThenNearest);
