import {
  KM_PER_DEGREE,
  kmPerDegreeEast,
  type Circle,
  type Point,
} from '../geo/point';

/** In the screen's points. */
export interface Size {
  width: number;
  height: number;
}

/** What a map shows. */
export interface Viewport extends Size {
  center: Point;
  kmPerPoint: number;
}

/** Leaves room for a marker on the circle's edge. */
const SHARE_FILLED = 0.88;

const pointsToEdge = ({width, height}: Size) =>
  (SHARE_FILLED * Math.min(width, height)) / 2;

export const viewportFitting = (
  {center, radiusKm}: Circle,
  {width, height}: Size,
): Viewport => ({
  center,
  kmPerPoint: radiusKm / pointsToEdge({width, height}),
  width,
  height,
});

export const frameOf = (view: Viewport): Circle => ({
  center: view.center,
  radiusKm: view.kmPerPoint * pointsToEdge(view),
});

/** How many degrees it shows, from side to side and from top to bottom. */
export const spanOf = ({
  center,
  kmPerPoint,
  width,
  height,
}: Viewport): Point => ({
  lat: (height * kmPerPoint) / KM_PER_DEGREE,
  lng: (width * kmPerPoint) / kmPerDegreeEast(center.lat),
});
