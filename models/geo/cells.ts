import {EARTH_RADIUS_KM, toRadians, type Point} from './point';

/** Cells are 0.04° a side, about 4.4 km at the equator. */
const CELLS_PER_DEGREE = 25;
const ROWS = 180 * CELLS_PER_DEGREE;
const COLUMNS = 360 * CELLS_PER_DEGREE;

/** Keeps a point on the very edge of a circle from being lost to rounding. */
const MARGIN_KM = 1e-6;

const toDegrees = (radians: number) => (radians * 180) / Math.PI;
const clamp = (value: number, min: number, max: number) =>
  Math.min(max, Math.max(min, value));

const rowOf = (lat: number) =>
  clamp(Math.floor((lat + 90) * CELLS_PER_DEGREE), 0, ROWS - 1);
const columnOf = (lng: number) => Math.floor((lng + 180) * CELLS_PER_DEGREE);
const cellId = (row: number, column: number) =>
  `${row}_${(column + COLUMNS) % COLUMNS}`;

export const cellOf = ({lat, lng}: Point) => cellId(rowOf(lat), columnOf(lng));

export function centreOf(cell: string): Point {
  const [row = 0, column = 0] = cell.split('_').map(Number);
  return {
    lat: (row + 0.5) / CELLS_PER_DEGREE - 90,
    lng: (column + 0.5) / CELLS_PER_DEGREE - 180,
  };
}

/** How many degrees east and west a circle reaches within one row of cells. */
function reachInRow(centre: Point, angle: number, row: number) {
  const centreLat = toRadians(centre.lat);
  const widestLat = Math.asin(
    clamp(Math.sin(centreLat) / Math.cos(angle), -1, 1),
  );
  const edge = (offset: number) =>
    toRadians((row + offset) / CELLS_PER_DEGREE - 90);
  const lat = clamp(widestLat, edge(0), edge(1));
  const haversine =
    (Math.sin(angle / 2) ** 2 - Math.sin((lat - centreLat) / 2) ** 2) /
    (Math.cos(lat) * Math.cos(centreLat));
  return toDegrees(2 * Math.asin(Math.sqrt(clamp(haversine, 0, 1))));
}

/** Each cell that has any part within `km` of the centre. */
export function cellsWithin(centre: Point, km: number) {
  const angle = (km + MARGIN_KM) / EARTH_RADIUS_KM;
  const cells = new Set<string>();
  const lastRow = rowOf(centre.lat + toDegrees(angle));
  for (let row = rowOf(centre.lat - toDegrees(angle)); row <= lastRow; row++) {
    const reach = reachInRow(centre, angle, row);
    const lastColumn = columnOf(centre.lng + reach);
    for (
      let column = columnOf(centre.lng - reach);
      column <= lastColumn;
      column++
    ) {
      cells.add(cellId(row, column));
    }
  }
  return [...cells];
}
